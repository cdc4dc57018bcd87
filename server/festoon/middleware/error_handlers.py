from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from festoon.errors import ApiError, InvalidInputError, NotFoundError, RevisionConflictError
from festoon.schemas.errors import ErrorBody, FieldError

MAX_FIELD_ERROR_COUNT = 50

VALIDATION_MESSAGES = {
    "value_error": "{error}",
    "missing": "This is required.",
    "string_too_long": "Use {max_length:,} characters or fewer.",
    "string_too_short": "Use at least {min_length:,} characters.",
    "too_long": "There can be up to {max_length:,} of these.",
    "too_short": "Choose at least {min_length:,}.",
    "greater_than_equal": "This can't be less than {ge}.",
    "less_than_equal": "This can't be more than {le}.",
}
DEFAULT_VALIDATION_MESSAGE = "This isn't valid."

HTTP_ERRORS = {
    HTTPStatus.NOT_FOUND: (NotFoundError.code, NotFoundError.message),
    HTTPStatus.METHOD_NOT_ALLOWED: ("method_not_allowed", ApiError.message),
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ("too_large", "That's too large to upload."),
}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorBody(code=error.code, message=error.message)
    if error.fields:
        body.fields = [FieldError(field=path, message=text) for path, text in error.fields.items()]
    content = body.model_dump(mode="json", exclude_none=True)
    if isinstance(error, RevisionConflictError):
        content["current"] = error.current.model_dump(mode="json")
    return JSONResponse(content, error.status_code, error.headers)


def describe_validation_error(detail: Mapping[str, Any]) -> tuple[str, str]:
    """Return the field's path and message. Pydantic's own `msg` can quote the input."""
    source, *path = detail["loc"]
    template = VALIDATION_MESSAGES.get(detail["type"], DEFAULT_VALIDATION_MESSAGE)
    return ".".join(map(str, path)) or source, template.format(**detail.get("ctx", {}))


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = dict(map(describe_validation_error, error.errors()[:MAX_FIELD_ERROR_COUNT]))
        return create_error_response(InvalidInputError(fields))

    @app.exception_handler(ClientDisconnect)
    async def handle_aborted_upload(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        """Nobody receives this response; it keeps a lost signal from being logged as a 500."""
        return create_error_response(ApiError())

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code, message = HTTP_ERRORS.get(
            HTTPStatus(error.status_code), (ApiError.code, ApiError.message)
        )
        return JSONResponse({"code": code, "message": message}, error.status_code, error.headers)
