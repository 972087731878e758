"""A question's second transaction, which stores the checked answer or its failure."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from chiron.core.errors import ModelUnavailableError
from chiron.core.text import normalize_text
from chiron.search.plain_text import convert_to_plain_text
from chiron.tutor.dose_check.verification import find_unverified_values
from chiron.tutor.drafting import Draft
from chiron.tutor.markers import renumber_markers
from chiron.tutor.models import Citation, Message
from chiron.tutor.rate_limit import confirm_question, release_question
from chiron.tutor.reasoning import remove_reasoning
from chiron.tutor.snippets import select_snippet
from chiron.tutor.sources import Source, load_page_texts
from chiron.tutor.turns import Turn

LOCK_LEASED_ANSWER = (
    select(Message)
    .where(Message.id == bindparam("id"), Message.lease_expires_at == bindparam("lease_expires_at"))
    .options(joinedload(Message.citations))
    .with_for_update(of=Message)
)


async def store_answer(session: AsyncSession, *, turn: Turn, draft: Draft) -> Message | None:
    """Store `draft` as the turn's answer. Return None if the turn no longer holds the answer."""
    answer = await _lock_leased_answer(session, turn)
    # The question counts even if its conversation was deleted.
    await confirm_question(session, answer_id=turn.answer_id)
    if answer is None:
        return None
    answer.finish_reason = draft.finish_reason
    text = remove_reasoning(draft.output)
    if renumber_markers(text, valid_numbers=()).text:
        await _complete_answer(session, answer, turn=turn, text=text, sources=draft.sources)
    elif draft.finish_reason == "stopped":
        await _fail_answer(session, answer)
    else:
        raise ModelUnavailableError("The model returned an empty answer.")
    return answer


async def store_failure(session: AsyncSession, *, turn: Turn) -> None:
    if answer := await _lock_leased_answer(session, turn):
        await _fail_answer(session, answer)


async def _lock_leased_answer(session: AsyncSession, turn: Turn) -> Message | None:
    """Return the pending answer, unless it was deleted, withheld or leased by a retry."""
    parameters = {"id": turn.answer_id, "lease_expires_at": turn.lease_expires_at}
    return (await session.scalars(LOCK_LEASED_ANSWER, parameters)).unique().one_or_none()


async def _fail_answer(session: AsyncSession, answer: Message) -> None:
    answer.status = "failed"
    await release_question(session, answer_id=answer.id)


async def _complete_answer(
    session: AsyncSession, answer: Message, *, turn: Turn, text: str, sources: list[Source]
) -> None:
    page_texts = await load_page_texts(session, sources=sources)
    sources_by_number = {
        number: source
        for number, source in enumerate(sources, start=1)
        if source.page_key in page_texts
    }
    cited_text = renumber_markers(text, valid_numbers=sources_by_number)
    cited_sources = [sources_by_number[number] for number in cited_text.source_numbers]

    answer.status = "done"
    answer.text = cited_text.text
    answer.normalized_text = normalize_text(convert_to_plain_text(cited_text.text))
    answer.grounded = bool(cited_sources)
    answer.citations = [
        _build_citation(source, number=number, answer_text=cited_text.text)
        for number, source in enumerate(cited_sources, start=1)
    ]

    reference_texts = [page_texts[source.page_key] for source in cited_sources]
    if turn.attachment:
        reference_texts.append(turn.attachment.reference_text)
        # A follow-up may have left the subject, so it is based on the item only if it cites it.
        if turn.has_own_attachment or cited_text.cites_attachment:
            answer.context = turn.attachment.context.model_dump(mode="json")
    if answer.grounded or answer.context:
        answer.unverified_values = find_unverified_values(
            answer.text, reference_texts=reference_texts, default_locale=turn.student.locale
        )


def _build_citation(source: Source, *, number: int, answer_text: str) -> Citation:
    return Citation(
        number=number,
        document_id=source.document_id,
        document_title=source.document_title,
        page=source.page,
        chunk_ids=source.chunk_ids,
        snippet=select_snippet(source.text, answer_text=answer_text, marker_number=number),
    )
