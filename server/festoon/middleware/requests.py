import logging
import secrets
import time

from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from festoon.errors import ApiError, UnavailableError
from festoon.log_format import format_exception_without_values
from festoon.middleware.error_handlers import create_error_response

logger = logging.getLogger("festoon.requests")

# A route overrides any of these by setting the header itself.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}
# Connection exception, insufficient resources and operator intervention.
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    message = "Something went wrong on our side. Please try again."


def is_database_outage(error: Exception) -> bool:
    if isinstance(error, DBAPIError) and error.connection_invalidated:
        return True
    sqlstate = getattr(getattr(error, "orig", error), "sqlstate", None) or ""
    return sqlstate.startswith(OUTAGE_SQLSTATE_CLASSES) or isinstance(
        error, OSError | PoolTimeoutError
    )


class RequestMiddleware:
    """Adds the request ID and default headers, logs the request and answers unhandled errors.

    The log line holds the route's template, never its path, because paths hold guest tokens.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-ID"] = request_id
                for name, value in DEFAULT_HEADERS.items():
                    headers.setdefault(name, value)
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            logger.error("request_id=%s %s", request_id, format_exception_without_values(error))
            if status_code is None:
                api_error = UnavailableError() if is_database_outage(error) else InternalError()
                await create_error_response(api_error)(scope, receive, send_with_headers)
        finally:
            logger.info(
                "%s %s %s %.0fms request_id=%s",
                scope["method"],
                getattr(scope.get("route"), "path", "-"),
                status_code,
                (time.perf_counter() - start_time) * 1000,
                request_id,
            )
