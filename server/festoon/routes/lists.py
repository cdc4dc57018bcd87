from collections.abc import AsyncIterator
from functools import partial
from tempfile import SpooledTemporaryFile
from typing import IO, Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path
from fastapi.responses import StreamingResponse

from festoon import limits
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


async def open_response_buffer() -> AsyncIterator[IO[bytes]]:
    """Stays open until the response is sent, so that a slow reader holds no database connection."""
    with SpooledTemporaryFile(limits.MAX_SPOOLED_MEMORY_BYTES) as file:
        yield file


@router.get("", response_model=GuestLists)
async def get_lists(
    session: SessionDep, user: UserDep, buffer: Annotated[IO[bytes], Depends(open_response_buffer)]
) -> StreamingResponse:
    await lists.write_lists_json(session, user, buffer)
    buffer.seek(0)
    chunks = iter(partial(buffer.read, limits.MAX_SPOOLED_MEMORY_BYTES), b"")
    return StreamingResponse(chunks, media_type="application/json")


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
