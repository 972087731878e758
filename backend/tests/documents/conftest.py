import pytest

from chiron.core.database import open_student_transaction
from chiron.documents.pdf.extraction import extract_pages
from chiron.documents.retrieval import find_similar_chunks
from tests.documents.embedding_server import EmbeddingServer, embed_words


@pytest.fixture
def extract_pdf(tmp_path):
    def extract_content(content):
        path = tmp_path / "document.pdf"
        path.write_bytes(content)
        return extract_pages(path)

    return extract_content


@pytest.fixture
def embedding_server(monkeypatch):
    return EmbeddingServer(monkeypatch)


@pytest.fixture
def upload_pdf(admin_client, course, embedding_server):
    async def post_document(content, title="Anticoagulants", client=admin_client):
        return await client.post(
            f"/admin/courses/{course.id}/documents",
            data={"title": title},
            files={"file": ("notes.pdf", content)},
        )

    return post_document


@pytest.fixture
def search_chunks(user):
    async def find_as_student(query, course_id=None):
        async with open_student_transaction(user.id) as session:
            return await find_similar_chunks(
                session, embedding=embed_words(query), course_id=course_id
            )

    return find_as_student
