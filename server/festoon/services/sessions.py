from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.db.models import User, UserSession
from festoon.enums import ChangeSubject
from festoon.errors import UnauthorizedError
from festoon.schemas import accounts as schemas
from festoon.services.changes import notify_change
from festoon.services.signed_tokens import read_token_subject, sign_token

SESSION_LIFETIME = timedelta(days=180)
SESSION_REFRESH_INTERVAL = timedelta(days=1)
PASSWORD_RESET_WINDOW = timedelta(minutes=30)


@dataclass(frozen=True)
class Authentication:
    user: User
    user_session: UserSession


def create_session(
    session: AsyncSession, settings: Settings, user: User, *, allow_password_reset: bool = False
) -> schemas.AuthSession:
    """The expiry is in the row and not in the token, so that use can extend it."""
    now = get_current_time()
    user_session = UserSession(
        id=uuid4(),
        user_id=user.id,
        expires_at=now + SESSION_LIFETIME,
        password_reset_expires_at=now + PASSWORD_RESET_WINDOW if allow_password_reset else None,
    )
    session.add(user_session)
    token = sign_token(settings, "session", str(user_session.id))
    return schemas.AuthSession(token=token, user=schemas.User.model_validate(user))


async def authenticate(session: AsyncSession, settings: Settings, token: str) -> Authentication:
    session_id = read_token_subject(settings, "session", token)
    if session_id is None:
        raise UnauthorizedError
    now = get_current_time()
    result = await session.execute(
        select(User, UserSession)
        .join(UserSession)
        .where(UserSession.id == UUID(session_id), UserSession.expires_at > now)
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError

    user, user_session = row
    if user_session.expires_at < now + SESSION_LIFETIME - SESSION_REFRESH_INTERVAL:
        await extend_session(session, user_session)
    return Authentication(user, user_session)


async def extend_session(session: AsyncSession, user_session: UserSession) -> None:
    extended_id = await session.scalar(
        update(UserSession)
        .where(UserSession.id == user_session.id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
        .returning(UserSession.id)
    )
    if extended_id is None:
        raise UnauthorizedError
    # Committed at once, so that the request does not hold this row while it waits for others.
    await session.commit()


async def check_session_active(session: AsyncSession, user_session: UserSession) -> None:
    if not await session.scalar(select(UserSession.id).where(UserSession.id == user_session.id)):
        raise UnauthorizedError


async def revoke_session(session: AsyncSession, user_session: UserSession) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == user_session.id))
    await notify_account_change(session, user_session.user_id)


async def revoke_sessions(
    session: AsyncSession, user: User, *, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.id != kept_session_id)
    )
    await notify_account_change(session, user.id)


async def notify_account_change(session: AsyncSession, user_id: UUID) -> None:
    await notify_change(session, user_id, ChangeSubject.ACCOUNT, user_id)
