from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.db.models import Event
from festoon.enums import ChangeSubject, EventStatus
from festoon.services.changes import notify_change

DEFAULT_EVENT_DURATION = timedelta(hours=6)


def has_event_ended(start_at: datetime | None, end_at: datetime | None) -> bool:
    if start_at is None:
        return False
    return (end_at or start_at + DEFAULT_EVENT_DURATION) <= get_current_time()


def get_event_status(event: Event) -> EventStatus:
    if event.sent_at is None:
        return EventStatus.DRAFT
    return EventStatus.PAST if has_event_ended(event.start_at, event.end_at) else EventStatus.SENT


async def mark_event_sent(session: AsyncSession, event: Event) -> None:
    if event.sent_at is not None:
        return
    await session.execute(
        update(Event)
        .where(Event.id == event.id, Event.sent_at.is_(None))
        .values(sent_at=get_current_time())
    )
    await notify_change(session, event.owner_id, ChangeSubject.EVENT, event.id)
