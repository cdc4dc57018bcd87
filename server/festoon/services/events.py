from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.db.models import Event, User
from festoon.enums import ChangeSubject
from festoon.errors import InvalidInputError, RevisionConflictError
from festoon.schemas.events import EventFields, EventSummary, SaveEventRequest
from festoon.services.changes import notify_change
from festoon.services.dishes import check_claims_fit, replace_dishes
from festoon.services.documents import (
    add_tombstone,
    check_creatable,
    check_id_unused,
    find_document,
    lock_user,
)
from festoon.services.event_summaries import load_event_summary

EDITABLE_COLUMN_NAMES = frozenset(EventFields.model_fields) - {"dishes"}


def get_editable_values(source: Event | EventFields) -> dict[str, Any]:
    return {name: getattr(source, name) for name in EDITABLE_COLUMN_NAMES}


def get_time_and_place(source: Event | EventFields) -> tuple[datetime | None, datetime | None, str]:
    return source.start_at, source.end_at, source.place.strip()


def check_event_complete(event: Event | EventFields, *, require_future_start: bool) -> None:
    fields = {}
    if not event.title.strip():
        fields["title"] = "Add a title."
    if event.start_at is None:
        fields["startAt"] = "Choose a date and time."
    elif require_future_start and event.start_at <= get_current_time():
        fields["startAt"] = "That time has passed. Choose a new date."
    elif event.end_at is not None and event.end_at <= event.start_at:
        fields["endAt"] = "The end must be after the start."
    if fields:
        raise InvalidInputError(fields, code="event_incomplete")


async def raise_event_revision(session: AsyncSession, event: Event) -> None:
    event.revision += 1
    event.updated_at = get_current_time()
    await notify_change(session, event.owner_id, ChangeSubject.EVENT, event.id, event.revision)


async def add_event(session: AsyncSession, event: Event) -> None:
    session.add(event)
    await session.flush()
    await notify_change(session, event.owner_id, ChangeSubject.EVENT, event.id, event.revision)


async def save_event(
    session: AsyncSession, user: User, event_id: UUID, request: SaveEventRequest
) -> EventSummary:
    await lock_user(session, user)
    event = await find_document(session, Event, user, event_id, lock=True)
    if event is None:
        await check_creatable(session, Event, user, event_id, request.base_revision)
        event = Event(id=event_id, owner_id=user.id, **get_editable_values(request))
        await add_event(session, event)
        await replace_dishes(session, event.id, request.dishes)
    else:
        await update_event(session, event, request)
    return await load_event_summary(session, event)


async def update_event(session: AsyncSession, event: Event, request: SaveEventRequest) -> None:
    current = await load_event_summary(session, event)
    values = get_editable_values(request)
    has_dish_changes = request.dishes != current.dishes
    if values == get_editable_values(event) and not has_dish_changes:
        return
    if request.base_revision != event.revision:
        raise RevisionConflictError(current)
    if event.links_issued_at is not None:
        check_event_complete(request, require_future_start=False)
    check_claims_fit(request.dishes, current.claimed_quantities)

    if event.sent_at is not None and get_time_and_place(request) != get_time_and_place(event):
        event.details_updated_at = get_current_time()
        event.calendar_sequence += 1
    for name, value in values.items():
        setattr(event, name, value)
    await raise_event_revision(session, event)
    if has_dish_changes:
        await replace_dishes(session, event.id, request.dishes)
        if event.links_issued_at is not None:
            await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def delete_event(
    session: AsyncSession, user: User, event_id: UUID, base_revision: int
) -> None:
    await lock_user(session, user)
    event = await find_document(session, Event, user, event_id, lock=True)
    if event is None:
        await check_id_unused(session, Event, event_id)
    elif base_revision != event.revision:
        raise RevisionConflictError(await load_event_summary(session, event))
    else:
        await session.delete(event)
        await notify_change(session, user.id, ChangeSubject.EVENT, event_id)
    await add_tombstone(session, user, event_id)
