import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.labs.sync import feed, runner
from tests.labs.provider_server import build_item, build_lab

MALFORMED_FIELDS = [
    pytest.param({"title": None}, id="null title"),
    pytest.param({"title": "  "}, id="blank title"),
    pytest.param({"title": "x" * 201}, id="long title"),
    pytest.param({"title": "a\0b"}, id="NUL in title"),
    pytest.param({"briefingItems": None}, id="null items"),
    pytest.param({"briefingItems": [{"body": "Text."}]}, id="no heading"),
    pytest.param({"briefingItems": [build_item(body="x" * 10_001)]}, id="long body"),
    pytest.param({"briefingItems": [build_item(body="a\0b")]}, id="NUL in body"),
    pytest.param({"briefingItems": [build_item(image_url="https://host:port")]}, id="invalid URL"),
    pytest.param({"briefingItems": [build_item()] * 51}, id="too many items"),
]

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)


@pytest.mark.parametrize("fields", MALFORMED_FIELDS)
async def test_labs_around_a_malformed_one_arrive(provider, run_sync, list_offered_ids, fields):
    provider.labs = [build_lab("a"), build_lab("b") | fields, build_lab("c")]

    await run_sync()

    assert await list_offered_ids() == ["a", "c"]


async def test_malformed_lab_is_reported_with_its_field(provider, run_sync):
    provider.labs = [build_lab("b", items=[{"body": "Text."}])]

    result = await run_sync()

    expected_message = "The lab was skipped. briefingItems.0.heading: Field required."
    assert result["warnings"] == [{"externalId": "b", "message": expected_message}]


@pytest.mark.parametrize(
    "entry",
    [
        pytest.param(build_lab(title=None), id="with its id"),
        pytest.param(build_lab(lab_id=None), id="without an id"),
        pytest.param(build_lab(lab_id="a\0b"), id="NUL in the id"),
        pytest.param("blood-pressure", id="not an object"),
    ],
)
async def test_malformed_lab_keeps_its_stored_copy(
    synced_lab_id, provider, run_sync, client, entry
):
    [expected_lab] = (await client.get("/labs")).json()
    provider.labs = [entry]

    await run_sync()

    assert (await client.get("/labs")).json() == [expected_lab]


async def test_first_of_two_labs_with_one_id_is_used(provider, run_sync, admin_client):
    provider.labs = [build_lab(title="First"), build_lab(title="Second")]

    await run_sync()

    catalogue = (await admin_client.get("/admin/lab-catalogue")).json()
    assert [lab["title"] for lab in catalogue] == ["First"]


async def test_warnings_past_the_limit_are_only_counted(provider, run_sync, monkeypatch):
    monkeypatch.setattr(runner, "MAX_STORED_WARNING_COUNT", 2)
    provider.labs = [None] * 3

    result = await run_sync()

    assert (len(result["warnings"]), result["warningCount"]) == (2, 3)


@given(title=json_values, heading=json_values, image_url=json_values)
def test_parse_lab_keeps_the_id_whatever_the_other_fields_hold(title, heading, image_url):
    entry = build_lab("lab-1", title, [build_item(heading, image_url=image_url)])

    assert feed.parse_lab(entry).id == "lab-1"
