from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 5


def create_database_engine(
    database_url: str | URL, *, pool_size: int = 1, autocommit: bool = False
) -> AsyncEngine:
    return create_async_engine(
        # asyncpg parses the address, because SQLAlchemy does not pass on `sslmode` and the like.
        "postgresql+asyncpg://",
        connect_args={"dsn": render_dsn(database_url), "timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=pool_size,
        max_overflow=0,
        isolation_level="AUTOCOMMIT" if autocommit else "READ COMMITTED",
        hide_parameters=True,
    )


def render_dsn(database_url: str | URL) -> str:
    url = make_url(database_url).set(drivername="postgresql")
    return url.render_as_string(hide_password=False)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
