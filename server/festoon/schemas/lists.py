from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from festoon import limits
from festoon.schemas.base import Schema
from festoon.schemas.guests import Contact, ContactInput
from festoon.schemas.types import UNIQUE_IDS, Instant, Name, Revision


class SaveListRequest(Schema):
    id: UUID
    base_revision: Revision = Field(description="0 for a new list.")
    name: Name
    entries: Annotated[list[ContactInput], Field(max_length=limits.MAX_GUEST_COUNT), UNIQUE_IDS]


class ListRevision(Schema):
    id: UUID
    revision: int


class GuestList(ListRevision):
    name: str
    entries: list[Contact]
    updated_at: Instant


class GuestLists(Schema):
    lists: list[GuestList]


class ListRevisions(Schema):
    lists: list[ListRevision]


class ListConflict(Schema):
    code: Literal["revision_conflict"]
    message: str
    current: GuestList
