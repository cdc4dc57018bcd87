from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from festoon.config import Settings
from festoon.db.engine import SessionFactory
from festoon.services.rate_limits import RateLimiter


@dataclass(frozen=True)
class AppContext:
    """What lives as long as a worker."""

    settings: Settings
    engine: AsyncEngine
    session_factory: SessionFactory
    rate_limiter: RateLimiter
