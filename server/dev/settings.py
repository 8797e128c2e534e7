import re

from pydantic import EmailStr, HttpUrl

from cumulo.settings import AiSettings, DatabaseUrl, Settings

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:[0-9]+)?"
DEFAULT_PORT = 8000


class DevSettings(AiSettings, Settings):
    database_url: DatabaseUrl = "postgresql://localhost/cumulo"
    public_url: HttpUrl = HttpUrl(f"http://localhost:{DEFAULT_PORT}")
    support_email: EmailStr = "support@example.com"

    def is_passkey_origin(self, origin: str) -> bool:
        """Also accept the browser preview, whose port varies."""
        is_loopback = re.fullmatch(LOOPBACK_ORIGIN_PATTERN, origin) is not None
        return is_loopback or super().is_passkey_origin(origin)
