import hmac
import re
import secrets
import string

from festoon.config import Settings

TOKEN_LENGTH = 22
# Carriers mangle "_" and "-" in text messages.
TOKEN_ALPHABET = string.ascii_letters + string.digits
TOKEN_PATTERN = re.compile(f"[A-Za-z0-9]{{{TOKEN_LENGTH}}}")


def create_link_token() -> str:
    return "".join(secrets.choice(TOKEN_ALPHABET) for _ in range(TOKEN_LENGTH))


def is_link_token(value: str) -> bool:
    return TOKEN_PATTERN.fullmatch(value) is not None


def build_guest_url(settings: Settings, token: str) -> str:
    """`token` is a guest token or the group token."""
    return settings.build_public_url(f"/g/{token}")


def compute_keyed_hash(settings: Settings, value: str) -> str:
    secret_key = settings.secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), value.encode(), "sha256").hexdigest()
