"""Errors that reach a caller as `{code, message}`. The codes are part of the API."""


class ApplicationError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.code


class UnauthenticatedError(ApplicationError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApplicationError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApplicationError):
    status_code = 404
    code = "not_found"


class ConflictError(ApplicationError):
    status_code = 409
    code = "conflict"


class IdConflictError(ConflictError):
    """A client-generated id belongs to a record of another caller."""

    code = "id_conflict"

    def __init__(self, record_id: object) -> None:
        super().__init__(f"id {record_id} is already in use")


class InvalidTransitionError(ConflictError):
    code = "invalid_transition"


class PayloadTooLargeError(ApplicationError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApplicationError):
    status_code = 422
    code = "invalid_input"


class RateLimitError(ApplicationError):
    status_code = 429
    code = "rate_limited"


class InternalError(ApplicationError):
    status_code = 500
    code = "internal_error"


class UnavailableError(ApplicationError):
    status_code = 503
    code = "unavailable"


class ConfigurationError(ApplicationError):
    status_code = 500
    code = "invalid_configuration"
