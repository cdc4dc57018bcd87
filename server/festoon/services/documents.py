"""Lookup and deletion of the synced documents that have their own table: events and lists.

Rows are locked in the order user, document, children. Creating and deleting hold the user's
lock, so a late save cannot pass a deletion.
"""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.db.models import Event, GuestList, Tombstone, User
from festoon.errors import GoneError, NotFoundError, UnauthorizedError

Document = TypeVar("Document", Event, GuestList)


async def lock_user(session: AsyncSession, user: User) -> None:
    """Serialize this host's requests, and reload `user`."""
    locked_user = await session.get(
        User, user.id, with_for_update={"key_share": True}, populate_existing=True
    )
    if locked_user is None:
        raise UnauthorizedError


async def find_document(
    session: AsyncSession, model: type[Document], user: User, document_id: UUID, *, lock: bool
) -> Document | None:
    query = select(model).where(model.id == document_id, model.owner_id == user.id)
    return await session.scalar(query.with_for_update() if lock else query)


async def get_document(
    session: AsyncSession, model: type[Document], user: User, document_id: UUID, *, lock: bool
) -> Document:
    document = await find_document(session, model, user, document_id, lock=lock)
    if document is None:
        await check_not_deleted(session, user, document_id)
        raise NotFoundError
    return document


async def check_not_deleted(session: AsyncSession, user: User, document_id: UUID) -> None:
    if await session.get(Tombstone, (user.id, document_id)):
        raise GoneError


async def check_id_unused(session: AsyncSession, model: type[Document], document_id: UUID) -> None:
    """Call after `find_document` found nothing: a row with this ID is then another host's."""
    if await session.scalar(select(model.id).where(model.id == document_id)):
        raise NotFoundError


async def check_creatable(
    session: AsyncSession, model: type[Document], user: User, document_id: UUID, base_revision: int
) -> None:
    await check_not_deleted(session, user, document_id)
    await check_id_unused(session, model, document_id)
    if base_revision > 0:
        raise GoneError


async def add_tombstone(session: AsyncSession, user: User, document_id: UUID) -> None:
    await session.execute(
        insert(Tombstone).values(owner_id=user.id, document_id=document_id).on_conflict_do_nothing()
    )
