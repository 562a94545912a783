from dataclasses import dataclass
from email.header import Header
from email.message import Message
from io import BytesIO
from typing import Protocol
from uuid import UUID

from fastapi import UploadFile
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.connection import Connection
from pydantic import NameEmail

from plantroom.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 30


@dataclass(frozen=True)
class PdfAttachment:
    filename: str
    content: bytes


@dataclass(frozen=True)
class RenderedMail:
    id: UUID
    sender_name: str
    recipient: str
    subject: str
    text: str
    html: str
    attachments: list[PdfAttachment]


class Mailer(Protocol):
    async def send_mail(self, mail: RenderedMail) -> None:
        """Return when `mail` has been accepted, or raise."""


def _encode_header(name: str, text: str) -> str:
    """Encode even ASCII, so that no line break, address or encoded word in `text` is parsed."""
    return Header(" ".join(text.split()), "utf-8", header_name=name).encode(linesep="")


def _create_message_schema(mail: RenderedMail) -> MessageSchema:
    return MessageSchema(
        recipients=[NameEmail(name=mail.recipient, email=mail.recipient)],
        from_name=_encode_header("From", mail.sender_name),
        subject=_encode_header("Subject", mail.subject),
        subtype=MessageType.plain,
        body=mail.text,
        multipart_subtype=MultipartSubtypeEnum.alternative,
        alternative_body=mail.html,
        attachments=[
            {
                "file": UploadFile(BytesIO(attachment.content), filename=attachment.filename),
                "mime_type": "application",
                "mime_subtype": "pdf",
            }
            for attachment in mail.attachments
        ],
        headers={"Auto-Submitted": "auto-generated"},
    )


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._sender_domain = settings.mail_from.rpartition("@")[2]
        self._config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.mail_from,
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )

    async def send_mail(self, mail: RenderedMail) -> None:
        message = await FastMail(self._config).get_message(_create_message_schema(mail))
        assert isinstance(message, Message)
        # fastapi-mail builds multipart/related, in which mail clients may hide an attachment,
        # and gives the multipart containers a transfer encoding that RFC 2045 forbids.
        message.set_type("multipart/mixed")
        for part in message.walk():
            if part.is_multipart():
                del part["Content-Transfer-Encoding"]
        # A mail that is sent again after a lost acknowledgement keeps its ID.
        message.replace_header("Message-ID", f"<{mail.id}@{self._sender_domain}>")
        async with Connection(self._config) as connection:
            await connection.session.send_message(
                message, sender=self._config.MAIL_FROM, recipients=[mail.recipient]
            )
