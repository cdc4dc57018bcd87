"""Reads for the guest page.

A page view is the server's most frequent request, so it is one statement, built once at import,
that loads no ORM object. Its result has the same size for 5 guests and for 2,000.
"""

from dataclasses import fields
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, ScalarSelect, and_, case, func, select
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from festoon.db.models import Dish, DishClaim, Event, Guest, GuestToken, Reply, User
from festoon.enums import GuestSource, GuestTokenKind, ReplyStatus, SentVia
from festoon.services.guest_page.links import (
    MATCHES_GROUP_TEXT_TOKEN,
    MATCHES_GROUP_TOKEN,
    MATCHES_GUEST_TOKEN,
    LinkGoneError,
    create_token_parameters,
)
from festoon.services.guest_page.names import get_greeting_name, get_public_name
from festoon.services.guest_page.views import (
    AttendanceView,
    AttendeeView,
    DishView,
    EventView,
    GuestView,
    ReplyView,
    SharedView,
)
from festoon.services.plan import get_max_guest_count

FIRST_ATTENDEE_COUNT = 12

EVENT_COLUMNS = [getattr(Event, field.name) for field in fields(EventView)]
OtherGuest = aliased(Guest)
OtherReply = aliased(Reply)
IS_ATTENDING = and_(OtherReply.event_id == Event.id, OtherReply.status == ReplyStatus.YES)
# A sent record can arrive after its mail has, and a texted guest can be reminded by mail.
MAY_HAVE_BEEN_EMAILED = Guest.email.is_not(None) & (
    Guest.sent_via.is_distinct_from(SentVia.SMS)
    | (Guest.reminder_count > 0)
    | Guest.reminder_mailed_at.is_not(None)
)


def aggregate_rows(*columns: Any, order_by: list[Any]) -> ColumnElement[Any]:  # noqa: ANN401
    """A JSON array with one array of `columns` per row, or null when there is no row."""
    return func.json_agg(aggregate_order_by(func.json_build_array(*columns), *order_by), type_=JSON)


def select_guest_name(guest_id: Any) -> ScalarSelect[str]:  # noqa: ANN401
    return (
        select(OtherGuest.name)
        .where(OtherGuest.event_id == Event.id, OtherGuest.id == guest_id)
        .correlate_except(OtherGuest)
        .scalar_subquery()
    )


def select_dishes() -> ScalarSelect[Any]:
    claimant_name = case((Event.show_attendees, select_guest_name(DishClaim.guest_id)))
    is_viewer = DishClaim.guest_id == GuestToken.guest_id
    claims = (
        select(
            aggregate_rows(
                claimant_name, DishClaim.quantity, is_viewer, order_by=[DishClaim.guest_id]
            )
        )
        .where(DishClaim.event_id == Dish.event_id, DishClaim.dish_id == Dish.id)
        .correlate_except(DishClaim)
        .scalar_subquery()
    )
    return (
        select(
            aggregate_rows(
                Dish.id, Dish.name, Dish.quantity_needed, claims, order_by=[Dish.position]
            )
        )
        .where(Dish.event_id == Event.id, Event.potluck, func.trim(Dish.name) != "")
        .correlate_except(Dish)
        .scalar_subquery()
    )


def select_attendees(max_count: int | None) -> ScalarSelect[Any]:
    """The viewer first, then the others in the order of their replies."""
    is_viewer = (OtherReply.guest_id == GuestToken.guest_id).label("is_viewer")
    replies = (
        select(OtherReply.guest_id, OtherReply.party_size, OtherReply.updated_at, is_viewer)
        .where(IS_ATTENDING, Event.show_attendees)
        .order_by(is_viewer.desc(), OtherReply.updated_at)
        .limit(max_count)
        .correlate(Event, GuestToken)
        .subquery()
    )
    rows = aggregate_rows(
        select_guest_name(replies.c.guest_id),
        replies.c.party_size,
        replies.c.is_viewer,
        order_by=[replies.c.is_viewer.desc(), replies.c.updated_at],
    )
    return select(rows).select_from(replies).scalar_subquery()


def select_attendance_counts() -> ScalarSelect[Any]:
    headcount = func.coalesce(func.sum(OtherReply.party_size), 0)
    return (
        select(func.json_build_array(headcount, func.count(), type_=JSON))
        .where(IS_ATTENDING)
        .correlate(Event)
        .scalar_subquery()
    )


