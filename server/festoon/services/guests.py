from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.models import Event, Guest, User
from festoon.enums import ChangeSubject, GuestSource
from festoon.errors import NotFoundError, RevisionConflictError
from festoon.schemas import guests as schemas
from festoon.services.changes import notify_change
from festoon.services.contacts import check_contacts, get_contact_keys
from festoon.services.plan import check_guest_count

EDITABLE_COLUMN_NAMES = ("name", "phone", "email", "note", "source")


async def load_guests(session: AsyncSession, event_id: UUID) -> list[schemas.Guest]:
    rows = await session.execute(
        select(Guest.id, Guest.name, Guest.phone, Guest.email, Guest.note, Guest.source)
        .where(Guest.event_id == event_id)
        .order_by(Guest.position)
    )
    return [schemas.Guest.model_validate(row) for row in rows]


async def load_event_guests(session: AsyncSession, event: Event) -> schemas.EventGuests:
    guests = await load_guests(session, event.id)
    return schemas.EventGuests(revision=event.guests_revision, guests=guests)


async def get_guest(session: AsyncSession, event: Event, guest_id: UUID) -> Guest:
    guest = await session.get(Guest, (event.id, guest_id))
    if guest is None:
        raise NotFoundError("That guest is no longer on the list.", code="guest_not_found")
    return guest


async def raise_guests_revision(session: AsyncSession, event: Event) -> None:
    event.guests_revision += 1
    await notify_change(
        session, event.owner_id, ChangeSubject.GUESTS, event.id, event.guests_revision
    )
    await notify_change(session, event.owner_id, ChangeSubject.REPLIES, event.id)


async def save_guests(
    session: AsyncSession, user: User, event: Event, request: schemas.SaveGuestsRequest
) -> schemas.EventGuests:
    """Apply the deletions, then the upserts. The caller holds the lock on `event`."""
    current = await load_event_guests(session, event)
    stored_guests = {guest.id: guest for guest in current.guests}
    upserts = [schemas.Guest.model_validate(guest) for guest in request.guests]
    deleted_ids = set(request.deleted_guest_ids) - {guest.id for guest in upserts}
    guests = {guest.id: guest for guest in current.guests if guest.id not in deleted_ids}
    guests |= {guest.id: guest for guest in upserts}

    if guests == stored_guests:
        return current
    if request.base_revision != event.guests_revision:
        raise RevisionConflictError(current)
    check_changed_contacts(upserts, guests, stored_guests)
    # A reused draft can be over the free limit, and must still allow edits and removals.
    if guests.keys() - stored_guests.keys():
        check_guest_count(user, len(guests))

    await session.execute(
        delete(Guest).where(Guest.event_id == event.id, Guest.id.in_(deleted_ids))
    )
    changed_guests = [guest for guest in upserts if guest != stored_guests.get(guest.id)]
    await upsert_guests(session, event.id, changed_guests)
    await raise_guests_revision(session, event)
    return schemas.EventGuests(revision=event.guests_revision, guests=list(guests.values()))


def check_changed_contacts(
    upserts: Sequence[schemas.Guest],
    guests: Mapping[UUID, schemas.Guest],
    stored_guests: Mapping[UUID, schemas.Guest],
) -> None:
    """Group-link guests are exempt: they need no contact details, and may repeat another's."""
    changed_guests = {
        f"guests.{index}": guest
        for index, guest in enumerate(upserts)
        if guest.source is not GuestSource.GROUP
        and (
            guest.id not in stored_guests
            or stored_guests[guest.id].source is GuestSource.GROUP
            or get_contact_keys(guest) != get_contact_keys(stored_guests[guest.id])
        )
    }
    changed_ids = {guest.id for guest in changed_guests.values()}
    accepted_guests = [
        guest
        for guest in guests.values()
        if guest.id not in changed_ids and guest.source is not GuestSource.GROUP
    ]
    check_contacts(changed_guests, accepted_guests)


async def upsert_guests(
    session: AsyncSession, event_id: UUID, guests: Sequence[schemas.Guest]
) -> None:
    if not guests:
        return
    next_position = await session.scalar(
        select(func.max(Guest.position) + 1).where(Guest.event_id == event_id)
    )
    # Without `render_nulls`, the ORM splits a bulk insert wherever the null columns differ.
    upsert = insert(Guest).execution_options(render_nulls=True)
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[Guest.event_id, Guest.id],
            set_={name: upsert.excluded[name] for name in EDITABLE_COLUMN_NAMES},
        ),
        [
            {"event_id": event_id, "position": position, **guest.model_dump(by_alias=False)}
            for position, guest in enumerate(guests, start=next_position or 0)
        ],
    )
