"""What a guest navigates to. Nothing here writes: messaging apps fetch links for previews."""

import string
from collections.abc import AsyncIterator, Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute
from sqlalchemy.ext.asyncio import AsyncConnection

from festoon.errors import UnavailableError
from festoon.middleware.requests import is_database_outage
from festoon.routes.dependencies import get_app_context
from festoon.routes.page_response import render_page
from festoon.services.guest_page import queries
from festoon.services.guest_page.ics import create_ics
from festoon.services.guest_page.links import LinkGoneError
from festoon.services.guest_page.manifest import load_manifest
from festoon.services.guest_page.thank_you import find_thank_you
from festoon.services.guest_page.views import GuestView, SharedView
from festoon.services.tokens import is_link_token


def render_gone_page(request: Request) -> Response:
    """A link copied from a sentence can carry its punctuation, and is then redirected."""
    token = request.path_params["token"]
    trimmed_token = token.rstrip(string.punctuation + string.whitespace)
    if trimmed_token != token and is_link_token(trimmed_token):
        return RedirectResponse(request.scope["route"].path.format(token=trimmed_token))
    return render_page(request, "pages/gone.html", status_code=LinkGoneError.status_code)


class PageRoute(APIRoute):
    """Answers a revoked link or a database outage with a page in place of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except LinkGoneError:
                return render_gone_page(request)
            except Exception as error:
                if not is_database_outage(error):
                    raise
                status_code = UnavailableError.status_code
                return render_page(request, "pages/unavailable.html", status_code=status_code)

        return handle_page_request


router = APIRouter(
    tags=["guest page"],
    route_class=PageRoute,
    responses={
        410: {"description": "The link is unknown or revoked.", "content": {"text/html": {}}}
    },
)


async def get_read_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    """Autocommit saves the BEGIN and the ROLLBACK, two of a page view's three round trips."""
    async with get_app_context(request).engine.connect() as connection:
        yield await connection.execution_options(isolation_level="AUTOCOMMIT")


ReadConnectionDep = Annotated[AsyncConnection, Depends(get_read_connection, scope="function")]


def render_event_page(
    request: Request, template_name: str, view: GuestView | SharedView, **context: object
) -> HTMLResponse:
    settings = get_app_context(request).settings
    event = view.event
    event_context = {
        "view": view,
        "event": event,
        "schedule": event.schedule,
        "design": load_manifest(settings).get_design(event.design_id, event.occasion_id),
        "token": request.path_params["token"],
        "origin": settings.build_public_url(""),
        "opened_report": view.opened_report if isinstance(view, GuestView) else None,
    }
    return render_page(request, f"pages/{template_name}.html", event_context | context)


@router.get("/g/{token}", response_class=HTMLResponse)
async def get_guest_page(
    request: Request, token: str, connection: ReadConnectionDep
) -> HTMLResponse:
    """`token` is a guest token or the group token. `?edit` shows the form after a reply."""
    view = await queries.load_invitation(connection, token)
    if isinstance(view, SharedView):
        if view.event.has_ended:
            return render_event_page(request, "ended", view, identify_by="saved guest")
        return render_event_page(request, "join", view)
    if thank_you := await find_thank_you(connection, view):
        return render_event_page(request, "thank_you", view, thank_you=thank_you)
    if view.event.has_ended:
        return render_event_page(request, "ended", view, identify_by=None)
    is_confirmed = view.reply is not None and "edit" not in request.query_params
    return render_event_page(request, "confirmed" if is_confirmed else "invitation", view)


@router.get("/t/{token}", response_class=HTMLResponse)
async def get_group_text_page(
    request: Request, token: str, connection: ReadConnectionDep
) -> HTMLResponse:
    view = await queries.load_group_text_view(connection, token)
    if view.event.has_ended:
        return render_event_page(request, "ended", view, identify_by="phone")
    return render_event_page(request, "match", view)


@router.get(
    "/g/{token}/ics", response_class=Response, responses={200: {"content": {"text/calendar": {}}}}
)
async def get_calendar_file(token: str, connection: ReadConnectionDep) -> Response:
    view = await queries.load_invitation(connection, token)
    headers = {"Content-Disposition": 'inline; filename="invitation.ics"'}
    return Response(create_ics(view.event), headers=headers, media_type="text/calendar")
