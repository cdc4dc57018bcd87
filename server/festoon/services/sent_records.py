"""The caller of each function holds the lock on the event's row."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.db.models import Event, Guest, SentRecord, ThankYou
from festoon.enums import ChangeSubject, SentKind
from festoon.schemas.sending import SentRecordRequest
from festoon.services.changes import notify_change
from festoon.services.event_status import mark_event_sent

IS_ACTIVE = SentRecord.undone_at.is_(None)
IS_THANK_YOU = SentRecord.kind == SentKind.THANK_YOU


async def add_sent_record(session: AsyncSession, event: Event, record: SentRecordRequest) -> None:
    """Guests who were removed since the message went out are skipped."""
    values = {
        SentRecord.id: record.id,
        SentRecord.kind: record.kind,
        SentRecord.sent_via: record.sent_via,
        SentRecord.is_group_text: record.group_text,
        SentRecord.created_at: get_current_time(),
    }
    recipients = select(
        Guest.event_id, Guest.id, *(literal(value, column.type) for column, value in values.items())
    ).where(Guest.event_id == event.id, Guest.id.in_(record.guest_ids))
    result = await session.scalars(
        insert(SentRecord)
        .from_select([SentRecord.event_id, SentRecord.guest_id, *values], recipients)
        .on_conflict_do_nothing()
        .returning(SentRecord.guest_id)
    )
    guest_ids = result.all()
    if not guest_ids:
        return
    await mark_event_sent(session, event)
    await refresh_sent_state(session, event, guest_ids)
    if record.kind is SentKind.THANK_YOU:
        await mark_thank_you_sent(session, event)


async def undo_sent_record(session: AsyncSession, event: Event, record_id: UUID) -> None:
    await undo_sent_records(session, event, SentRecord.id == record_id)


async def mark_guest_unsent(session: AsyncSession, event: Event, guest_id: UUID) -> None:
    await undo_sent_records(session, event, (SentRecord.guest_id == guest_id) & ~IS_THANK_YOU)


async def undo_sent_records(
    session: AsyncSession, event: Event, record_filter: ColumnElement[bool]
) -> None:
    result = await session.scalars(
        update(SentRecord)
        .where(SentRecord.event_id == event.id, IS_ACTIVE, record_filter)
        .values(undone_at=get_current_time())
        .returning(SentRecord.guest_id)
    )
    guest_ids = result.all()
    if not guest_ids:
        return
    await refresh_sent_state(session, event, guest_ids)

    active_record = exists().where(SentRecord.event_id == event.id, IS_ACTIVE)
    await session.execute(
        update(ThankYou)
        .where(ThankYou.event_id == event.id, ~active_record.where(IS_THANK_YOU))
        .values(sent_at=None)
    )
    opened_guest = exists().where(Guest.event_id == event.id, Guest.opened_at.is_not(None))
    has_reached_guests = await session.scalar(select(or_(active_record, opened_guest)))
    if not has_reached_guests and event.group_link_shared_at is None:
        event.sent_at = None
    await notify_change(session, event.owner_id, ChangeSubject.EVENT, event.id)


async def refresh_sent_state(
    session: AsyncSession, event: Event, guest_ids: Sequence[UUID]
) -> None:
    """Recompute the guests' columns that summarize their sent records."""
    first_record = (
        select(SentRecord.created_at)
        .where(SentRecord.event_id == Guest.event_id, SentRecord.guest_id == Guest.id, IS_ACTIVE)
        .order_by(SentRecord.created_at)
        .limit(1)
    )
    # A reminder or an update carries the link too, so it also makes a guest sent.
    first_invitation = first_record.where(~IS_THANK_YOU)
    reminders = first_record.where(SentRecord.kind == SentKind.REMINDER).order_by(None)
    await session.execute(
        update(Guest)
        .where(Guest.event_id == event.id, Guest.id.in_(guest_ids))
        .values(
            sent_at=first_invitation.scalar_subquery(),
            sent_via=first_invitation.with_only_columns(SentRecord.sent_via).scalar_subquery(),
            group_texted_at=first_record.where(SentRecord.is_group_text).scalar_subquery(),
            thanked_at=first_record.where(IS_THANK_YOU).scalar_subquery(),
            reminder_count=reminders.with_only_columns(func.count()).scalar_subquery(),
        )
        .execution_options(synchronize_session=False)
    )
    await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def mark_thank_you_sent(session: AsyncSession, event: Event) -> None:
    sent_at = get_current_time()
    await session.execute(
        insert(ThankYou)
        .values(event_id=event.id, message="", sent_at=sent_at)
        .on_conflict_do_update(
            index_elements=[ThankYou.event_id],
            set_={"sent_at": sent_at},
            where=ThankYou.sent_at.is_(None),
        )
    )
    await notify_change(session, event.owner_id, ChangeSubject.EVENT, event.id)
