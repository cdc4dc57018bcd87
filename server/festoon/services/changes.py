from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.enums import ChangeSubject
from festoon.schemas.live import LiveChange

CHANGES_CHANNEL = "festoon_changes"
NOTIFY = select(func.pg_notify(CHANGES_CHANNEL, bindparam("payload")))


async def notify_change(
    session: AsyncSession,
    owner_id: UUID,
    subject: ChangeSubject,
    subject_id: UUID,
    revision: int | None = None,
) -> None:
    """Tell the devices of `owner_id` about a change. PostgreSQL delivers it on commit."""
    change = LiveChange(type="changed", subject=subject, id=subject_id, revision=revision)
    payload = f"{owner_id} {change.model_dump_json()}"
    await session.execute(NOTIFY, {"payload": payload})


def parse_change(payload: str) -> tuple[UUID, LiveChange]:
    owner_id, change_json = payload.split(" ", 1)
    return UUID(owner_id), LiveChange.model_validate_json(change_json)
