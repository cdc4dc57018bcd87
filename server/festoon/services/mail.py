import asyncio
import logging
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from email_validator import validate_email

from festoon.clock import get_current_time
from festoon.config import Settings
from festoon.errors import UnavailableError
from festoon.templating import render_template

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
# Headers added with `set_raw` are then sent as they are.
MAIL_POLICY = policy.default.clone(refold_source="none", cte_type="7bit")

# Separate from the default executor, so that a stalled mail server cannot block password checks.
smtp_executor = ThreadPoolExecutor(max_workers=8, thread_name_prefix="smtp")


class MailDeliveryError(UnavailableError):
    code = "mail_unavailable"
    message = "We couldn't send the email just now. Please try again in a moment."


@dataclass(frozen=True)
class Mail:
    recipient: str
    message: EmailMessage


def encode_subject(subject: str) -> str:
    is_plain = subject.isascii() and subject.isprintable() and "=?" not in subject
    return Header(subject, "us-ascii" if is_plain else "utf-8", header_name="Subject").encode()


def create_mail(
    settings: Settings, email: str, subject: str, template_name: str, **context: object
) -> Mail:
    """Render `mail/<template_name>.txt` and `.html` as the two parts of one message."""
    address = validate_email(email, check_deliverability=False)
    recipient = address.ascii_email or address.normalized
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    subject = " ".join(subject.split())

    message = EmailMessage(MAIL_POLICY)
    message["From"] = settings.mail_from
    # Assignment decodes "=?utf-8?q?=0A?=" in a user's text, and the result can start a new header.
    message.set_raw("To", recipient)
    message.set_raw("Subject", encode_subject(subject))
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"

    context |= {"subject": subject, "privacy_url": settings.build_public_url("/privacy")}
    message.set_content(render_template(f"mail/{template_name}.txt", **context))
    html = render_template(f"mail/{template_name}.html", **context)
    message.add_alternative(html, subtype="html")
    return Mail(recipient, message)


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def deliver_mail(settings: Settings, mail: Mail) -> None:
    with connect_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(mail.message, to_addrs=[mail.recipient])


async def send_mail(settings: Settings, mail: Mail) -> None:
    try:
        await asyncio.get_running_loop().run_in_executor(
            smtp_executor, deliver_mail, settings, mail
        )
    except OSError as error:
        # Only the type is logged, because an SMTP error quotes the recipient.
        logger.error(
            "SMTP delivery through %s failed: %s", settings.smtp_host, type(error).__name__
        )
        raise MailDeliveryError from error
