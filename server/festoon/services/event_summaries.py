from sqlalchemy import ColumnElement, func, or_, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.lookups import REPLY_OF_GUEST
from festoon.db.models import Event, Guest, ThankYou
from festoon.enums import ReplyStatus
from festoon.errors import GoneError
from festoon.schemas.events import EventDetail, EventSummary
from festoon.services.dishes import load_dishes_by_event
from festoon.services.event_status import get_event_status
from festoon.services.guests import load_guests

ATTENDEE_NAME_COUNT = 4

IS_YES = REPLY_OF_GUEST.status == ReplyStatus.YES
WAS_REACHED = or_(
    Guest.sent_at.is_not(None), Guest.opened_at.is_not(None), REPLY_OF_GUEST.status.is_not(None)
)
ATTENDEE_NAMES = func.array_agg(aggregate_order_by(Guest.name, Guest.position)).filter(IS_YES)
GUEST_TOTALS = (
    select(
        func.count().label("guest_count"),
        func.count().filter(WAS_REACHED).label("sent_count"),
        func.count(REPLY_OF_GUEST.status).label("replied_count"),
        func.count().filter(IS_YES).label("yes_count"),
        func.coalesce(func.sum(REPLY_OF_GUEST.party_size).filter(IS_YES), 0).label("headcount"),
        ATTENDEE_NAMES[1:ATTENDEE_NAME_COUNT].label("attendee_names"),
    )
    .select_from(Guest)
    .outerjoin(REPLY_OF_GUEST, true())
    .where(Guest.event_id == Event.id)
    .lateral()
)


async def load_event_summaries(
    session: AsyncSession, event_filter: ColumnElement[bool]
) -> list[EventSummary]:
    """Events are read before their dishes. A save between the two queries then pairs an old
    revision with new dishes, which the next sync repairs; the reverse would go unnoticed.
    """
    rows = await session.execute(
        select(Event, ThankYou.sent_at.label("thank_you_sent_at"), GUEST_TOTALS)
        .join_from(Event, GUEST_TOTALS, true())
        .outerjoin(ThankYou, ThankYou.event_id == Event.id)
        .where(event_filter)
        .order_by(Event.created_at.desc(), Event.id)
    )
    dishes_by_event = await load_dishes_by_event(session, event_filter)

    summaries = []
    for row in rows:
        event = row.Event
        dishes = dishes_by_event[event.id]
        values = {column.key: getattr(event, column.key) for column in Event.__table__.columns}
        values |= row._asdict()
        values |= {
            "status": get_event_status(event),
            "attendee_names": row.attendee_names or [],
            "dishes": dishes,
            "claimed_quantities": {
                str(dish.id): dish.quantity_claimed for dish in dishes if dish.quantity_claimed
            },
        }
        summaries.append(EventSummary.model_validate(values))
    return summaries


async def load_event_summary(session: AsyncSession, event: Event) -> EventSummary:
    summaries = await load_event_summaries(session, Event.id == event.id)
    if not summaries:
        raise GoneError
    return summaries[0]


async def load_event_detail(session: AsyncSession, event: Event) -> EventDetail:
    summary = await load_event_summary(session, event)
    return EventDetail(**dict(summary), guests=await load_guests(session, event.id))
