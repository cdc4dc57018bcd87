"""Dependencies are `async` even when they do not await: FastAPI runs others in a thread."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from festoon.config import Settings
from festoon.context import AppContext
from festoon.services.rate_limits import RateLimiter, get_subscriber_address


def get_app_context(connection: HTTPConnection) -> AppContext:
    return cast(AppContext, connection.app.state.context)


async def get_settings(connection: HTTPConnection) -> Settings:
    return get_app_context(connection).settings


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    return get_app_context(connection).rate_limiter


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with get_app_context(connection).session_factory() as session:
        yield session
        await session.commit()


async def get_client_address(connection: HTTPConnection) -> str:
    return get_subscriber_address(connection.client.host if connection.client else "unknown")


SettingsDep = Annotated[Settings, Depends(get_settings)]
RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
# With the default scope the commit runs after the response, and a failed one still answers 200.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
