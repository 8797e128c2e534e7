import asyncio
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from cumulo.settings import SmtpSettings

# Under the app's 15 s timeout, so that the user sees the server's error.
DEADLINE_SECONDS = 12


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailDeliveryError(Exception):
    """The message is safe to log: it holds no address."""


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailDeliveryError."""


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
        try:
            async with asyncio.timeout(DEADLINE_SECONDS):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            # SMTP replies quote the recipient, so only the error's type is passed on.
            raise MailDeliveryError(type(error).__name__) from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = Address(self._settings.mail_from.name, addr_spec=self._settings.mail_from.email)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
