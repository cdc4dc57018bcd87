from uuid import UUID

from sqlalchemy import and_, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.models import DishClaim, Event, Guest, GuestToken, Reply, SentRecord
from festoon.enums import GuestTokenKind
from festoon.errors import InvalidInputError
from festoon.services.guests import get_guest, raise_guests_revision
from festoon.services.reply_writes import release_claims
from festoon.services.sent_records import refresh_sent_state

FILLED_COLUMN_NAMES = ("phone", "email", "note", "opened_at", "reminder_mailed_at")


async def merge_guest(
    session: AsyncSession, event: Event, duplicate_id: UUID, target_id: UUID
) -> None:
    """Fold a duplicate into the target. Both links keep working and the newest reply counts."""
    if duplicate_id == target_id:
        raise InvalidInputError({"intoGuestId": "Choose a different guest to merge with."})
    target = await get_guest(session, event, target_id)
    duplicate = await session.get(Guest, (event.id, duplicate_id))
    if duplicate is None:
        return

    for name in FILLED_COLUMN_NAMES:
        setattr(target, name, getattr(target, name) or getattr(duplicate, name))
    await move_newer_reply(session, duplicate, target)
    await move_tokens(session, duplicate, target)
    await move_sent_records(session, duplicate, target)
    await session.delete(duplicate)
    await refresh_sent_state(session, event, [target.id])
    await raise_guests_revision(session, event)


async def move_newer_reply(session: AsyncSession, duplicate: Guest, target: Guest) -> None:
    newest_guest_id = await session.scalar(
        select(Reply.guest_id)
        .where(Reply.event_id == target.event_id, Reply.guest_id.in_([duplicate.id, target.id]))
        .order_by(Reply.updated_at.desc())
        .limit(1)
    )
    if newest_guest_id != duplicate.id:
        return
    await release_claims(session, target.event_id, target.id)
    await session.execute(
        delete(Reply).where(Reply.event_id == target.event_id, Reply.guest_id == target.id)
    )
    for model in (Reply, DishClaim):
        await session.execute(
            update(model)
            .where(model.event_id == target.event_id, model.guest_id == duplicate.id)
            .values(guest_id=target.id)
        )


async def move_tokens(session: AsyncSession, duplicate: Guest, target: Guest) -> None:
    token_filter = and_(GuestToken.event_id == target.event_id, GuestToken.guest_id == duplicate.id)
    # An UPDATE alone does not conflict with a waiting reply's FOR KEY SHARE, which would then
    # read the old `guest_id`.
    await session.execute(select(GuestToken.token).where(token_filter).with_for_update())
    update_tokens = update(GuestToken).where(token_filter)
    await session.execute(
        update_tokens.where(GuestToken.kind == GuestTokenKind.PERSONAL).values(
            kind=GuestTokenKind.ALIAS
        )
    )
    await session.execute(update_tokens.values(guest_id=target.id))


async def move_sent_records(session: AsyncSession, duplicate: Guest, target: Guest) -> None:
    target_record_ids = await session.scalars(
        select(SentRecord.id).where(
            SentRecord.event_id == target.event_id, SentRecord.guest_id == target.id
        )
    )
    await session.execute(
        update(SentRecord)
        .where(
            SentRecord.event_id == target.event_id,
            SentRecord.guest_id == duplicate.id,
            SentRecord.id.not_in(target_record_ids.all()),
        )
        .values(guest_id=target.id)
    )
