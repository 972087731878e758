from tests.documents.factories import create_document


async def test_get_document_returns_what_the_viewer_needs(client, course):
    document = await create_document(course, ["First.", "Second."], title="Vital Signs")

    response = await client.get(f"/documents/{document.id}")

    assert response.json() == {
        "id": str(document.id),
        "courseId": str(course.id),
        "title": "Vital Signs",
        "storageKey": document.storage_key,
        "pageCount": 2,
    }


async def test_list_documents_returns_ready_documents_in_upload_order(client, course):
    await create_document(course, title="Week 9")
    await create_document(course, title="Week 10")
    await create_document(course, title="Week 11", status="processing")

    response = await client.get(f"/courses/{course.id}/documents")

    assert [document["title"] for document in response.json()] == ["Week 9", "Week 10"]
