from datetime import timedelta
from typing import Literal

import jwt

from festoon.clock import get_current_time
from festoon.config import Settings

ALGORITHM = "HS256"

# The audience claim keeps a token that was made for one purpose from serving another.
Audience = Literal["session", "verify-email"]


def sign_token(
    settings: Settings, audience: Audience, subject: str, lifetime: timedelta | None = None
) -> str:
    issued_at = get_current_time()
    claims = {"aud": audience, "sub": subject}
    expiry = {"exp": issued_at + lifetime} if lifetime else {}
    return jwt.encode({**claims, **expiry}, settings.secret_key.get_secret_value(), ALGORITHM)


def read_token_subject(settings: Settings, audience: Audience, token: str) -> str | None:
    """Return None for a token that is forged, expired or made for another audience."""
    try:
        claims = jwt.decode(
            token, settings.secret_key.get_secret_value(), [ALGORITHM], audience=audience
        )
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"])