SELECT_GUEST_VIEW = (
    select(
        *EVENT_COLUMNS,
        GuestToken.kind,
        Guest.name,
        Guest.note,
        Guest.source,
        Guest.opened_at,
        MAY_HAVE_BEEN_EMAILED.label("may_have_been_emailed"),
        Reply.status,
        Reply.party_size,
        Reply.companion_names,
        Reply.note_to_host,
        select_dishes().label("dishes"),
        select_attendees(FIRST_ATTENDEE_COUNT).label("attendees"),
        case((Event.show_attendees, select_attendance_counts())).label("attendance_counts"),
    )
    .select_from(GuestToken)
    .join(Guest)
    .join(Event)
    .outerjoin(Reply, and_(Reply.event_id == Guest.event_id, Reply.guest_id == Guest.id))
    .where(MATCHES_GUEST_TOKEN)
)
SELECT_ALL_ATTENDEES = (
    select(select_attendees(max_count=None))
    .select_from(GuestToken)
    .join(Event, Event.id == GuestToken.event_id)
    .where(MATCHES_GUEST_TOKEN)
)
SELECT_GROUP_VIEW = (
    select(
        *EVENT_COLUMNS,
        select(func.count())
        .where(Guest.event_id == Event.id)
        .scalar_subquery()
        .label("guest_count"),
        User.unlock_purchased_at,
    )
    .join(User)
    .where(MATCHES_GROUP_TOKEN)
)
SELECT_GROUP_TEXT_VIEW = select(*EVENT_COLUMNS).where(MATCHES_GROUP_TEXT_TOKEN)


def create_event_view(row: Row[*tuple[Any, ...]]) -> EventView:
    return EventView(*row[: len(EVENT_COLUMNS)])


def create_dish_view(
    dish_id: str, name: str, quantity_needed: int, claims: list[tuple[str | None, int, bool]] | None
) -> DishView:
    own_quantity = other_quantity = 0
    claimant_names = []
    for claimant_name, quantity, is_viewer in claims or []:
        if is_viewer:
            own_quantity = quantity
            continue
        other_quantity += quantity
        if claimant_name is not None:
            claimant_names.append(get_public_name(claimant_name))
    return DishView(
        UUID(dish_id), name, quantity_needed, own_quantity, other_quantity, claimant_names
    )


def create_attendee_views(rows: list[tuple[str, int, bool]] | None) -> list[AttendeeView]:
    return [AttendeeView.from_columns(*columns) for columns in rows or []]


def create_guest_view(row: Row[*tuple[Any, ...]]) -> GuestView:
    is_matched_by_number = row.kind is GuestTokenKind.GROUP_TEXT
    reply = attendance = None
    if row.status is not None:
        reply = ReplyView(row.status, row.party_size, row.companion_names, row.note_to_host)
    if row.attendance_counts is not None:
        headcount, attendee_count = row.attendance_counts
        attendance = AttendanceView(headcount, attendee_count, create_attendee_views(row.attendees))
    return GuestView(
        event=create_event_view(row),
        greeting_name=get_greeting_name(row.name),
        note="" if is_matched_by_number else row.note.strip(),
        has_opened=row.opened_at is not None,
        may_have_been_emailed=row.may_have_been_emailed,
        needs_own_link=is_matched_by_number or row.source is GuestSource.GROUP,
        reply=reply,
        dishes=[create_dish_view(*columns) for columns in row.dishes or []],
        attendance=attendance,
    )


async def load_invitation(connection: AsyncConnection, token: str) -> GuestView | SharedView:
    """`token` is a guest token or the group token."""
    parameters = create_token_parameters(token)
    if row := (await connection.execute(SELECT_GUEST_VIEW, parameters)).one_or_none():
        return create_guest_view(row)
    if row := (await connection.execute(SELECT_GROUP_VIEW, parameters)).one_or_none():
        max_guest_count = get_max_guest_count(User(unlock_purchased_at=row.unlock_purchased_at))
        return SharedView(create_event_view(row), is_full=row.guest_count >= max_guest_count)
    raise LinkGoneError


async def load_guest_view(connection: AsyncConnection, token: str) -> GuestView:
    view = await load_invitation(connection, token)
    if not isinstance(view, GuestView):
        raise LinkGoneError
    return view


async def load_group_text_view(connection: AsyncConnection, token: str) -> SharedView:
    result = await connection.execute(SELECT_GROUP_TEXT_VIEW, create_token_parameters(token))
    if row := result.one_or_none():
        return SharedView(create_event_view(row), is_full=False)
    raise LinkGoneError


async def load_all_attendees(connection: AsyncConnection, token: str) -> list[AttendeeView]:
    result = await connection.execute(SELECT_ALL_ATTENDEES, create_token_parameters(token))
    if row := result.one_or_none():
        return create_attendee_views(row[0])
    raise LinkGoneError
