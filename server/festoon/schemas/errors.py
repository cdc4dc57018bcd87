from typing import Any

from pydantic.json_schema import SkipJsonSchema

from festoon.schemas.base import Schema


class FieldError(Schema):
    field: str
    message: str


class ErrorBody(Schema):
    code: str
    message: str
    fields: list[FieldError] | SkipJsonSchema[None] = None


ERROR_DESCRIPTIONS = {
    400: "The body is not JSON.",
    401: "The session or the credentials are not valid.",
    402: "The free plan does not allow this.",
    403: "The current password is missing or wrong.",
    404: "The resource does not exist or belongs to another host.",
    409: "The request conflicts with the current state.",
    410: "The resource was deleted.",
    413: "The body is too large. The response may be plain text.",
    422: "The input is not valid; `fields` names each problem.",
    429: "A rate limit was reached; see `Retry-After`.",
    503: "The database or the mail server is unreachable.",
}


def document_errors(*status_codes: int, conflict: object = None) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses`. `conflict` is the model of a 409 that carries `current`."""
    responses: dict[int | str, dict[str, Any]] = {
        status_code: {"model": ErrorBody, "description": ERROR_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }
    if conflict is not None:
        responses[409] = {"model": conflict, "description": ERROR_DESCRIPTIONS[409]}
    return responses
