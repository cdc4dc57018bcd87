"""What the guest page calls once it is open. The token in the path is the only credential."""

from datetime import timedelta

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse

from festoon.routes.dependencies import ClientAddressDep, RateLimiterDep, SessionDep
from festoon.routes.guest_pages import ReadConnectionDep
from festoon.routes.page_response import render_page
from festoon.routes.thank_yous import JPEG_CONTENT, PhotoId
from festoon.schemas.errors import document_errors
from festoon.schemas.guest_page import (
    ClaimsRequest,
    DishAvailability,
    JoinRequest,
    JoinResponse,
    MatchRequest,
    MatchResponse,
)
from festoon.schemas.replies import ReplyFields
from festoon.services.guest_page.group_link import join_event
from festoon.services.guest_page.group_text import match_guest
from festoon.services.guest_page.links import check_event_not_ended, lock_guest_link
from festoon.services.guest_page.queries import load_all_attendees, load_guest_view
from festoon.services.guest_page.thank_you import load_photo
from festoon.services.rate_limits import RateLimit
from festoon.services.reply_writes import record_guest_open, save_claims, save_reply

router = APIRouter(tags=["guest page"])

WINDOW = timedelta(minutes=10)
# Per guest, so that a party on one Wi-Fi does not share an allowance.
REPLY_LIMIT = RateLimit("reply", 120, WINDOW)
JOIN_LIMIT = RateLimit("join", 200, WINDOW)
MATCH_ADDRESS_LIMIT = RateLimit("match-address", 40, WINDOW)
MATCH_LINK_LIMIT = RateLimit("match-link", 200, WINDOW)

WRITE_ERRORS = document_errors(409, 410, 429)


@router.post("/g/{token}/opened", status_code=204, responses=document_errors(410))
async def report_opened(token: str, session: SessionDep) -> None:
    """The page calls this once a person has seen it."""
    link = await lock_guest_link(session, token)
    await record_guest_open(session, link.event, link.guest_id)


@router.put("/g/{token}/reply", status_code=204, responses=WRITE_ERRORS)
async def put_guest_reply(
    token: str, body: ReplyFields, session: SessionDep, rate_limiter: RateLimiterDep
) -> None:
    link = await lock_guest_link(session, token)
    await rate_limiter.enforce(REPLY_LIMIT, token)
    check_event_not_ended(link.event)
    await record_guest_open(session, link.event, link.guest_id)
    await save_reply(session, link.event, link.guest_id, body)


@router.post("/g/{token}/claims", status_code=204, responses=WRITE_ERRORS)
async def post_guest_claims(
    token: str, body: ClaimsRequest, session: SessionDep, rate_limiter: RateLimiterDep
) -> None:
    link = await lock_guest_link(session, token)
    await rate_limiter.enforce(REPLY_LIMIT, token)
    check_event_not_ended(link.event)
    await save_claims(session, link.event, link.guest_id, body.claims)


@router.post("/g/{token}/join", responses=WRITE_ERRORS)
async def join_by_group_link(
    token: str,
    body: JoinRequest,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
) -> JoinResponse:
    await rate_limiter.enforce(JOIN_LIMIT, client_address)
    return JoinResponse(token=await join_event(session, token, body))


@router.post("/t/{token}/match", responses=WRITE_ERRORS)
async def match_group_text_number(
    token: str,
    body: MatchRequest,
    session: SessionDep,
    rate_limiter: RateLimiterDep,
    client_address: ClientAddressDep,
) -> MatchResponse:
    await rate_limiter.enforce(MATCH_ADDRESS_LIMIT, client_address)
    await rate_limiter.enforce(MATCH_LINK_LIMIT, token)
    return await match_guest(session, token, body)


@router.get("/g/{token}/attendees", response_class=HTMLResponse, responses=document_errors(410))
async def get_attendee_list(
    request: Request, token: str, connection: ReadConnectionDep
) -> HTMLResponse:
    """The items of the page's attendee list, for all attendees. Empty unless the host shows it."""
    attendees = await load_all_attendees(connection, token)
    return render_page(request, "pages/parts/attendee_items.html", {"attendees": attendees})


@router.get("/g/{token}/dishes", responses=document_errors(410))
async def get_dish_availability(
    token: str, connection: ReadConnectionDep
) -> list[DishAvailability]:
    view = await load_guest_view(connection, token)
    return [DishAvailability.model_validate(dish) for dish in view.dishes]


@router.get(
    "/g/{token}/photos/{photoId}",
    response_class=Response,
    responses={200: {"content": JPEG_CONTENT}, **document_errors(404, 410)},
)
async def get_guest_photo(token: str, photo_id: PhotoId, connection: ReadConnectionDep) -> Response:
    jpeg = await load_photo(connection, await load_guest_view(connection, token), photo_id)
    headers = {"Cache-Control": "private, max-age=3600", "X-Robots-Tag": "noindex"}
    return Response(jpeg, headers=headers, media_type="image/jpeg")
