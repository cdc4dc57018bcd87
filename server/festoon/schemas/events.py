from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from festoon import limits
from festoon.enums import EventStatus
from festoon.schemas.base import Schema
from festoon.schemas.guests import Guest, GuestIds
from festoon.schemas.types import (
    UNIQUE_IDS,
    CatalogId,
    DishName,
    Instant,
    Message,
    Name,
    Place,
    Revision,
    TimeZoneName,
    Title,
)


class Dish(Schema):
    id: UUID
    name: DishName
    quantity_needed: int = Field(ge=1, le=limits.MAX_DISH_QUANTITY)


class EventFields(Schema):
    """What the host edits. A draft may be incomplete; text is stored exactly as typed."""

    occasion_id: CatalogId
    design_id: CatalogId
    title: Title
    host_name: Name
    start_at: Instant | None
    end_at: Instant | None
    timezone: TimeZoneName
    place: Place
    message: Message
    potluck: bool
    show_attendees: bool
    group_link_enabled: bool
    email_reminders_enabled: bool
    dishes: Annotated[list[Dish], Field(max_length=limits.MAX_DISH_COUNT), UNIQUE_IDS]


class SaveEventRequest(EventFields):
    base_revision: Revision = Field(description="0 for a new event.")


class ReuseEventRequest(Schema):
    id: UUID = Field(description="The ID of the new draft.")
    guest_ids: GuestIds | None = Field(default=None, description="Omit it to copy every guest.")
    start_at: Instant | None = None
    end_at: Instant | None = None


class EventSummary(EventFields):
    id: UUID
    revision: int
    guests_revision: int
    status: EventStatus
    links_issued_at: Instant | None
    reused_from_id: UUID | None
    created_at: Instant
    updated_at: Instant
    guest_count: int
    sent_count: int = Field(description="Guests who were sent a link, opened one or replied.")
    replied_count: int
    yes_count: int
    headcount: int
    attendee_names: list[str] = Field(description="The first 4 guests who said yes.")
    claimed_quantities: dict[str, int] = Field(description="By dish ID, for claimed dishes.")
    thank_you_sent_at: Instant | None


class EventDetail(EventSummary):
    guests: list[Guest]


class EventList(Schema):
    events: list[EventSummary]


class EventConflict(Schema):
    code: Literal["revision_conflict"]
    message: str
    current: EventSummary
