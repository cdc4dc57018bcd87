"""What a guest may see. Templates receive only these, so they cannot leak another column."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from festoon.clock import get_current_time
from festoon.enums import ReplyStatus
from festoon.services.event_status import has_event_ended
from festoon.services.guest_page.names import get_initials, get_public_name
from festoon.services.guest_page.schedule import Schedule, format_schedule


@dataclass(frozen=True)
class EventView:
    id: UUID
    occasion_id: str
    design_id: str
    title: str
    host_name: str
    start_at: datetime | None
    end_at: datetime | None
    timezone: str
    place: str
    message: str
    details_updated_at: datetime | None
    calendar_sequence: int

    @property
    def has_ended(self) -> bool:
        return has_event_ended(self.start_at, self.end_at)

    @property
    def schedule(self) -> Schedule | None:
        if self.start_at is None:
            return None
        return format_schedule(self.start_at, self.end_at, self.timezone, get_current_time().year)


@dataclass(frozen=True)
class ReplyView:
    status: ReplyStatus
    party_size: int
    companion_names: list[str]
    note_to_host: str


@dataclass(frozen=True)
class DishView:
    id: UUID
    name: str
    quantity_needed: int
    own_quantity: int
    quantity_claimed_by_others: int
    # Empty unless the host shows the attendees.
    other_claimant_names: list[str]

    @property
    def available_quantity(self) -> int:
        return max(0, self.quantity_needed - self.quantity_claimed_by_others)


@dataclass(frozen=True)
class AttendeeView:
    name: str
    initials: str
    party_size: int
    is_viewer: bool

    @classmethod
    def from_columns(cls, name: str, party_size: int, is_viewer: bool) -> Self:
        public_name = get_public_name(name)
        return cls(public_name, get_initials(public_name), party_size, is_viewer)


@dataclass(frozen=True)
class AttendanceView:
    headcount: int
    attendee_count: int
    first_attendees: list[AttendeeView]


@dataclass(frozen=True)
class GuestView:
    """An invitation as the holder of a guest token sees it."""

    event: EventView
    greeting_name: str
    note: str
    has_opened: bool
    may_have_been_emailed: bool
    # The guest came through a shared link, so no message of theirs holds this one.
    needs_own_link: bool
    reply: ReplyView | None
    dishes: list[DishView]
    attendance: AttendanceView | None

    @property
    def opened_report(self) -> Literal["immediate", "delayed"] | None:
        """When the page reports that it was opened. The delay outlasts a mail scanner."""
        if self.has_opened or self.event.has_ended:
            return None
        return "delayed" if self.may_have_been_emailed else "immediate"


@dataclass(frozen=True)
class SharedView:
    """An invitation as seen through the group link or the group-text link."""

    event: EventView
    is_full: bool


@dataclass(frozen=True)
class ThankYouView:
    message: str
    photo_ids: list[UUID]
