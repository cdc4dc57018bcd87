from fastapi import APIRouter

from festoon.routes.dependencies import SessionDep
from festoon.routes.host_dependencies import EventDep, GuestId, LockedEventDep, UserDep
from festoon.schemas.errors import document_errors
from festoon.schemas.guests import EventGuests, GuestsConflict, MergeGuestRequest, SaveGuestsRequest
from festoon.schemas.replies import RecordReplyRequest, Replies
from festoon.services import guest_merge, guests, replies

router = APIRouter(
    prefix="/events/{eventId}", tags=["guests"], responses=document_errors(401, 404, 410)
)


@router.get("/guests")
async def get_guests(session: SessionDep, event: EventDep) -> EventGuests:
    return await guests.load_event_guests(session, event)


@router.post("/guests", responses=document_errors(402, conflict=GuestsConflict))
async def save_guests(
    request: SaveGuestsRequest, session: SessionDep, user: UserDep, event: LockedEventDep
) -> EventGuests:
    """Upserts and deletions, all or nothing.

    Codes: 402 `guest_limit`; 422 `duplicate_contact`, `contact_required` and `too_many_guests`.
    """
    return await guests.save_guests(session, user, event, request)


@router.post("/guests/{guestId}/merge")
async def merge_guest(
    guest_id: GuestId, request: MergeGuestRequest, session: SessionDep, event: LockedEventDep
) -> EventGuests:
    """Merge a duplicate into another guest. Both links keep working; the newest reply counts."""
    await guest_merge.merge_guest(session, event, guest_id, request.into_guest_id)
    return await guests.load_event_guests(session, event)


@router.put("/guests/{guestId}/reply", responses=document_errors(409))
async def record_reply(
    guest_id: GuestId, request: RecordReplyRequest, session: SessionDep, event: LockedEventDep
) -> Replies:
    """409 codes, when `claims` is given: `already_covered`, `dish_removed`, `reply_required`."""
    await replies.record_reply(session, event, guest_id, request)
    return await replies.load_replies(session, event)


@router.get("/replies")
async def get_replies(session: SessionDep, event: EventDep) -> Replies:
    return await replies.load_replies(session, event)
