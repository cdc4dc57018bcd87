from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from festoon import limits
from festoon.enums import GuestSource, GuestStatus, ReplyStatus, SentVia
from festoon.schemas.base import Schema
from festoon.schemas.types import Instant, Name, Note


class ReplyFields(Schema):
    status: ReplyStatus
    party_size: int = Field(default=1, ge=1, le=limits.MAX_PARTY_SIZE)
    companion_names: list[Name] = Field(default_factory=list, max_length=limits.MAX_PARTY_SIZE)
    note_to_host: Note = ""

    @field_validator("companion_names")
    @classmethod
    def normalize_companion_names(cls, values: list[str], info: ValidationInfo) -> list[str]:
        names = [value.strip() for value in values if value.strip()]
        if len(names) >= info.data.get("party_size", limits.MAX_PARTY_SIZE):
            raise ValueError("There are more names than people coming along.")
        return names


class Claim(Schema):
    dish_id: UUID
    quantity: int = Field(ge=1, le=limits.MAX_DISH_QUANTITY)


Claims = Annotated[list[Claim], Field(max_length=limits.MAX_DISH_COUNT)]


class RecordReplyRequest(ReplyFields):
    claims: Claims | None = Field(
        default=None, description="The guest's whole set. Omit it to keep the current claims."
    )


class GuestReply(Schema):
    id: UUID
    name: str
    phone: str | None
    email: str | None
    source: GuestSource
    status: GuestStatus
    party_size: int = Field(description="0 until the guest replies.")
    companion_names: list[str]
    note_to_host: str
    claims: list[Claim]
    replied_at: Instant | None
    sent_at: Instant | None
    sent_via: SentVia | None
    group_texted_at: Instant | None
    opened_at: Instant | None
    reminder_count: int
    thanked_at: Instant | None
    likely_duplicate_of_id: UUID | None = Field(
        description="For a group-link guest: an earlier guest with the same phone, email or name."
    )


class ReplyCounts(Schema):
    yes: int
    maybe: int
    no: int
    waiting: int
    unopened: int
    unsent: int


class DishProgress(Schema):
    id: UUID
    name: str
    quantity_needed: int
    quantity_claimed: int


class Replies(Schema):
    headcount: int = Field(description="The sum of `partySize` over the yes replies.")
    maybe_headcount: int
    counts: ReplyCounts
    guests: list[GuestReply]
    dishes: list[DishProgress]
