from typing import IO
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from festoon import limits
from festoon.clock import get_current_time
from festoon.db.models import GuestList, User
from festoon.enums import ChangeSubject
from festoon.errors import InvalidInputError, RevisionConflictError
from festoon.schemas import lists as schemas
from festoon.services.changes import notify_change
from festoon.services.contacts import check_contacts
from festoon.services.documents import (
    add_tombstone,
    check_creatable,
    check_id_unused,
    find_document,
    lock_user,
)


async def write_lists_json(session: AsyncSession, user: User, file: IO[bytes]) -> None:
    """Write `schemas.GuestLists` a list at a time: a full account holds 400,000 entries."""
    guest_lists = await session.stream_scalars(
        select(GuestList)
        .where(GuestList.owner_id == user.id)
        .order_by(GuestList.created_at)
        .execution_options(yield_per=1)
    )
    file.write(b'{"lists":[')
    separator = b""
    async for guest_list in guest_lists:
        file.write(
            separator + schemas.GuestList.model_validate(guest_list).model_dump_json().encode()
        )
        separator = b","
    file.write(b"]}")


async def load_list_revisions(session: AsyncSession, user: User) -> list[schemas.ListRevision]:
    rows = await session.execute(
        select(GuestList.id, GuestList.revision)
        .where(GuestList.owner_id == user.id)
        .order_by(GuestList.created_at)
    )
    return [schemas.ListRevision.model_validate(row) for row in rows]


async def save_list(
    session: AsyncSession, user: User, request: schemas.SaveListRequest
) -> GuestList:
    await lock_user(session, user)
    entries = [entry.model_dump(mode="json") for entry in request.entries]
    guest_list = await find_document(session, GuestList, user, request.id, lock=True)
    if guest_list is None:
        await check_creatable(session, GuestList, user, request.id, request.base_revision)
        await check_list_count(session, user)
        guest_list = GuestList(id=request.id, owner_id=user.id, revision=0)
        session.add(guest_list)
    elif (guest_list.name, guest_list.entries) == (request.name, entries):
        return guest_list
    else:
        check_list_revision(guest_list, request.base_revision)
    check_contacts({f"entries.{index}": entry for index, entry in enumerate(request.entries)})

    guest_list.name = request.name
    guest_list.entries = entries
    guest_list.revision += 1
    guest_list.updated_at = get_current_time()
    await notify_change(session, user.id, ChangeSubject.LIST, guest_list.id, guest_list.revision)
    return guest_list


async def delete_list(session: AsyncSession, user: User, list_id: UUID, base_revision: int) -> None:
    await lock_user(session, user)
    guest_list = await find_document(session, GuestList, user, list_id, lock=True)
    if guest_list is None:
        await check_id_unused(session, GuestList, list_id)
    else:
        check_list_revision(guest_list, base_revision)
        await session.delete(guest_list)
        await notify_change(session, user.id, ChangeSubject.LIST, list_id)
    await add_tombstone(session, user, list_id)


def check_list_revision(guest_list: GuestList, base_revision: int) -> None:
    if base_revision != guest_list.revision:
        raise RevisionConflictError(schemas.GuestList.model_validate(guest_list))


async def check_list_count(session: AsyncSession, user: User) -> None:
    result = await session.execute(select(func.count()).where(GuestList.owner_id == user.id))
    if result.scalar_one() >= limits.MAX_LIST_COUNT:
        raise InvalidInputError(
            {"id": f"You can keep up to {limits.MAX_LIST_COUNT} lists. Delete one to make room."},
            code="too_many_lists",
        )
