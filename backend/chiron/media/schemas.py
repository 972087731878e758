from chiron.core.schemas import ResponseSchema


class MediaFileResponse(ResponseSchema):
    key: str
