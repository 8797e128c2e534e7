from cumulo.auth.schemas import EmailStartRequest
from cumulo.enums import CodePurpose
from cumulo.integrations.mail import Mail
from cumulo.settings import Settings
from cumulo.templating import load_messages, render_template


def build_code_mail(
    settings: Settings, start: EmailStartRequest, purpose: CodePurpose, code: str, link_token: str
) -> Mail:
    """The messages are under `mail.<purpose>` in the locale files. Only a sign-in has a link."""
    mail_messages = load_messages(start.locale)["mail"][purpose]
    link_url = f"{settings.public_origin}/auth/link?token={link_token}"
    context = {
        "mail_messages": mail_messages,
        "code": code,
        "link_url": link_url if purpose == CodePurpose.SIGN_IN else None,
        "public_origin": settings.public_origin,
    }
    return Mail(
        recipient=start.email,
        subject=mail_messages["subject"],
        text=render_template("mail/code.txt", start.locale, context),
        html=render_template("mail/code.html", start.locale, context),
    )
