from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from festoon.config import Settings
from festoon.db.engine import SessionFactory, create_database_engine, create_session_factory
from festoon.services.live import ChangeListener
from festoon.services.purchases import ReceiptVerifier
from festoon.services.rate_limits import RateLimiter

RATE_LIMIT_POOL_SIZE = 4


@dataclass(frozen=True)
class AppContext:
    """What lives as long as a worker."""

    settings: Settings
    engine: AsyncEngine
    session_factory: SessionFactory
    rate_limiter: RateLimiter
    change_listener: ChangeListener
    close_pools: Callable[[], Awaitable[None]]
    verify_receipt: ReceiptVerifier


def create_app_context(settings: Settings, receipt_verifier: ReceiptVerifier) -> AppContext:
    database_url = settings.database_url
    engine = create_database_engine(database_url, pool_size=settings.database_pool_size)
    counter_engine = create_database_engine(
        database_url, pool_size=RATE_LIMIT_POOL_SIZE, autocommit=True
    )

    async def close_pools() -> None:
        await engine.dispose()
        await counter_engine.dispose()

    return AppContext(
        settings=settings,
        engine=engine,
        session_factory=create_session_factory(engine),
        rate_limiter=RateLimiter(counter_engine, settings),
        # After a restart of PostgreSQL every pooled connection is dead. Replacing them here spares
        # each request a ping.
        change_listener=ChangeListener(database_url, on_reconnect=close_pools),
        close_pools=close_pools,
        verify_receipt=receipt_verifier,
    )
