import pytest

from chiron.core import storage
from chiron.media.models import MediaFile
from chiron.media.service import UNREFERENCED_FILE_TTL
from chiron.media.tasks import delete_unreferenced_files
from tests import factories
from tests.documents.factories import create_document


@pytest.fixture
async def media_key(course):
    return (await create_document(course, pages=["Text."])).storage_key


async def test_range_request_returns_the_requested_bytes(client, media_key):
    response = await client.get(f"/media/{media_key}", headers={"Range": "bytes=1-3"})

    expected_content = storage.get_file_path(media_key).read_bytes()[1:4]
    assert (response.status_code, response.content) == (206, expected_content)


async def test_download_without_a_token_returns_401(anonymous_client, media_key):
    assert (await anonymous_client.get(f"/media/{media_key}")).status_code == 401


async def test_file_that_no_record_refers_to_returns_404(client, institution):
    media_file = await factories.create_media_file(institution.id)

    assert (await client.get(f"/media/{media_file.key}")).status_code == 404


async def test_file_missing_from_storage_returns_404(client, media_key):
    storage.delete_file(media_key)

    assert (await client.get(f"/media/{media_key}")).status_code == 404


async def test_removed_enrolment_ends_access_to_files(
    admin_client, client, course, user, media_key
):
    await admin_client.delete(f"/admin/courses/{course.id}/students/{user.id}")

    assert (await client.get(f"/media/{media_key}")).status_code == 404


async def test_upload_stores_the_content_under_a_generated_key(admin_client):
    response = await admin_client.post("/admin/media", files={"file": ("../Slide.PNG", b"image")})

    assert storage.get_file_path(response.json()["key"]).read_bytes() == b"image"


@pytest.mark.parametrize(
    ("file_name", "byte_count", "expected_status"),
    [("slide.svg", 1, 422), ("slide.png", 0, 422), ("slide.png", 20 * 1024 * 1024 + 1, 413)],
)
async def test_upload_refuses_an_invalid_file(admin_client, file_name, byte_count, expected_status):
    files = {"file": (file_name, bytes(byte_count))}

    assert (await admin_client.post("/admin/media", files=files)).status_code == expected_status


async def test_cleanup_deletes_only_old_unreferenced_files(institution, media_key, advance_clock):
    old_file = await factories.create_media_file(institution.id)
    advance_clock(UNREFERENCED_FILE_TTL)
    recent_file = await factories.create_media_file(institution.id)

    await delete_unreferenced_files()

    remaining_keys = {record.key for record in await factories.list_records(MediaFile)}
    assert remaining_keys == {media_key, recent_file.key}
    assert not storage.get_file_path(old_file.key).exists()
