"""One conversation, used through HTTP."""

from uuid import uuid4


class Chat:
    def __init__(self, client, conversation_id):
        self.client = client
        self.id = conversation_id
        self.path = f"/conversations/{conversation_id}"

    async def post_question(self, text="What is warfarin for?", **fields):
        body = {name: str(value) for name, value in {"id": uuid4(), "text": text, **fields}.items()}
        return await self.client.post(f"{self.path}/messages", json=body)

    async def ask_question(self, *args, **fields):
        """Return the answer."""
        return (await self.post_question(*args, **fields)).raise_for_status().json()

    async def list_messages(self):
        """Return the thread, the latest message first."""
        return (await self.client.get(f"{self.path}/messages")).json()["items"]


async def start_chat(client, course=None):
    response = await client.post("/conversations", json={"courseId": course and str(course.id)})
    return Chat(client, response.raise_for_status().json()["id"])


def list_cited_pages(answer):
    return [citation["page"] for citation in answer["citations"]]
