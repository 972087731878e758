from datetime import timedelta

import httpx
import pytest

from chiron.labs.sync.client import MAX_ATTEMPT_COUNT
from chiron.labs.sync.images import MAX_IMAGE_BYTES
from chiron.media.models import MediaFile
from chiron.media.service import UNREFERENCED_FILE_TTL
from chiron.media.tasks import delete_unreferenced_files
from tests.factories import list_records
from tests.labs.provider_server import FEED_URL, ORIGIN, build_item, build_lab


def build_image_response(content, content_type="image/png"):
    return httpx.Response(200, content=content, headers={"Content-Type": content_type})


def build_illustrated_lab(lab_id="blood-pressure", image_url="/cuff.png", body="Original."):
    return build_lab(lab_id, items=[build_item(body=body, image_url=image_url)])


REJECTED_RESPONSES = [
    pytest.param(httpx.Response(404), id="missing"),
    pytest.param(build_image_response(bytes(MAX_IMAGE_BYTES + 1)), id="oversized"),
    pytest.param(build_image_response(b""), id="empty"),
    pytest.param(build_image_response(b"<svg/>", "image/svg+xml"), id="SVG"),
    pytest.param(build_image_response(b"<html>", "text/html"), id="HTML"),
    pytest.param(
        httpx.Response(302, headers={"Location": "https://other.test/cuff.png"}),
        id="redirect to another origin",
    ),
]


@pytest.fixture(autouse=True)
def offer_illustrated_lab(provider):
    provider.labs = [build_illustrated_lab()]


@pytest.fixture
def get_first_item(client, include_lab):
    async def fetch_item():
        return (await client.get(f"/labs/{await include_lab()}/briefing")).json()["items"][0]

    return fetch_item


@pytest.mark.parametrize("image_url", ["/cuff.png", "../cuff.png", f"{ORIGIN}:443/cuff.png"])
async def test_student_downloads_the_copied_image(
    provider, run_sync, get_first_item, client, image_url
):
    provider.labs = [build_illustrated_lab(image_url=image_url)]
    await run_sync()

    response = await client.get(f"/media/{(await get_first_item())['imageKey']}")

    assert (response.content, response.headers["Content-Type"]) == (b"cuff", "image/png")


async def test_image_of_exactly_the_size_limit_is_copied(provider, run_sync):
    provider.images["/cuff.png"] = bytes(MAX_IMAGE_BYTES)

    await run_sync()

    assert len(await list_records(MediaFile)) == 1


@pytest.mark.parametrize("sends_etags", [True, False])
@pytest.mark.parametrize("image_url", ["/cuff.png", "/cuff.png?signature=new"])
async def test_unchanged_image_is_not_stored_again(provider, run_sync, sends_etags, image_url):
    provider.sends_etags = sends_etags
    await run_sync()
    provider.labs = [build_illustrated_lab(image_url=image_url)]

    result = await run_sync()

    assert (result["unchangedCount"], len(await list_records(MediaFile))) == (1, 1)


async def test_stored_image_is_requested_conditionally(provider, run_sync):
    await run_sync()

    await run_sync()

    assert provider.build_image_response(provider.requests[-1]).status_code == 304


async def test_image_that_labs_share_is_requested_once(provider, run_sync):
    provider.labs = [build_illustrated_lab("a"), build_illustrated_lab("b")]

    await run_sync()

    assert provider.list_requested_urls() == [FEED_URL, f"{ORIGIN}/cuff.png"]


async def test_replaced_image_reaches_the_student(provider, run_sync, get_first_item, client):
    await run_sync()
    provider.images["/cuff.png"] = b"redrawn"

    await run_sync()

    response = await client.get(f"/media/{(await get_first_item())['imageKey']}")
    assert response.content == b"redrawn"


async def test_media_cleanup_deletes_a_replaced_image(
    provider, run_sync, get_first_item, advance_clock
):
    await run_sync()
    provider.images["/cuff.png"] = b"redrawn"
    await run_sync()
    advance_clock(UNREFERENCED_FILE_TTL + timedelta(hours=1))

    await delete_unreferenced_files()

    keys = [media_file.key for media_file in await list_records(MediaFile)]
    assert keys == [(await get_first_item())["imageKey"]]


@pytest.mark.parametrize(
    "image_url",
    ["https://other.test/cuff.png", "http://provider.test/cuff.png", "data:image/png;base64,AA=="],
)
async def test_image_on_another_origin_is_not_requested(provider, run_sync, image_url):
    provider.labs = [build_illustrated_lab(image_url=image_url)]

    result = await run_sync()

    assert result["warnings"][0]["message"].endswith("is not on the provider's origin.")
    assert provider.list_requested_urls() == [FEED_URL]


@pytest.mark.parametrize("response", REJECTED_RESPONSES)
async def test_rejected_image_is_reported(provider, run_sync, response):
    provider.override_responses("/cuff.png", response)

    [warning] = (await run_sync())["warnings"]

    assert warning["message"].startswith("An image was not copied.")


@pytest.mark.parametrize("response", REJECTED_RESPONSES)
async def test_text_arrives_without_its_rejected_image(
    provider, run_sync, get_first_item, response
):
    provider.override_responses("/cuff.png", response)

    await run_sync()

    item = await get_first_item()
    assert (item["body"], item["imageKey"]) == ("Original.", None)


async def test_rejected_image_keeps_its_stored_copy(provider, run_sync, get_first_item):
    await run_sync()
    expected_item = await get_first_item()
    del provider.images["/cuff.png"]

    await run_sync()

    assert await get_first_item() == expected_item


async def test_image_download_is_retried(provider, run_sync, get_first_item):
    provider.override_responses("/cuff.png", httpx.Response(503))

    await run_sync()

    assert (await get_first_item())["imageKey"] is not None


async def test_lab_with_an_unreachable_image_stays_as_it_was(provider, run_sync, get_first_item):
    await run_sync()
    expected_item = await get_first_item()
    provider.labs = [build_illustrated_lab(image_url="/new.png", body="Edited.")]
    provider.override_responses("/new.png", *[httpx.Response(503)] * MAX_ATTEMPT_COUNT)

    await run_sync()

    assert await get_first_item() == expected_item
