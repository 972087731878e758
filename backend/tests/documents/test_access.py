from datetime import UTC, datetime

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import ProgrammingError

from chiron.core.database import open_admin_transaction, open_student_transaction
from chiron.documents.models import Document, DocumentChunk
from chiron.media.models import MediaFile
from tests.documents.factories import create_document
from tests.factories import (
    create_course,
    create_institution,
    list_records,
    list_visible_records,
    update_record,
)

TEXT = "Warfarin prevents clots."
DOCUMENT_PATHS = ["/documents/{0.id}", "/media/{0.storage_key}"]
MODELS = [Document, DocumentChunk, MediaFile]


@pytest.fixture(params=["unenrolled", "unpublished", "scheduled"])
async def hidden_course(request, institution, course):
    if request.param == "unenrolled":
        return await create_course(institution)
    published_at = datetime(2100, 1, 1, tzinfo=UTC) if request.param == "scheduled" else None
    await update_record(course, published_at=published_at)
    return course


@pytest.fixture
async def foreign_document(database):
    return await create_document(await create_course(await create_institution(name="Other")))


@pytest.mark.parametrize("path", [*DOCUMENT_PATHS, "/courses/{0.course_id}/documents"])
async def test_hidden_course_returns_404(client, hidden_course, path):
    document = await create_document(hidden_course)

    assert (await client.get(path.format(document))).status_code == 404


@pytest.mark.parametrize("model", MODELS)
async def test_student_role_reads_no_rows_of_a_hidden_course(user, hidden_course, model):
    await create_document(hidden_course)

    assert await list_visible_records(model, user) == []


async def test_hidden_course_is_not_retrieved(hidden_course, search_chunks):
    await create_document(hidden_course, [TEXT])

    assert await search_chunks(TEXT, course_id=hidden_course.id) == []


@pytest.mark.parametrize("model", MODELS)
@pytest.mark.parametrize(("status", "row_count"), [("ready", 1), ("processing", 0), ("failed", 0)])
async def test_student_role_reads_only_ready_documents(user, course, model, status, row_count):
    await create_document(course, status=status)

    assert len(await list_visible_records(model, user)) == row_count


@pytest.mark.parametrize(
    "statement", [update(DocumentChunk).values(text="Changed"), delete(Document)]
)
async def test_student_role_cannot_write(user, statement):
    with pytest.raises(ProgrammingError, match="permission denied"):
        async with open_student_transaction(user.id) as session:
            await session.execute(statement)


async def test_access_token_cannot_upload(upload_pdf, client):
    assert (await upload_pdf(b"content", client=client)).status_code == 401


async def test_other_institution_cannot_upload(upload_pdf, other_admin_client):
    response = await upload_pdf(b"content", client=other_admin_client)

    assert response.status_code == 404
    assert await list_records(MediaFile) == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/admin/documents/{0.id}"),
        ("DELETE", "/admin/documents/{0.id}"),
        ("GET", "/admin/courses/{0.course_id}/documents"),
    ],
)
async def test_foreign_document_returns_404(admin_client, foreign_document, method, path):
    assert (await admin_client.request(method, path.format(foreign_document))).status_code == 404


@pytest.mark.parametrize(
    "statement",
    [
        select(Document.id),
        update(Document).values(title="Changed").returning(Document.id),
        delete(Document).returning(Document.id),
    ],
)
async def test_admin_role_reaches_only_its_own_documents(course, foreign_document, statement):
    document = await create_document(course)

    async with open_admin_transaction(course.institution_id) as session:
        assert (await session.scalars(statement)).all() == [document.id]


@pytest.mark.parametrize("column", ["course_id", "storage_key"])
async def test_admin_role_cannot_refer_to_a_foreign_record(course, foreign_document, column):
    await create_document(course)
    statement = update(Document).values({column: getattr(foreign_document, column)})

    with pytest.raises(ProgrammingError, match="row-level security"):
        async with open_admin_transaction(course.institution_id) as session:
            await session.execute(statement)
