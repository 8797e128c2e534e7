import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from cumulo.integrations.mail import Mail, MailDeliveryError, SmtpMailSender
from cumulo.settings import SmtpSettings
from tests.support.clients import EMAIL
from tests.support.smtp import run_smtp_server


def send_mail(inbox, recipient=EMAIL, **overrides):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=inbox.port,
        mail_from="Cumulo <no-reply@example.com>",
        **overrides,
    )
    mail = Mail(recipient, "Inicia sesión", "Código", "<p>Código</p>")
    asyncio.run(SmtpMailSender(settings).send_mail(mail))


@pytest.fixture
def plain_inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def tls_context(monkeypatch, tmp_path):
    """A server context whose certificate the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def test_the_message_has_text_and_html_parts(plain_inbox):
    send_mail(plain_inbox, smtp_security="none")

    assert plain_inbox.get_last_body("plain").strip() == "Código"
    assert plain_inbox.get_last_body("html").strip() == "<p>Código</p>"


def test_the_message_has_the_headers_that_mail_providers_require(plain_inbox):
    send_mail(plain_inbox, smtp_security="none")

    [message] = plain_inbox.messages
    assert (message["From"], message["To"]) == ("Cumulo <no-reply@example.com>", EMAIL)
    assert message["Subject"] == "Inicia sesión"
    assert message["Message-ID"].endswith("@example.com>")
    assert "Date" in message


def test_the_default_is_to_log_in_over_starttls(tls_context):
    def authenticate(server, session, envelope, mechanism, login):
        return AuthResult(success=(login.login, login.password) == (b"mailer", b"secret"))

    with run_smtp_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate,
    ) as inbox:
        send_mail(inbox, smtp_username="mailer", smtp_password="secret")

    assert inbox.recipients == [EMAIL]


def test_implicit_tls_is_supported(tls_context):
    with run_smtp_server(ssl_context=tls_context) as inbox:
        send_mail(inbox, smtp_security="tls")

    assert inbox.recipients == [EMAIL]


def test_by_default_nothing_is_sent_to_a_server_without_tls(plain_inbox):
    with pytest.raises(MailDeliveryError):
        send_mail(plain_inbox)

    assert plain_inbox.messages == []


def test_an_untrusted_certificate_is_refused(tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with run_smtp_server(tls_context=tls_context) as inbox, pytest.raises(MailDeliveryError):
        send_mail(inbox)


def test_a_refusal_does_not_quote_the_address(plain_inbox):
    with pytest.raises(MailDeliveryError, match=r"^SMTPDataError$"):
        send_mail(plain_inbox, "refused@example.com", smtp_security="none")
