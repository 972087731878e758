from dataclasses import dataclass
from uuid import UUID

import time_machine

from chiron.accounts.models import ExplainStyle
from chiron.auth.dependencies import Caller
from chiron.core.database import open_student_transaction
from chiron.core.settings import get_settings
from chiron.tutor.generation import answer_question
from chiron.tutor.schemas import ConversationRequest, MessageRequest
from chiron.tutor.service import start_conversation
from dev.mocks.model.server import MODEL_NAME, UNPACED_MODEL_NAME
from dev.seed.context import SeedContext
from dev.seed.demo import COURSE_IDS


@dataclass(frozen=True)
class DemoConversation:
    day_offset: int
    time: str
    course_slug: str | None
    style: ExplainStyle
    questions: list[str]


CONVERSATIONS_BY_EMAIL = {
    "alex@example.edu": [
        DemoConversation(-6, "18:05", None, "concise", ["What is the half-life of a drug?"]),
        DemoConversation(-4, "12:40", "nursing", "concise", ["How long should I wash my hands?"]),
        DemoConversation(
            -1, "08:15", "pharmacology", "concise", ["What is warfarin for?", "And its antidote?"]
        ),
        DemoConversation(-1, "20:30", "nursing", "steps", ["How do I take a radial pulse?"]),
    ],
    "eleni@example.edu": [
        DemoConversation(-6, "17:20", None, "concise", ["Πού βρίσκεται η καρδιά;"]),
        DemoConversation(
            -4, "11:10", "anatomy", "concise", ["Τι είναι ο φλεβόκομβος;", "Πες μου περισσότερα"]
        ),
        DemoConversation(-1, "19:45", "anatomy", "steps", ["Πόσες βαλβίδες έχει η καρδιά;"]),
    ],
}


async def ask_questions(student_id: UUID, demo: DemoConversation) -> None:
    async with open_student_transaction(student_id) as session:
        conversation = await start_conversation(
            session,
            user_id=student_id,
            request=ConversationRequest(course_id=COURSE_IDS.get(demo.course_slug)),
        )
    for text in demo.questions:
        await answer_question(
            Caller(student_id),
            conversation_id=conversation.id,
            request=MessageRequest(text=text, style=demo.style),
        )


async def seed_conversations(context: SeedContext) -> None:
    """Give the demo students past conversations with the tutor."""
    settings = get_settings()
    # A real model may be slow, metered or down, and none of that should affect start-up.
    if settings.chat_model_name != MODEL_NAME:
        return
    settings.chat_model_name = UNPACED_MODEL_NAME
    for email, conversations in CONVERSATIONS_BY_EMAIL.items():
        for demo in conversations:
            started_at = context.resolve_date({"dayOffset": demo.day_offset, "time": demo.time})
            with time_machine.travel(started_at.timestamp()):
                await ask_questions(context.student_ids[email], demo)
