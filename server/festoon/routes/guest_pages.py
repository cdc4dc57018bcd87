"""What a guest reads. None of it changes anything: messaging apps fetch links for previews."""

import string
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from sqlalchemy.ext.asyncio import AsyncConnection

from festoon.routes.dependencies import get_app_context
from festoon.routes.page_response import render_page
from festoon.routes.thank_yous import JPEG_CONTENT, PhotoId
from festoon.schemas.errors import document_errors
from festoon.schemas.guest_page import DishAvailability
from festoon.services.guest_page import queries
from festoon.services.guest_page.ics import create_ics
from festoon.services.guest_page.links import LinkGoneError
from festoon.services.guest_page.manifest import load_manifest
from festoon.services.guest_page.thank_you import find_thank_you, load_photo
from festoon.services.guest_page.views import GuestView, SharedView
from festoon.services.tokens import is_link_token

router = APIRouter(tags=["guest page"])

GONE_PAGE_RESPONSE: dict[int | str, dict[str, object]] = {
    410: {"description": "The link is unknown or revoked.", "content": {"text/html": {}}}
}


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
    design = load_manifest(settings).get_design(event.design_id, event.occasion_id)
    event_context = {
        "view": view,
        "event": event,
        "schedule": event.schedule,
        "design": design,
        "token": request.path_params["token"],
        "origin": settings.build_public_url(""),
    }
    return render_page(request, f"pages/{template_name}.html", event_context | context)


def render_gone_page(request: Request, prefix: str, token: str) -> Response:
    """A link copied from a sentence can carry its punctuation, and is then redirected."""
    trimmed_token = token.rstrip(string.punctuation + string.whitespace)
    if trimmed_token != token and is_link_token(trimmed_token):
        return RedirectResponse(f"{prefix}/{trimmed_token}")
    return render_page(request, "pages/gone.html", status_code=LinkGoneError.status_code)


@router.head("/g/{token}", include_in_schema=False)
@router.get("/g/{token}", response_class=HTMLResponse, responses=GONE_PAGE_RESPONSE)
async def get_guest_page(request: Request, token: str, connection: ReadConnectionDep) -> Response:
    """`token` is a guest token or the group token. `?edit` shows the form after a reply."""
    try:
        view = await queries.load_invitation(connection, token)
    except LinkGoneError:
        return render_gone_page(request, "/g", token)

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


@router.head("/t/{token}", include_in_schema=False)
@router.get("/t/{token}", response_class=HTMLResponse, responses=GONE_PAGE_RESPONSE)
async def get_group_text_page(
    request: Request, token: str, connection: ReadConnectionDep
) -> Response:
    try:
        view = await queries.load_group_text_view(connection, token)
    except LinkGoneError:
        return render_gone_page(request, "/t", token)
    if view.event.has_ended:
        return render_event_page(request, "ended", view, identify_by="phone")
    return render_event_page(request, "match", view)


@router.get("/g/{token}/attendees", response_class=HTMLResponse, responses=document_errors(410))
async def get_attendee_list(
    request: Request, token: str, connection: ReadConnectionDep
) -> HTMLResponse:
    """The items of the page's attendee list, for all attendees. Empty unless the host shows it."""
    attendees = await queries.load_all_attendees(connection, token)
    return render_page(request, "pages/parts/attendee_items.html", {"attendees": attendees})


@router.get("/g/{token}/dishes", responses=document_errors(410))
async def get_dish_availability(
    token: str, connection: ReadConnectionDep
) -> list[DishAvailability]:
    view = await queries.load_guest_view(connection, token)
    return [DishAvailability.model_validate(dish) for dish in view.dishes]


@router.get(
    "/g/{token}/ics",
    response_class=Response,
    responses={200: {"content": {"text/calendar": {}}}, **GONE_PAGE_RESPONSE},
)
async def get_calendar_file(
    request: Request, token: str, connection: ReadConnectionDep
) -> Response:
    try:
        view = await queries.load_invitation(connection, token)
    except LinkGoneError:
        return render_gone_page(request, "/g", token)
    headers = {"Content-Disposition": 'inline; filename="invitation.ics"'}
    return Response(create_ics(view.event), headers=headers, media_type="text/calendar")


@router.get(
    "/g/{token}/photos/{photoId}",
    response_class=Response,
    responses={200: {"content": JPEG_CONTENT}, **document_errors(404, 410)},
)
async def get_guest_photo(token: str, photo_id: PhotoId, connection: ReadConnectionDep) -> Response:
    view = await queries.load_guest_view(connection, token)
    headers = {"Cache-Control": "private, max-age=3600", "X-Robots-Tag": "noindex"}
    jpeg = await load_photo(connection, view, photo_id)
    return Response(jpeg, headers=headers, media_type="image/jpeg")
