import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.db.models import MagicCode, User
from festoon.errors import UnauthorizedError
from festoon.services.accounts import insert_user, mark_email_verified
from festoon.services.sessions import revoke_sessions
from festoon.services.tokens import compute_keyed_hash

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5


def hash_magic_code(settings: Settings, email: str, code: str) -> str:
    return compute_keyed_hash(settings, f"magic-code {email} {code}")


async def create_magic_code(session: AsyncSession, settings: Settings, email: str) -> str:
    """Replaces any earlier code for `email`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_magic_code(settings, email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(MagicCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[MagicCode.email], set_=values)
    )
    return code


async def redeem_magic_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> User:
    """Creates the account when `email` has none."""
    magic_code = await session.get(MagicCode, email, with_for_update=True)
    if (
        magic_code is None
        or magic_code.expires_at <= get_current_time()
        or magic_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise UnauthorizedError("That code has expired. Ask for a new one.", code="code_expired")
    if not hmac.compare_digest(magic_code.code_hash, hash_magic_code(settings, email, code)):
        magic_code.attempt_count += 1
        # The error rolls the request back, and the attempt must still count.
        await session.commit()
        raise UnauthorizedError(
            "That code isn't right. Check the newest email from Festoon.", code="invalid_code"
        )
    await session.delete(magic_code)

    await insert_user(session, email, password_hash=None)
    result = await session.scalars(
        select(User).where(User.email == email).with_for_update(key_share=True)
    )
    user = result.one()
    if not user.email_verified:
        # Someone else may have registered this address.
        user.password_hash = None
        await revoke_sessions(session, user)
        await mark_email_verified(session, user)
    return user
