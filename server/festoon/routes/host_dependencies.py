from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from festoon.db.models import Event, User
from festoon.errors import UnauthorizedError
from festoon.routes.dependencies import SessionDep, SettingsDep
from festoon.schemas.types import MAX_REVISION
from festoon.services.documents import get_document, lock_user
from festoon.services.sessions import Authentication, authenticate

bearer_scheme = HTTPBearer(auto_error=False, scheme_name="session")

EventId = Annotated[UUID, Path(alias="eventId")]
GuestId = Annotated[UUID, Path(alias="guestId")]
BaseRevision = Annotated[int, Query(alias="baseRevision", ge=0, le=MAX_REVISION)]


async def get_authentication(
    session: SessionDep,
    settings: SettingsDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Authentication:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate(session, settings, credentials.credentials)


AuthenticationDep = Annotated[Authentication, Depends(get_authentication)]


async def get_user(authentication: AuthenticationDep) -> User:
    return authentication.user


UserDep = Annotated[User, Depends(get_user)]


async def get_event(session: SessionDep, user: UserDep, event_id: EventId) -> Event:
    return await get_document(session, Event, user, event_id, lock=False)


async def lock_event(session: SessionDep, user: UserDep, event_id: EventId) -> Event:
    await lock_user(session, user)
    return await get_document(session, Event, user, event_id, lock=True)


EventDep = Annotated[Event, Depends(get_event)]
# Holds the locks on the host's row and the event's row until the commit.
LockedEventDep = Annotated[Event, Depends(lock_event)]
