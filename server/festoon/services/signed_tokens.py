from datetime import timedelta
from typing import Literal

import jwt

from festoon.clock import get_current_time
from festoon.config import Settings

# The audience claim keeps a token that was made for one purpose from serving another.
Audience = Literal["session", "verify-email", "stop-reminders"]


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), "HS256")


def sign_token(
    settings: Settings, audience: Audience, subject: str, lifetime: timedelta | None = None
) -> str:
    claims: dict[str, object] = {"aud": audience, "sub": subject}
    if lifetime is not None:
        claims["exp"] = get_current_time() + lifetime
    return jwt.encode(claims, load_signing_key(settings))


def read_token_subject(settings: Settings, audience: Audience, token: str) -> str | None:
    """Return None for a token that is forged, expired or made for another audience."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), audience=audience)
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"])
