from contextlib import suppress
from urllib.parse import urlencode

from festoon.config import Settings
from festoon.db.models import User
from festoon.services.accounts import build_verification_url
from festoon.services.magic_links import CODE_LIFETIME_MINUTES
from festoon.services.mail import MailDeliveryError, create_mail, send_mail


def build_magic_link_query(email: str, code: str) -> str:
    return urlencode({"email": email, "code": code})


async def send_magic_link_mail(settings: Settings, email: str, code: str) -> None:
    mail = create_mail(
        settings,
        email,
        f"{code} is your Festoon sign-in code",
        "magic_link",
        code=code,
        url=settings.build_public_url(f"/magic-link?{build_magic_link_query(email, code)}"),
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    await send_mail(settings, mail)


async def send_verification_mail(settings: Settings, user: User) -> None:
    url = build_verification_url(settings, user)
    mail = create_mail(
        settings, user.email, "Confirm your email for Festoon", "verify_email", url=url
    )
    await send_mail(settings, mail)


async def send_signup_mail(settings: Settings, user: User) -> None:
    """Runs after the response. A failure is logged, and the host can ask for the mail again."""
    with suppress(MailDeliveryError):
        await send_verification_mail(settings, user)
