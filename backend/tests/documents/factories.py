from chiron.documents.models import Document, DocumentChunk
from tests.documents.embedding_server import embed_words
from tests.factories import create_media_file, insert_record


async def create_document(course, pages=("Warfarin prevents clots.",), **columns):
    """Commit a ready document with one chunk for each non-empty text in `pages`."""
    media_file = await create_media_file(course.institution_id, extension=".pdf")
    defaults = {
        "course_id": course.id,
        "title": "Anticoagulants",
        "storage_key": media_file.key,
        "status": "ready",
        "page_count": len(pages),
    }
    document = await insert_record(Document, **defaults | columns)
    for page, text in enumerate(pages, start=1):
        if text:
            await create_chunk(document, page=page, text=text)
    return document


async def create_chunk(document, text="Warfarin prevents clots.", **columns):
    defaults = {
        "document_id": document.id,
        "course_id": document.course_id,
        "page": 1,
        "index": 0,
        "text": text,
        "embedding": embed_words(text),
        "embedding_model": "test-embedding",
    }
    return await insert_record(DocumentChunk, **defaults | columns)
