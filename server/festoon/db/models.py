"""The tables. They declare no relationships, so every query is explicit in a service.

IDs that the app generates for an event's children are unique only within that event: their
primary keys start with `event_id`, so a reused ID cannot address another host's row.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    CheckConstraint,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import Text

from festoon.clock import get_current_time
from festoon.db.base import Base
from festoon.enums import GuestSource, GuestTokenKind, ReplyStatus, SentKind, SentVia


def reference_user() -> ForeignKey:
    return ForeignKey("users.id", ondelete="CASCADE")


def reference_event() -> ForeignKey:
    return ForeignKey("events.id", ondelete="CASCADE")


def reference_guest() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["event_id", "guest_id"], ["guests.event_id", "guests.id"], ondelete="CASCADE"
    )


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    email_verified_at: Mapped[datetime | None]
    unlock_purchased_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def unlocked(self) -> bool:
        return self.unlock_purchased_at is not None

    @property
    def email_verified(self) -> bool:
        return self.email_verified_at is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # Set by a magic link: until then the session may set a password without the current one.
    password_reset_expires_at: Mapped[datetime | None]


class MagicCode(Base):
    __tablename__ = "magic_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class Purchase(Base):
    __tablename__ = "purchases"

    store: Mapped[str] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(reference_user(), index=True)


class Event(Base):
    __tablename__ = "events"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    revision: Mapped[int] = mapped_column(default=1)
    guests_revision: Mapped[int] = mapped_column(default=0)

    occasion_id: Mapped[str]
    design_id: Mapped[str]
    title: Mapped[str]
    host_name: Mapped[str]
    start_at: Mapped[datetime | None] = mapped_column(index=True)
    end_at: Mapped[datetime | None]
    timezone: Mapped[str]
    place: Mapped[str]
    message: Mapped[str]
    potluck: Mapped[bool]
    show_attendees: Mapped[bool]
    group_link_enabled: Mapped[bool]
    email_reminders_enabled: Mapped[bool]

    # No token of the event resolves while this is null.
    links_issued_at: Mapped[datetime | None]
    group_token: Mapped[str | None] = mapped_column(unique=True)
    group_text_token: Mapped[str | None] = mapped_column(unique=True)
    group_link_shared_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]
    # Both change when the time or place changes after the event was sent.
    details_updated_at: Mapped[datetime | None]
    calendar_sequence: Mapped[int] = mapped_column(default=0)

    # Not a foreign key: deleting the original leaves the copy untouched.
    reused_from_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Dish(Base):
    __tablename__ = "dishes"
    __table_args__ = (CheckConstraint("quantity_needed > 0", name="quantity_needed_positive"),)

    event_id: Mapped[UUID] = mapped_column(reference_event(), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    quantity_needed: Mapped[int]


class Guest(Base):
    __tablename__ = "guests"

    event_id: Mapped[UUID] = mapped_column(reference_event(), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    position: Mapped[int]
    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    note: Mapped[str] = mapped_column(default="")
    source: Mapped[GuestSource]
    opened_at: Mapped[datetime | None]

    # Derived from the guest's sent records by `services.sent_records.refresh_sent_state`.
    sent_at: Mapped[datetime | None]
    sent_via: Mapped[SentVia | None]
    group_texted_at: Mapped[datetime | None]
    reminder_count: Mapped[int] = mapped_column(default=0)
    thanked_at: Mapped[datetime | None]

    reminder_mailed_at: Mapped[datetime | None]
    reminder_retry_at: Mapped[datetime | None]


class GuestToken(Base):
    __tablename__ = "guest_tokens"
    __table_args__ = (
        reference_guest(),
        UniqueConstraint("event_id", "idempotency_key"),
        Index(None, "event_id", "guest_id"),
        Index(
            "ix_guest_tokens_personal",
            "event_id",
            "guest_id",
            unique=True,
            postgresql_where=text("kind = 'personal'"),
        ),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[UUID]
    guest_id: Mapped[UUID]
    kind: Mapped[GuestTokenKind]
    # The browser's key for the join or group-text match that created the token.
    idempotency_key: Mapped[str | None]


class Reply(Base):
    __tablename__ = "replies"
    __table_args__ = (
        reference_guest(),
        CheckConstraint("party_size > 0", name="party_size_positive"),
    )

    event_id: Mapped[UUID] = mapped_column(primary_key=True)
    guest_id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[ReplyStatus]
    party_size: Mapped[int]
    companion_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    note_to_host: Mapped[str]
    updated_at: Mapped[datetime]


class DishClaim(Base):
    __tablename__ = "dish_claims"
    __table_args__ = (
        reference_guest(),
        ForeignKeyConstraint(
            ["event_id", "dish_id"], ["dishes.event_id", "dishes.id"], ondelete="CASCADE"
        ),
        CheckConstraint("quantity > 0", name="quantity_positive"),
    )

    event_id: Mapped[UUID] = mapped_column(primary_key=True)
    guest_id: Mapped[UUID] = mapped_column(primary_key=True)
    dish_id: Mapped[UUID] = mapped_column(primary_key=True)
    quantity: Mapped[int]


class SentRecord(Base):
    """One recipient of one message. An undone row is kept so that a retry cannot restore it."""

    __tablename__ = "sent_records"
    __table_args__ = (reference_guest(),)

    event_id: Mapped[UUID] = mapped_column(primary_key=True)
    guest_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[SentKind]
    sent_via: Mapped[SentVia]
    is_group_text: Mapped[bool]
    created_at: Mapped[datetime]
    undone_at: Mapped[datetime | None]


class ReminderOptOut(Base):
    """An address that gets no reminder mail for any event. It outlives the guest, so is hashed."""

    __tablename__ = "reminder_opt_outs"

    email_hash: Mapped[str] = mapped_column(primary_key=True)


class ThankYou(Base):
    __tablename__ = "thank_yous"

    event_id: Mapped[UUID] = mapped_column(reference_event(), primary_key=True)
    message: Mapped[str]
    sent_at: Mapped[datetime | None]


class ThankYouPhoto(Base):
    __tablename__ = "thank_you_photos"

    event_id: Mapped[UUID] = mapped_column(reference_event(), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    width: Mapped[int]
    height: Mapped[int]
    jpeg: Mapped[bytes] = mapped_column(deferred=True)


class GuestList(Base):
    __tablename__ = "guest_lists"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(reference_user(), index=True)
    revision: Mapped[int] = mapped_column(default=1)
    name: Mapped[str]
    entries: Mapped[list[dict[str, str | None]]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Tombstone(Base):
    """The ID of a deleted event or list, which a late save must not recreate."""

    __tablename__ = "tombstones"

    owner_id: Mapped[UUID] = mapped_column(reference_user(), primary_key=True)
    document_id: Mapped[UUID] = mapped_column(primary_key=True)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # Counters may be lost in a crash, so they skip the write-ahead log.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
