from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from festoon.db import models
from festoon.routes.dependencies import SessionDep
from festoon.routes.host_dependencies import BaseRevision, UserDep
from festoon.schemas.errors import document_errors
from festoon.schemas.lists import (
    GuestList,
    GuestLists,
    ListConflict,
    ListRevisions,
    SaveListRequest,
)
from festoon.services import lists
from festoon.services.documents import get_document

router = APIRouter(prefix="/lists", tags=["lists"], responses=document_errors(401))

ListId = Annotated[UUID, Path(alias="listId")]


@router.get("")
async def get_lists(session: SessionDep, user: UserDep) -> GuestLists:
    return GuestLists(lists=await lists.load_lists(session, user))


@router.put("", responses=document_errors(404, 410, conflict=ListConflict))
async def save_list(request: SaveListRequest, session: SessionDep, user: UserDep) -> GuestList:
    """422 codes: `duplicate_contact`, `contact_required` and `too_many_lists`."""
    return GuestList.model_validate(await lists.save_list(session, user, request))


@router.get("/revisions")
async def get_list_revisions(session: SessionDep, user: UserDep) -> ListRevisions:
    return ListRevisions(lists=await lists.load_list_revisions(session, user))


@router.get("/{listId}", responses=document_errors(404, 410))
async def get_list(list_id: ListId, session: SessionDep, user: UserDep) -> GuestList:
    guest_list = await get_document(session, models.GuestList, user, list_id, lock=False)
    return GuestList.model_validate(guest_list)


@router.delete("/{listId}", status_code=204, responses=document_errors(404, conflict=ListConflict))
async def delete_list(
    list_id: ListId, base_revision: BaseRevision, session: SessionDep, user: UserDep
) -> None:
    await lists.delete_list(session, user, list_id, base_revision)
