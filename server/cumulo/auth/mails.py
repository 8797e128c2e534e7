from cumulo.auth.schemas import EmailStartRequest
from cumulo.enums import CodePurpose
from cumulo.integrations.mail import Mail
from cumulo.settings import Settings
from cumulo.templating import load_messages, render_template


def build_code_mail(
    settings: Settings, start: EmailStartRequest, purpose: CodePurpose, code: str, link_token: str
) -> Mail:
    """The wording is under `mail.<purpose>` in the locale files. Only a sign-in has a link."""
    wording = load_messages(start.locale)["mail"][purpose]
    link_url = f"{settings.public_origin}/auth/link?token={link_token}"
    context = {
        "wording": wording,
        "code": code,
        "link_url": link_url if purpose == CodePurpose.SIGN_IN else None,
        "public_origin": settings.public_origin,
    }
    return Mail(
        recipient=start.email,
        subject=wording["subject"],
        text=render_template("mail/code.txt", start.locale, context),
        html=render_template("mail/code.html", start.locale, context),
    )
