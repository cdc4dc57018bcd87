from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from festoon import limits
from festoon.enums import SentKind, SentVia
from festoon.schemas.base import Schema
from festoon.schemas.events import EventSummary
from festoon.schemas.guests import GuestIds
from festoon.schemas.types import Text


class GuestLink(Schema):
    guest_id: UUID
    url: str


class EventLinks(Schema):
    guests: list[GuestLink]
    group_url: str | None = Field(description="Null while `groupLinkEnabled` is off.")
    group_text_url: str
    event: EventSummary = Field(description="Issuing links for the first time raises `revision`.")


class GroupLink(Schema):
    group_url: str


class ReplaceGroupLinkRequest(Schema):
    group_url: Text = Field(description="The link to revoke. A retry returns its replacement.")


class SentRecordRequest(Schema):
    id: UUID
    kind: SentKind
    sent_via: SentVia
    guest_ids: Annotated[GuestIds, Field(min_length=1)]
    group_text: bool = Field(default=False, description="One text with `groupTextUrl` to all.")

    @model_validator(mode="after")
    def check_group_text_size(self) -> Self:
        if self.group_text and len(self.guest_ids) > limits.MAX_GROUP_TEXT_RECIPIENT_COUNT:
            raise ValueError(
                f"A group text goes to at most {limits.MAX_GROUP_TEXT_RECIPIENT_COUNT} people."
            )
        return self
