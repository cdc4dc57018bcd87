from typing import TypeVar

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import aliased

from festoon.db.models import Guest, GuestToken, Reply
from festoon.enums import GuestTokenKind

GuestChild = TypeVar("GuestChild", Reply, GuestToken)


def create_guest_lookup(
    model: type[GuestChild], *conditions: ColumnElement[bool]
) -> type[GuestChild]:
    """An alias of `model` that is read by index per guest. Join it to `Guest` on `true()`.

    For a plain join the planner expects a typical event's few guests and compares every pair,
    which is quadratic for a large event. It cannot flatten a lateral subquery that has a LIMIT.
    """
    query = select(model).where(
        model.event_id == Guest.event_id, model.guest_id == Guest.id, *conditions
    )
    return aliased(model, query.correlate(Guest).limit(1).lateral())


REPLY_OF_GUEST = create_guest_lookup(Reply)
PERSONAL_TOKEN_OF_GUEST = create_guest_lookup(
    GuestToken, GuestToken.kind == GuestTokenKind.PERSONAL
)
