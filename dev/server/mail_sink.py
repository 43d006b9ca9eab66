import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from safety_alert.schemas.base import ApiModel


class Mail(ApiModel):
    recipients: list[str]
    subject: str
    body: str


class MailSink:
    """An aiosmtpd handler that keeps each message in memory and delivers none."""

    def __init__(self) -> None:
        self.mails: list[Mail] = []

    # aiosmtpd finds the method by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        self.mails.append(
            Mail(
                recipients=envelope.rcpt_tos,
                subject=str(message["Subject"]),
                body=message.get_content(),
            )
        )
        return "250 OK"


@contextmanager
def serve_mail_sink(smtp_url: str) -> Iterator[MailSink]:
    address = urlsplit(smtp_url)
    assert address.port is not None, "SMTP_URL must name a port"
    sink = MailSink()
    controller = Controller(sink, address.hostname, address.port, server_hostname="localhost")
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
