from typing import ClassVar


class ApiError(Exception):
    """An expected failure. The client receives `{code, message}` and `fields` in camelCase."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **fields: object) -> None:
        super().__init__(message)
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


class ModelUnavailableError(ServiceUnavailableError):
    code = "model_unavailable"
