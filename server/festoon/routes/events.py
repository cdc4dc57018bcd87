from fastapi import APIRouter

from festoon.db.models import Event
from festoon.routes.dependencies import SessionDep
from festoon.routes.host_dependencies import BaseRevision, EventDep, EventId, UserDep
from festoon.schemas.errors import document_errors
from festoon.schemas.events import (
    EventConflict,
    EventDetail,
    EventList,
    EventSummary,
    ReuseEventRequest,
    SaveEventRequest,
)
from festoon.services import event_summaries, events, reuse

router = APIRouter(prefix="/events", tags=["events"], responses=document_errors(401))


@router.get("")
async def list_events(session: SessionDep, user: UserDep) -> EventList:
    summaries = await event_summaries.load_event_summaries(session, Event.owner_id == user.id)
    return EventList(events=summaries)


@router.get("/{eventId}", responses=document_errors(404, 410))
async def get_event(session: SessionDep, event: EventDep) -> EventDetail:
    return await event_summaries.load_event_detail(session, event)


@router.get("/{eventId}/summary", responses=document_errors(404, 410))
async def get_event_summary(session: SessionDep, event: EventDep) -> EventSummary:
    """The event without its guests, which need downloading only when `guestsRevision` differs."""
    return await event_summaries.load_event_summary(session, event)


@router.put("/{eventId}", responses=document_errors(404, 410, conflict=EventConflict))
async def save_event(
    event_id: EventId, request: SaveEventRequest, session: SessionDep, user: UserDep
) -> EventSummary:
    """422 codes: `event_incomplete` once links are issued, and `quantity_below_claimed`."""
    return await events.save_event(session, user, event_id, request)


@router.delete(
    "/{eventId}", status_code=204, responses=document_errors(404, conflict=EventConflict)
)
async def delete_event(
    event_id: EventId, base_revision: BaseRevision, session: SessionDep, user: UserDep
) -> None:
    await events.delete_event(session, user, event_id, base_revision)


@router.post("/{eventId}/reuse", responses=document_errors(404, 409, 410))
async def reuse_event(
    event_id: EventId, request: ReuseEventRequest, session: SessionDep, user: UserDep
) -> EventDetail:
    draft = await reuse.reuse_event(session, user, event_id, request)
    return await event_summaries.load_event_detail(session, draft)
