from datetime import timedelta
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.openapi.docs import get_swagger_ui_html
from fastapi.responses import HTMLResponse, JSONResponse
from jinja2 import Template

from dev.inbox import Inbox
from festoon.clock import get_current_time
from festoon.db.models import Event
from festoon.openapi import build_openapi
from festoon.routes.dependencies import SessionDep
from festoon.routes.host_dependencies import LockedEventDep
from festoon.services.event_status import DEFAULT_EVENT_DURATION
from festoon.services.events import raise_event_revision

INBOX_TEMPLATE = Template(Path(__file__).with_name("inbox.html").read_text(), autoescape=True)


def move_event_end(event: Event, time_since_end: timedelta) -> None:
    """Shift the event, keeping its duration, so that it ended `time_since_end` ago."""
    end_at = (get_current_time() - time_since_end).replace(minute=0, second=0, microsecond=0)
    if event.start_at and event.end_at:
        event.start_at, event.end_at = end_at - (event.end_at - event.start_at), end_at
    else:
        event.start_at, event.end_at = end_at - DEFAULT_EVENT_DURATION, None


def create_dev_router(inbox: Inbox) -> APIRouter:
    router = APIRouter()

    @router.get("/openapi.json")
    async def get_openapi() -> JSONResponse:
        return JSONResponse(build_openapi())

    @router.get("/docs")
    async def show_docs() -> HTMLResponse:
        return get_swagger_ui_html(openapi_url="/openapi.json", title="Festoon API")

    @router.get("/dev/inbox")
    async def show_inbox() -> HTMLResponse:
        return HTMLResponse(INBOX_TEMPLATE.render(mails=inbox.mails[::-1]))

    @router.get("/dev/inbox.json")
    async def list_mails(to: str | None = None) -> list[dict[str, str]]:
        return [
            {"to": mail.to, "subject": mail.subject, "text": mail.text, "html": mail.html}
            for mail in reversed(inbox.mails)
            if to in (None, mail.to)
        ]

    @router.post("/dev/events/{eventId}/end", status_code=204)
    async def end_event(
        session: SessionDep,
        event: LockedEventDep,
        days_ago: Annotated[int, Query(alias="daysAgo", ge=0, le=3650)] = 1,
    ) -> None:
        move_event_end(event, timedelta(days=days_ago))
        await raise_event_revision(session, event)

    return router
