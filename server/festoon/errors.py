"""Errors with a stable `code`. Each `message` is shown to the host or guest as it is."""

from collections.abc import Mapping

from pydantic import BaseModel


class ApiError(Exception):
    status_code = 400
    code = "bad_request"
    message = "Something about that request wasn't right."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        fields: Mapping[str, str] | None = None,
    ) -> None:
        self.message = message or self.message
        self.code = code or self.code
        self.fields = fields
        self.headers: dict[str, str] = {}
        super().__init__(self.code)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = "Please sign in again."


class PlanLimitError(ApiError):
    status_code = 402


class WrongPasswordError(ApiError):
    """Not a 401, which would make the app discard a session that is still valid."""

    status_code = 403
    code = "wrong_password"

    def __init__(self, message: str) -> None:
        super().__init__(message, fields={"currentPassword": message})


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = "We couldn't find that."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class RevisionConflictError(ConflictError):
    code = "revision_conflict"
    message = "This was changed on another device."

    def __init__(self, current: BaseModel) -> None:
        super().__init__()
        self.current = current


class AlreadyCoveredError(ConflictError):
    """`fields` has one entry per refused dish, keyed by its ID."""

    code = "already_covered"
    message = "Already covered"


class GoneError(ApiError):
    status_code = 410
    code = "gone"
    message = "This was deleted."


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"

    def __init__(self, fields: Mapping[str, str], *, code: str | None = None) -> None:
        """`fields` maps a dotted path in the request, such as `guests.2.phone`, to its message."""
        super().__init__(next(iter(fields.values())), code=code, fields=fields)


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = "Too many tries. Please wait a few minutes and try again."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    message = "Festoon is having trouble right now. Please try again in a moment."
