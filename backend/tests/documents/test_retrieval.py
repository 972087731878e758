from uuid import uuid4

import pytest

from chiron.core.database import open_student_transaction
from chiron.courses.models import Enrolment
from chiron.documents.retrieval import SimilarChunk, load_chunks
from tests.documents.factories import create_chunk, create_document
from tests.factories import create_course, insert_record

QUERY = "warfarin antidote vitamin k"
# Their similarities to QUERY are 0.5, 0.75 and 1.
GRADED_PAGES = ["warfarin antidote is known", "warfarin antidote vitamin dose", QUERY]


@pytest.fixture
async def second_course(institution, user):
    course = await create_course(institution, title="Pharmacology")
    await insert_record(Enrolment, user_id=user.id, course_id=course.id)
    return course


async def test_similar_chunk_names_its_source(course, search_chunks):
    document = await create_document(course, pages=[], title="Drugs")
    chunk = await create_chunk(document, text=QUERY, page=4)

    assert await search_chunks(QUERY) == [
        SimilarChunk(chunk.id, document.id, "Drugs", 4, 0, QUERY, 1)
    ]


@pytest.mark.parametrize(
    ("settings", "expected_pages"),
    [
        ({}, [3, 2]),
        ({"retrieval_min_similarity": 0.5}, [3, 2, 1]),
        ({"retrieval_chunk_count": 1}, [3]),
    ],
)
async def test_best_chunks_within_the_settings_are_returned_in_order(
    course, search_chunks, override_settings, settings, expected_pages
):
    override_settings(**settings)
    await create_document(course, GRADED_PAGES)

    assert [chunk.page for chunk in await search_chunks(QUERY)] == expected_pages


async def test_default_limit_is_six_chunks(course, search_chunks):
    await create_document(course, [QUERY] * 7)

    assert len(await search_chunks(QUERY)) == 6


async def test_course_limits_the_search(course, second_course, search_chunks):
    document = await create_document(course, [QUERY])
    await create_document(second_course, [QUERY])

    chunks = await search_chunks(QUERY, course_id=course.id)

    assert [chunk.document_id for chunk in chunks] == [document.id]


async def test_no_course_searches_every_enrolled_course(course, second_course, search_chunks):
    first = await create_document(course, [QUERY])
    second = await create_document(second_course, [QUERY])

    assert {chunk.document_id for chunk in await search_chunks(QUERY)} == {first.id, second.id}


async def test_vectors_of_another_model_are_not_compared(course, search_chunks, override_settings):
    await create_document(course, [QUERY])
    override_settings(embedding_model_name="new-model")

    assert await search_chunks(QUERY) == []


async def test_load_chunks_returns_the_existing_chunks_in_the_given_order(course, user):
    document = await create_document(course, pages=[])
    first, second = await create_chunk(document, page=1), await create_chunk(document, page=2)

    async with open_student_transaction(user.id) as session:
        chunks = await load_chunks(session, chunk_ids=[second.id, uuid4(), first.id])

    assert [chunk.page for chunk in chunks] == [2, 1]
