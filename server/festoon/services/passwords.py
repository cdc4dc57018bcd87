import asyncio

from passlib.context import CryptContext

# Plain bcrypt refuses passwords longer than 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Takes as long as a real check, so the response time does not reveal the account.
        await asyncio.to_thread(password_context.dummy_verify)
        return False
    return await asyncio.to_thread(password_context.verify, password, password_hash)
