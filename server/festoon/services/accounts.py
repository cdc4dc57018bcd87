from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.db.models import Event, MagicCode, User
from festoon.errors import ConflictError, UnauthorizedError, WrongPasswordError
from festoon.schemas.accounts import PasswordChangeRequest
from festoon.services.documents import lock_user
from festoon.services.passwords import hash_password, verify_password
from festoon.services.sessions import (
    Authentication,
    check_session_active,
    notify_account_change,
    revoke_sessions,
)
from festoon.services.signed_tokens import read_token_subject, sign_token

VERIFICATION_LINK_LIFETIME = timedelta(days=7)


async def insert_user(session: AsyncSession, email: str, password_hash: str | None) -> User | None:
    """Return None when `email` already has an account."""
    return await session.scalar(
        insert(User)
        .values(email=email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )


async def create_user(session: AsyncSession, email: str, password: str) -> User:
    user = await insert_user(session, email, await hash_password(password))
    if user is None:
        message = "There's already an account with this email. Sign in instead."
        raise ConflictError(message, code="email_taken", fields={"email": message})
    return user


async def check_credentials(session: AsyncSession, email: str, password: str) -> User:
    user = await session.scalar(select(User).where(User.email == email))
    password_hash = user.password_hash if user else None
    # Returns the connection to the pool while bcrypt runs.
    await session.commit()
    if await verify_password(password, password_hash) and user is not None:
        # The password may have been revoked during the check.
        await lock_user(session, user)
        if user.password_hash == password_hash:
            return user
    raise UnauthorizedError("That email and password don't match.", code="invalid_credentials")


async def change_password(
    session: AsyncSession, authentication: Authentication, request: PasswordChangeRequest
) -> None:
    """Signs out every other device."""
    user, user_session = authentication.user, authentication.user_session
    reset_expires_at = user_session.password_reset_expires_at
    can_reset = reset_expires_at is not None and reset_expires_at > get_current_time()
    if user.has_password and not can_reset:
        if not request.current_password:
            raise WrongPasswordError("Enter your current password.")
        if not await verify_password(request.current_password, user.password_hash):
            raise WrongPasswordError("That isn't your current password.")
    password_hash = await hash_password(request.new_password)

    await lock_user(session, user)
    await check_session_active(session, user_session)
    user.password_hash = password_hash
    await revoke_sessions(session, user, kept_session_id=user_session.id)


async def delete_account(session: AsyncSession, user: User) -> None:
    """Locks in the order of `redeem_magic_code` and of a guest's write, to avoid a deadlock.

    A guest's write holds the event and can then need the user's key, so the user is deleted last.
    """
    await session.execute(delete(MagicCode).where(MagicCode.email == user.email))
    await lock_user(session, user)
    await session.execute(delete(Event).where(Event.owner_id == user.id))
    await session.delete(user)
    await notify_account_change(session, user.id)


def build_verification_url(settings: Settings, user: User) -> str:
    token = sign_token(settings, "verify-email", str(user.id), VERIFICATION_LINK_LIFETIME)
    return settings.build_public_url(f"/verify-email/{token}")


async def find_user_to_verify(session: AsyncSession, settings: Settings, token: str) -> User | None:
    user_id = read_token_subject(settings, "verify-email", token)
    return await session.get(User, UUID(user_id)) if user_id else None


async def mark_email_verified(session: AsyncSession, user: User) -> None:
    if not user.email_verified:
        user.email_verified_at = get_current_time()
        await notify_account_change(session, user.id)
