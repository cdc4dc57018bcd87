from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from festoon import limits
from festoon.enums import GuestSource
from festoon.schemas.base import Schema
from festoon.schemas.types import UNIQUE_IDS, ContactEmail, Note, Phone, RequiredName, Revision

GuestIds = Annotated[list[UUID], Field(max_length=limits.MAX_GUEST_COUNT)]


class ContactInput(Schema):
    id: UUID
    name: RequiredName
    phone: Phone | None = None
    email: ContactEmail | None = None


class GuestInput(ContactInput):
    note: Note = ""
    source: GuestSource = GuestSource.MANUAL


class Contact(Schema):
    id: UUID
    name: str
    phone: str | None
    email: str | None


class Guest(Contact):
    note: str
    source: GuestSource


class SaveGuestsRequest(Schema):
    base_revision: Revision
    guests: Annotated[list[GuestInput], Field(max_length=limits.MAX_GUEST_COUNT), UNIQUE_IDS]
    deleted_guest_ids: GuestIds = Field(default_factory=list)


class MergeGuestRequest(Schema):
    into_guest_id: UUID


class EventGuests(Schema):
    revision: int
    guests: list[Guest]


class GuestsConflict(Schema):
    code: Literal["revision_conflict"]
    message: str
    current: EventGuests
