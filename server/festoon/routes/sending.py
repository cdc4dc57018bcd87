from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from festoon.routes.dependencies import SessionDep, SettingsDep
from festoon.routes.host_dependencies import GuestId, LockedEventDep, UserDep
from festoon.schemas.errors import document_errors
from festoon.schemas.sending import (
    EventLinks,
    GroupLink,
    ReplaceGroupLinkRequest,
    SentRecordRequest,
)
from festoon.services import links, sent_records

router = APIRouter(
    prefix="/events/{eventId}", tags=["sending"], responses=document_errors(401, 404, 410)
)

RecordId = Annotated[UUID, Path(alias="recordId")]


@router.post("/links", responses=document_errors(402))
async def issue_links(
    session: SessionDep, settings: SettingsDep, user: UserDep, event: LockedEventDep
) -> EventLinks:
    """Codes: 402 `event_limit` and `guest_limit`, 422 `event_incomplete`."""
    return await links.issue_links(session, settings, user, event)


@router.post("/sent", status_code=204, responses=document_errors(409))
async def add_sent_record(
    record: SentRecordRequest, session: SessionDep, event: LockedEventDep
) -> None:
    links.check_links_were_issued(event)
    await sent_records.add_sent_record(session, event, record)


@router.delete("/sent/{recordId}", status_code=204)
async def undo_sent_record(record_id: RecordId, session: SessionDep, event: LockedEventDep) -> None:
    """An event that then has reached nobody is a draft again."""
    await sent_records.undo_sent_record(session, event, record_id)


@router.delete("/guests/{guestId}/sent", status_code=204)
async def mark_guest_unsent(guest_id: GuestId, session: SessionDep, event: LockedEventDep) -> None:
    """Undo the guest's invitations, reminders and updates."""
    await sent_records.mark_guest_unsent(session, event, guest_id)


@router.post("/group-link/shared", status_code=204, responses=document_errors(409))
async def record_group_link_shared(session: SessionDep, event: LockedEventDep) -> None:
    await links.record_group_link_shared(session, event)


@router.post("/group-link/replace", responses=document_errors(409))
async def replace_group_link(
    request: ReplaceGroupLinkRequest, settings: SettingsDep, event: LockedEventDep
) -> GroupLink:
    """Guests who already joined keep their own links."""
    return GroupLink(group_url=links.replace_group_link(settings, event, request.group_url))
