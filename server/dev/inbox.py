import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from threading import Thread

from aiosmtpd.smtp import SMTP, Envelope, Session

SMTP_HOST = "127.0.0.1"


@dataclass(frozen=True)
class ReceivedMail:
    to: str
    message: EmailMessage

    @property
    def subject(self) -> str:
        return str(self.message["Subject"])

    @property
    def text(self) -> str:
        return self._get_part("plain")

    @property
    def html(self) -> str:
        return self._get_part("html")

    def _get_part(self, subtype: str) -> str:
        part = self.message.get_body(preferencelist=[subtype])
        return part.get_content().replace("\r\n", "\n") if part else ""


class Inbox:
    """An SMTP server on `port`, by default a free one, that keeps what it receives in memory."""

    def __init__(self) -> None:
        self.mails: list[ReceivedMail] = []
        self.port = 0

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.mails.extend(ReceivedMail(recipient, message) for recipient in envelope.rcpt_tos)
        return "250 OK"

    @contextmanager
    def run(self) -> Iterator[None]:
        loop = asyncio.new_event_loop()
        server = loop.run_until_complete(
            loop.create_server(
                lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True, loop=loop),
                SMTP_HOST,
                port=self.port,
            )
        )
        self.port = server.sockets[0].getsockname()[1]
        thread = Thread(target=loop.run_forever, daemon=True)
        thread.start()
        try:
            yield
        finally:
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            server.close()
            loop.close()
