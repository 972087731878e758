import pytest

from chiron.core.text import normalize_text
from chiron.search.plain_text import convert_to_plain_text
from chiron.search.service import MAX_GROUP_SIZE
from chiron.tutor.models import Conversation, Message
from tests.factories import create_course, create_user, insert_record, update_record
from tests.labs.factories import create_lab
from tests.progress.factories import create_assessment, create_attempt
from tests.queries import count_queries

NO_RESULTS = {"courses": [], "labs": [], "conversations": [], "isTruncated": False}


async def create_conversation(user, title="Vital signs"):
    return await insert_record(
        Conversation, user_id=user.id, title=title, normalized_title=normalize_text(title)
    )


async def create_message(conversation, text, role="assistant", **columns):
    return await insert_record(
        Message,
        conversation_id=conversation.id,
        user_id=conversation.user_id,
        role=role,
        status="done",
        style="concise",
        text=text,
        normalized_text=normalize_text(text if role == "user" else convert_to_plain_text(text)),
        **columns,
    )


async def fetch_results(client, query):
    return (await client.get("/search", params={"q": query})).raise_for_status().json()


def mark_matches(results, field_name="titleSegments"):
    """Return the text of each result, with brackets around its matches."""
    return [
        "".join(
            f"[{item['text']}]" if item["isMatch"] else item["text"] for item in result[field_name]
        )
        for result in results
    ]


async def fetch_snippets(client, query):
    return mark_matches((await fetch_results(client, query))["conversations"], "snippetSegments")


@pytest.mark.parametrize("group", ["courses", "labs", "conversations"])
@pytest.mark.parametrize(
    ("query", "title", "expected"),
    [
        ("ΝΟΣ", "Νοσηλευτική", "[Νοσ]ηλευτική"),
        ("πρωτεινη", "Πρωτεΐνη", "[Πρωτεΐνη]"),
        ("πιεσησ", "ΜΕΤΡΗΣΗ ΠΊΕΣΗΣ", "ΜΕΤΡΗΣΗ [ΠΊΕΣΗΣ]"),
        (" BLOOD  pressure ", "Manual blood pressure", "Manual [blood pressure]"),
    ],
)
async def test_title_matches_after_normalization(
    client, course, user, group, query, title, expected
):
    await update_record(course, title=title, normalized_title=normalize_text(title))
    await create_lab(course, title)
    await create_conversation(user, title)

    assert mark_matches((await fetch_results(client, query))[group]) == [expected]


@pytest.mark.parametrize("character", ["%", "_", "\\", "'", '"'])
async def test_special_character_matches_only_itself(client, course, character):
    await create_lab(course, f"a{character}b")
    await create_lab(course, "ab axb")

    results = await fetch_results(client, f"a{character}b")

    assert mark_matches(results["labs"]) == [f"[a{character}b]"]


@pytest.mark.parametrize("query", ["", "a", " a ", "\u0301\u0301", "a\0b", "a" * 101])
async def test_invalid_query_returns_422(client, query):
    assert (await client.get("/search", params={"q": query})).status_code == 422


async def test_snippet_is_the_matching_line_without_marks(client, user):
    answer = "## Steps\n\n1. Rest.\n2. Find the **brachial** pulse [1].\n3. Inflate."
    await create_message(await create_conversation(user), answer)

    assert await fetch_snippets(client, "brachial pulse") == ["Find the [brachial pulse]."]


async def test_question_is_not_read_as_markdown(client, user):
    await create_message(await create_conversation(user), "- Is *this* a dose?", role="user")

    assert await fetch_snippets(client, "dose") == ["- Is *this* a [dose]?"]


async def test_conversation_is_listed_once_with_its_latest_match(client, user):
    conversation = await create_conversation(user)
    await create_message(conversation, "First pulse")
    await create_message(conversation, "Second pulse")

    assert await fetch_snippets(client, "pulse") == ["Second [pulse]"]


async def test_snippet_does_not_repeat_the_title(client, user):
    await create_message(await create_conversation(user, "Why fever?"), "Why fever?", role="user")

    assert await fetch_snippets(client, "fever") == [""]


async def test_conversations_are_latest_first(client, user):
    await create_conversation(user, "Pulse 1")
    await create_conversation(user, "Pulse 2")

    results = await fetch_results(client, "pulse")

    assert mark_matches(results["conversations"]) == ["[Pulse] 2", "[Pulse] 1"]


@pytest.mark.parametrize(
    ("match_count", "is_truncated"), [(MAX_GROUP_SIZE, False), (MAX_GROUP_SIZE + 1, True)]
)
async def test_group_is_truncated_above_its_limit(client, user, match_count, is_truncated):
    for _ in range(match_count):
        await create_conversation(user, "Pulse")

    results = await fetch_results(client, "pulse")

    assert (len(results["conversations"]), results["isTruncated"]) == (MAX_GROUP_SIZE, is_truncated)


async def test_records_that_the_student_may_not_see_are_not_found(client, institution, course):
    await create_lab(course, "Secret", status="hidden")
    await create_lab(await create_course(institution, "Secret"), "Secret")
    classmate = await create_user(institution, courses=[course])
    await create_message(await create_conversation(classmate, "Secret"), "A secret")

    assert await fetch_results(client, "secret") == NO_RESULTS


async def test_explanation_of_an_answer_key_is_not_found_during_a_retake(client, course, user):
    assessment = await create_assessment(course)
    conversation = await create_conversation(user)
    await create_message(conversation, "Option B is correct.", assessment_ids=[assessment.id])
    await create_attempt(user, assessment, state="in_progress")

    assert await fetch_results(client, "correct") == NO_RESULTS


async def test_query_count_does_not_grow_with_rows(client, course, user):
    expected_count = await count_queries(client, "/search?q=pulse")
    await create_lab(course, "Pulse")
    await create_message(await create_conversation(user), "Pulse")

    assert await count_queries(client, "/search?q=pulse") == expected_count
