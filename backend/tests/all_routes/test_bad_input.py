import pytest

from chiron.core.body_limit import MAX_BODY_BYTES
from tests.all_routes.operations import OPERATIONS

BAD_TEXTS = ["", " ", "a\0b", "ω" * 5000, "%_\\'\"", "\u0301\u0301", "-1", "9" * 30]
BAD_TIMESTAMPS = ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00", "2027-01-01T10:00"]
BAD_JSON_VALUES = [*BAD_TEXTS, *BAD_TIMESTAMPS, "\ud800", None, -1, 2**63, float("nan"), [], {}]
BAD_BODIES = [b"", b"{", b"\xff\0", b"[" * 50_000, b" " * (MAX_BODY_BYTES + 1)]
CONTENT_TYPES = [
    "application/json",
    "application/x-www-form-urlencoded",
    "multipart/form-data; boundary=x",
]
BAD_HEADERS = {"X-Time-Zone": "../Nowhere", "Accept-Language": ";;", "Range": "bytes=9-1,x"}


def mutate_json(value):
    """Yield copies of `value` with one node replaced by a bad value."""
    yield from BAD_JSON_VALUES
    if isinstance(value, dict):
        for key, child in value.items():
            yield from (value | {key: mutation} for mutation in mutate_json(child))
        yield value | {"\ud800": 1}
    elif isinstance(value, list):
        yield from ([mutation, *value[1:]] for mutation in mutate_json(value[0]))
        yield value * 2


def mutate_input(operation, valid_input):
    text_fields = {
        "path": valid_input["path"],
        "params": operation.query_names,
        "data": valid_input.get("data", {}),
    }
    for part, names in text_fields.items():
        for name in names:
            for text in BAD_TEXTS:
                yield valid_input | {part: valid_input.get(part, {}) | {name: text}}
    if "json" in valid_input:
        yield from (valid_input | {"json": body} for body in mutate_json(valid_input["json"]))
    if "files" in valid_input:
        file_name, _ = valid_input["files"]["file"]
        yield from (valid_input | {"files": {"file": (file_name, body)}} for body in BAD_BODIES)
    if valid_input.keys() & {"json", "data", "files"}:
        for content_type in CONTENT_TYPES:
            envelope = {"path": valid_input["path"], "headers": {"Content-Type": content_type}}
            yield from (envelope | {"content": body} for body in BAD_BODIES)
    yield valid_input | {"headers": BAD_HEADERS}


@pytest.mark.parametrize("operation", [each for each in OPERATIONS if each.needs_token], ids=str)
async def test_valid_input_succeeds(send_request, owner_client, valid_input):
    response = await send_request(owner_client, valid_input)

    assert response.is_success, response.text


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
async def test_bad_input_is_no_server_error(operation, send_request, owner_client, valid_input):
    failing_inputs = [
        bad_input
        for bad_input in mutate_input(operation, valid_input)
        if (await send_request(owner_client, bad_input)).is_server_error
    ]

    assert failing_inputs == []
