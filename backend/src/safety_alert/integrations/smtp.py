from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage
from urllib.parse import unquote, urlsplit
from uuid import UUID

import aiosmtplib
from pydantic import AnyUrl

from safety_alert.config import Settings
from safety_alert.errors import ConfigurationError
from safety_alert.integrations.send_result import SendResult
from safety_alert.schemas.outbox import MailPayload
from safety_alert.validation import LOOPBACK_HOSTS

DEFAULT_PORTS = {"smtp": 587, "smtps": 465, "smtp+insecure": 25}
MIN_PERMANENT_REPLY_CODE = 500


def create_smtp_client(settings: Settings) -> aiosmtplib.SMTP:
    """Return a client that connects, negotiates TLS and logs in when its context is entered."""
    if settings.smtp_url is None:
        raise ConfigurationError("SMTP_URL is not set")
    url = urlsplit(settings.smtp_url)
    return aiosmtplib.SMTP(
        hostname=url.hostname,
        port=url.port or DEFAULT_PORTS[url.scheme],
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=url.scheme == "smtps",
        start_tls=url.scheme == "smtp" and AnyUrl(settings.smtp_url).host not in LOOPBACK_HOSTS,
    )


async def send_mail(
    settings: Settings, message_id: UUID, created_at: datetime, payload: MailPayload
) -> SendResult:
    message = _build_message(settings, message_id, created_at, payload)
    async with create_smtp_client(settings) as client:
        try:
            replies, _ = await client.send_message(message, recipients=payload.recipients)
            refusal_codes = {address: reply.code for address, reply in replies.items()}
        except aiosmtplib.SMTPRecipientsRefused as error:
            refusal_codes = {refusal.recipient: refusal.code for refusal in error.recipients}
    if not refusal_codes:
        return SendResult()
    lowest_code = min(refusal_codes.values())
    return SendResult(
        f"SMTP server refused {len(refusal_codes)} recipient(s) with code {lowest_code}",
        is_permanent=lowest_code >= MIN_PERMANENT_REPLY_CODE,
        retry_fields={"recipients": list(refusal_codes)},
    )


def _build_message(
    settings: Settings, message_id: UUID, created_at: datetime, payload: MailPayload
) -> EmailMessage:
    sender = get_sender(settings)
    message = EmailMessage()
    message["From"] = sender
    # Recipients are named only in the envelope, so they do not see each other.
    message["To"] = "undisclosed-recipients:;"
    message["Subject"] = _escape_header_text(payload.content.subject)
    message["Date"] = created_at
    # Constant across attempts, so that a mailbox can discard a duplicate.
    message["Message-ID"] = f"<{message_id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(payload.content.body, cte="quoted-printable")
    return message


def _escape_header_text(text: str) -> str:
    """Remove line breaks, and split the `=?` of an RFC 2047 word, which can encode one."""
    return " ".join(text.split()).replace("=?", "= ?")


def get_sender(settings: Settings) -> Address:
    if settings.mail_from is not None:
        return Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    return Address("Safety Alert", "safety-alert", str(AnyUrl(settings.public_base_url).host))
