from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import bindparam, case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.types import Interval

from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.db.models import RateLimitCounter
from festoon.errors import RateLimitError
from festoon.services.tokens import compute_keyed_hash

WINDOW_END = func.now() + bindparam("window", type_=Interval)
IS_EXPIRED = RateLimitCounter.expires_at <= func.now()
COUNT_REQUEST = (
    insert(RateLimitCounter)
    .values(key=bindparam("counter_key"), request_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_EXPIRED, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)


def get_subscriber_address(host: str) -> str:
    """An IPv6 subscriber holds a whole /64, and could otherwise use a new address per request."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address.packed, 64), strict=False))


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimiter:
    """Fixed-window counters in PostgreSQL, shared by all workers.

    `engine` autocommits and has a pool of its own: a count must survive the rollback of a refused
    request, and must not wait for the pool that the request already draws on.
    """

    engine: AsyncEngine
    settings: Settings

    async def enforce(self, limit: RateLimit, subject: str) -> None:
        """Count one request by `subject` (an address, email or token); raise when over `limit`."""
        counter_key = compute_keyed_hash(self.settings, f"rate-limit {limit.name} {subject}")
        async with self.engine.connect() as connection:
            result = await connection.execute(
                COUNT_REQUEST, {"counter_key": counter_key, "window": limit.window}
            )
        request_count, expires_at = result.one()
        if request_count > limit.max_request_count * self.settings.rate_limit_multiplier:
            raise RateLimitError(max(1, int((expires_at - get_current_time()).total_seconds())))
