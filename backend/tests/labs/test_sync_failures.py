import asyncio
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from chiron.labs.sync import client as provider_client
from chiron.labs.sync import feed, schedule
from tests.factories import update_record
from tests.labs.provider_server import FEED_URL, ORIGIN, build_lab

NOW = datetime(2027, 1, 13, 9, tzinfo=UTC)
FOREIGN_URLS = [
    "https://other.test/feed/2",
    "https://cdn.provider.test/feed/2",
    "http://provider.test/feed/2",
    "https://provider.test:8443/feed/2",
    "//other.test/feed/2",
    "https://provider.test@other.test/feed/2",
]


async def wait_forever():
    await asyncio.Event().wait()


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ReadTimeout("timeout"),
        httpx.ConnectError("refused"),
        httpx.RemoteProtocolError("truncated body"),
        httpx.Response(408),
        httpx.Response(429),
        httpx.Response(500),
        httpx.Response(503),
    ],
    ids=repr,
)
async def test_transient_failure_is_retried(provider, run_sync, failure):
    provider.override_responses("/feed/1", failure)

    result = await run_sync()

    assert (result["error"], result["addedCount"]) == (None, 1)


async def test_retries_back_off_and_stop(provider, run_sync, retry_delays):
    provider.override_responses("/feed/1", *[httpx.Response(500)] * 10)

    await run_sync()

    assert retry_delays == [1, 2, 4]


@pytest.mark.parametrize(
    ("retry_after", "expected_delay"),
    [
        ("17", 17),
        ("Wed, 13 Jan 2027 09:00:45 GMT", 45),
        ("Wed, 13 Jan 2027 08:00:00 GMT", 1),
        ("Wed, 13 Jan 2027 09:00:45", 1),
        ("-5", 1),
        ("soon", 1),
    ],
)
async def test_retry_waits_for_retry_after(
    provider, run_sync, retry_delays, time_machine, retry_after, expected_delay
):
    time_machine.move_to(NOW, tick=False)
    response = httpx.Response(429, headers={"Retry-After": retry_after})
    provider.override_responses("/feed/1", response)

    await run_sync()

    assert retry_delays == [expected_delay]


@pytest.mark.parametrize(
    ("retry_after", "expected_sync_time"),
    [("3600", "2027-01-13T10:00:00Z"), ("9" * 30, "2027-01-14T09:00:00Z")],
)
async def test_long_retry_after_postpones_the_sync(
    provider, run_sync, admin_client, time_machine, retry_after, expected_sync_time
):
    time_machine.move_to(NOW, tick=False)
    response = httpx.Response(429, headers={"Retry-After": retry_after})
    provider.override_responses("/feed/1", response)

    await run_sync()

    assert (await admin_client.get("/admin/lab-sync")).json()["nextSyncAt"] == expected_sync_time


@pytest.mark.parametrize("status_code", [400, 401, 403, 404])
async def test_client_error_is_reported_without_a_retry(provider, run_sync, status_code):
    provider.override_responses("/feed/1", httpx.Response(status_code))

    assert (await run_sync())["error"] == f"{FEED_URL} returned status {status_code}."


async def test_stalled_request_times_out(provider, run_sync, monkeypatch):
    monkeypatch.setattr(provider_client, "REQUEST_TIMEOUT_SECONDS", 0)
    provider.request_hook = wait_forever

    assert (await run_sync())["error"] == f"{FEED_URL}: TimeoutError."


async def test_sync_stops_at_its_timeout(provider, run_sync, monkeypatch):
    monkeypatch.setattr(schedule, "SYNC_TIMEOUT", timedelta(milliseconds=100))
    provider.request_hook = wait_forever

    assert "exceeded its timeout" in (await run_sync())["error"]


async def test_unexpected_exception_is_reported(provider, run_sync):
    provider.override_responses("/feed/1", RuntimeError("defect"))

    assert (await run_sync())["error"].startswith("Internal error.")


