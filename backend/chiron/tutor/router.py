from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, status

from chiron.auth.dependencies import CurrentCaller, CurrentStudent, StudentSession
from chiron.tutor import generation, service, suggestions
from chiron.tutor.schemas import (
    ConversationPage,
    ConversationRequest,
    ConversationResponse,
    FeedbackRequest,
    MessagePage,
    MessageRequest,
    MessageResponse,
    SuggestionResponse,
)

DEFAULT_PAGE_SIZE = 40

CourseFilter = Annotated[UUID | None, Query(alias="courseId")]
PageSize = Annotated[int, Query(ge=1, le=200)]

router = APIRouter(tags=["tutor"])


@router.post("/conversations")
async def start_conversation(
    body: ConversationRequest, session: StudentSession, student: CurrentStudent
) -> ConversationResponse:
    return await service.start_conversation(session, user_id=student.id, request=body)


@router.get("/conversations")
async def list_conversations(
    session: StudentSession,
    course_id: CourseFilter = None,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> ConversationPage:
    """List the conversations that hold a question, the latest first."""
    return await service.list_conversations(
        session, course_id=course_id, cursor=cursor, limit=limit
    )


@router.get("/conversations/suggestions")
async def list_suggestions(
    session: StudentSession, course_id: CourseFilter = None
) -> list[SuggestionResponse]:
    return await suggestions.list_suggestions(session, course_id=course_id)


@router.get("/conversations/{conversation_id}")
async def read_conversation(conversation_id: UUID, session: StudentSession) -> ConversationResponse:
    return await service.load_conversation(session, conversation_id=conversation_id)


@router.delete("/conversations/{conversation_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_conversation(conversation_id: UUID, session: StudentSession) -> None:
    await service.delete_conversation(session, conversation_id=conversation_id)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    conversation_id: UUID,
    session: StudentSession,
    cursor: str | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> MessagePage:
    """List questions and answers, the latest first."""
    return await service.list_messages(
        session, conversation_id=conversation_id, cursor=cursor, limit=limit
    )


@router.post(
    "/conversations/{conversation_id}/messages",
    responses={status.HTTP_202_ACCEPTED: {"model": MessageResponse}},
)
async def ask_question(
    conversation_id: UUID, body: MessageRequest, caller: CurrentCaller, response: Response
) -> MessageResponse:
    """Wait for the answer.

    A repeated `id` returns the stored answer, 202 while it is pending, or retries a failed one.
    """
    answer = await generation.answer_question(caller, conversation_id=conversation_id, request=body)
    if answer.status == "sending":
        response.status_code = status.HTTP_202_ACCEPTED
    return MessageResponse.model_validate(answer)


@router.post("/messages/{question_id}/stop", status_code=status.HTTP_204_NO_CONTENT)
async def stop_answer(question_id: UUID, session: StudentSession) -> None:
    await service.request_stop(session, question_id=question_id)


@router.post("/messages/{answer_id}/feedback", status_code=status.HTTP_204_NO_CONTENT)
async def save_feedback(answer_id: UUID, body: FeedbackRequest, session: StudentSession) -> None:
    await service.save_feedback(session, answer_id=answer_id, helpful=body.helpful)
