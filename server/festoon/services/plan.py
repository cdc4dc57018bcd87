from festoon import limits
from festoon.db.models import User
from festoon.errors import InvalidInputError, PlanLimitError


def get_max_guest_count(owner: User) -> int:
    return limits.MAX_GUEST_COUNT if owner.unlocked else limits.FREE_GUEST_COUNT


def check_guest_count(owner: User, guest_count: int) -> None:
    """The caller holds the lock on the event's row, so that `guest_count` cannot change."""
    if guest_count <= get_max_guest_count(owner):
        return
    if owner.unlocked:
        raise InvalidInputError(
            {"guests": f"An event can have up to {limits.MAX_GUEST_COUNT:,} guests."},
            code="too_many_guests",
        )
    raise PlanLimitError(
        f"A free event holds {limits.FREE_GUEST_COUNT} guests. Unlock All to invite everyone.",
        code="guest_limit",
    )