async def test_error_omits_credentials_in_the_feed_url(provider, lab_provider, run_sync):
    await update_record(lab_provider, feed_url="https://id:secret@provider.test/feed/1?key=secret")
    provider.override_responses("/feed/1", httpx.Response(403))

    assert (await run_sync())["error"] == f"{FEED_URL} returned status 403."


@pytest.mark.parametrize("path", ["/feed/1", "/feed/2"])
@pytest.mark.parametrize(
    "response",
    [
        pytest.param(httpx.Response(500), id="server error"),
        pytest.param(httpx.ReadTimeout("timeout"), id="timeout"),
        pytest.param(httpx.Response(204), id="no content"),
        pytest.param(httpx.Response(200, text="<h1>Maintenance</h1>"), id="HTML"),
        pytest.param(httpx.Response(200, text='{"labs": [{"id"'), id="truncated JSON"),
        pytest.param(httpx.Response(200, json={"next": None}), id="no labs field"),
        pytest.param(httpx.Response(200, json={"labs": []}), id="no next field"),
    ],
)
async def test_failed_read_removes_nothing(
    synced_lab_id, provider, run_sync, client, path, response
):
    provider.labs = [build_lab("a"), build_lab("b"), build_lab()]
    provider.override_responses(path, *[response] * provider_client.MAX_ATTEMPT_COUNT)

    result = await run_sync()

    assert result["error"] is not None
    assert [lab["id"] for lab in (await client.get("/labs")).json()] == [synced_lab_id]


async def test_labs_before_a_failed_page_arrive(provider, run_sync, list_offered_ids):
    provider.labs = [build_lab(lab_id) for lab_id in "abc"]
    provider.override_responses("/feed/2", httpx.Response(404))

    await run_sync()

    assert await list_offered_ids() == ["a", "b"]


async def test_paging_cycle_is_an_error(provider, run_sync):
    provider.override_responses("/feed/1", httpx.Response(200, json={"labs": [], "next": "1"}))

    assert (await run_sync())["error"] == "Page 1 links to a page that was already read."


@pytest.mark.parametrize(
    ("limit_name", "expected_error"),
    [
        ("MAX_PAGE_COUNT", "The feed exceeds 2 pages."),
        ("MAX_LAB_COUNT", "The feed exceeds 2 labs."),
        ("MAX_PAGE_BYTES", f"{FEED_URL} exceeds 2 bytes."),
    ],
)
async def test_feed_over_a_limit_is_an_error(
    provider, run_sync, monkeypatch, limit_name, expected_error
):
    monkeypatch.setattr(feed, limit_name, 2)
    provider.labs = [build_lab(lab_id) for lab_id in "abcde"]

    assert (await run_sync())["error"] == expected_error


@pytest.mark.parametrize("url", FOREIGN_URLS)
async def test_paging_link_to_another_origin_is_not_followed(provider, run_sync, url):
    provider.override_responses("/feed/1", httpx.Response(200, json={"labs": [], "next": url}))

    result = await run_sync()

    assert result["error"].endswith("is not on the provider's origin.")
    assert provider.list_requested_urls() == [FEED_URL]


@pytest.mark.parametrize("url", FOREIGN_URLS)
async def test_redirect_to_another_origin_is_not_followed(provider, run_sync, url):
    provider.override_responses("/feed/1", httpx.Response(302, headers={"Location": url}))

    result = await run_sync()

    assert result["error"].endswith("is not on the provider's origin.")
    assert provider.list_requested_urls() == [FEED_URL]


async def test_redirect_on_the_origin_is_followed(provider, lab_provider, run_sync):
    await update_record(lab_provider, feed_url=f"{ORIGIN}/moved")
    provider.override_responses("/moved", httpx.Response(301, headers={"Location": "/feed/1"}))

    assert (await run_sync())["addedCount"] == 1


async def test_redirect_cycle_is_an_error(provider, run_sync):
    redirect = httpx.Response(302, headers={"Location": "/feed/1"})
    provider.override_responses("/feed/1", *[redirect] * 20)

    assert (await run_sync())["error"] == f"{FEED_URL}: TooManyRedirects."
