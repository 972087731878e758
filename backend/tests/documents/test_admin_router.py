import pytest

from chiron.core.storage import get_file_path
from chiron.documents import admin_router
from chiron.documents.models import Document
from tests.documents.factories import create_document
from tests.documents.pdf_factory import build_pdf
from tests.factories import list_records

TEXT = "Warfarin prevents clots."
PDF = build_pdf(TEXT)


async def test_upload_is_accepted_as_processing(upload_pdf):
    response = await upload_pdf(PDF)

    assert (response.status_code, response.json()["status"]) == (202, "processing")


async def test_student_downloads_the_uploaded_file(upload_pdf, run_enqueued_tasks, client):
    document = (await upload_pdf(PDF)).json()
    await run_enqueued_tasks()

    response = await client.get(f"/media/{document['storageKey']}")

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF)


@pytest.mark.parametrize(
    "title", ["", "  ", "x" * 201, "a\0b"], ids=["empty", "blank", "long", "nul"]
)
async def test_upload_with_an_invalid_title_returns_422(upload_pdf, title):
    assert (await upload_pdf(PDF, title=title)).status_code == 422


async def test_upload_without_a_file_returns_422(admin_client, course):
    response = await admin_client.post(f"/admin/courses/{course.id}/documents", data={"title": "A"})

    assert response.status_code == 422


async def test_upload_over_the_size_limit_returns_413(upload_pdf, monkeypatch):
    monkeypatch.setattr(admin_router, "MAX_FILE_SIZE_BYTES", len(PDF) - 1)

    response = await upload_pdf(PDF)

    assert response.status_code == 413
    assert await list_records(Document) == []


async def test_list_documents_includes_every_status(admin_client, course):
    await create_document(course, status="processing")
    await create_document(course, status="ready")
    await create_document(course, status="failed")

    response = await admin_client.get(f"/admin/courses/{course.id}/documents")

    assert [document["status"] for document in response.json()] == ["processing", "ready", "failed"]


async def test_delete_removes_the_document_from_retrieval(admin_client, course, search_chunks):
    deleted, remaining = (
        await create_document(course, [TEXT]),
        await create_document(course, [TEXT]),
    )

    await admin_client.delete(f"/admin/documents/{deleted.id}")

    assert [chunk.document_id for chunk in await search_chunks(TEXT)] == [remaining.id]


async def test_delete_removes_the_stored_file(admin_client, course):
    document = await create_document(course)

    response = await admin_client.delete(f"/admin/documents/{document.id}")

    assert response.status_code == 204
    assert not get_file_path(document.storage_key).exists()
