import asyncio
import logging
import smtplib
import ssl
from email import policy
from email.headerregistry import Address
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


class MailDeliveryError(UnavailableError):
    code = "mail_unavailable"
    message = "We couldn't send the email just now. Please try again in a moment."


def create_mail(
    settings: Settings, recipient: str, subject: str, template_name: str, **context: object
) -> EmailMessage:
    """Render `mail/<template_name>.txt` and `.html` as the two parts of one message."""
    address = validate_email(recipient, check_deliverability=False)
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    # A line break in a host's title must not start a new header.
    subject = " ".join(subject.split())

    mail = EmailMessage(MAIL_POLICY)
    mail["From"] = settings.mail_from
    mail["To"] = Address(username=address.local_part, domain=address.ascii_domain)
    mail["Subject"] = subject
    mail["Date"] = format_datetime(get_current_time())
    mail["Message-ID"] = make_msgid(domain=sender_domain)
    mail["Auto-Submitted"] = "auto-generated"

    context |= {"subject": subject, "privacy_url": settings.build_public_url("/privacy")}
    mail.set_content(render_template(f"mail/{template_name}.txt", **context))
    mail.add_alternative(render_template(f"mail/{template_name}.html", **context), subtype="html")
    return mail


def connect_smtp(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def deliver_mail(settings: Settings, mail: EmailMessage) -> None:
    with connect_smtp(settings) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(mail)


async def send_mail(settings: Settings, mail: EmailMessage) -> None:
    try:
        await asyncio.to_thread(deliver_mail, settings, mail)
    except OSError as error:
        # Only the type is logged, because an SMTP error quotes the recipient.
        logger.error(
            "SMTP delivery through %s failed: %s", settings.smtp_host, type(error).__name__
        )
        raise MailDeliveryError from error
