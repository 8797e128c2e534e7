"""Settings, read from the environment and from `.env` in the working directory."""

from ipaddress import ip_address
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    HttpUrl,
    NameEmail,
    SecretStr,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError
from webauthn.helpers import bytes_to_base64url

from cumulo.errors import describe_field_error


class SettingsError(Exception):
    """The message names each missing or invalid setting, and holds none of their values."""


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return host == "localhost"


def require_postgresql_url(url: str) -> str:
    try:
        is_valid = make_url(url).drivername in ("postgresql", "postgresql+psycopg")
    except (ArgumentError, ValueError):
        is_valid = False
    if not is_valid:
        raise ValueError("must have the form postgresql://user:password@host/database")
    return url


def require_origin(url: HttpUrl) -> HttpUrl:
    if url.path != "/" or url.query or url.fragment or url.username:
        raise ValueError("must be an origin, with no path, query or credentials")
    return url


def require_together_with(related_name: str) -> AfterValidator:
    def validate_value(value: object, info: ValidationInfo) -> object:
        # An invalid related setting is absent from `info.data`, and has an error of its own.
        if related_name in info.data and (info.data[related_name] is None) != (value is None):
            raise ValueError(f"must be set together with {related_name.upper()}")
        return value

    return AfterValidator(validate_value)


def split_at_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


DatabaseUrl = Annotated[str, AfterValidator(require_postgresql_url)]
Fingerprint = Annotated[
    str, StringConstraints(pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$", to_upper=True)
]
Fingerprints = Annotated[tuple[Fingerprint, ...], NoDecode, BeforeValidator(split_at_commas)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl = Field(repr=False)


class Settings(DatabaseSettings):
    """What `create_app` needs from any entry."""

    public_url: Annotated[HttpUrl, AfterValidator(require_origin)]
    support_email: EmailStr
    apple_app_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$")
    android_package_name: str = "app.cumulo"
    android_cert_fingerprints: Fingerprints = ()
    database_pool_size: int = Field(default=10, ge=1)
    ranking_poll_seconds: float = Field(default=3, gt=0)

    @property
    def public_origin(self) -> str:
        return str(self.public_url).removesuffix("/")

    @property
    def passkey_rp_id(self) -> str:
        return str(self.public_url.host)

    def is_passkey_origin(self, origin: str) -> bool:
        """iOS reports the public origin, and Android a hash of the app's signing certificate."""
        android_origins = [
            "android:apk-key-hash:" + bytes_to_base64url(bytes.fromhex(value.replace(":", "")))
            for value in self.android_cert_fingerprints
        ]
        return origin == self.public_origin or origin in android_origins


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Annotated[SecretStr | None, require_together_with("smtp_username")] = None
    mail_from: NameEmail

    @field_validator("smtp_security")
    @classmethod
    def require_tls_unless_loopback(cls, security: str, info: ValidationInfo) -> str:
        if security == "none" and not is_loopback_host(info.data.get("smtp_host", "")):
            raise ValueError("must be starttls or tls unless SMTP_HOST is a loopback address")
        return security


class AiSettings(EnvironmentSettings):
    ai_base_url: HttpUrl | None = None
    ai_api_key: Annotated[SecretStr | None, require_together_with("ai_base_url")] = None
    ai_model: Annotated[str | None, require_together_with("ai_base_url")] = None

    @field_validator("ai_base_url")
    @classmethod
    def require_https_unless_loopback(cls, url: HttpUrl | None) -> HttpUrl | None:
        if url and url.scheme != "https" and not is_loopback_host(str(url.host)):
            raise ValueError("must use https unless its host is a loopback address")
        return url


class ProductionSettings(AiSettings, SmtpSettings, Settings):
    forwarded_allow_ips: str = "127.0.0.1,::1"

    @field_validator("forwarded_allow_ips")
    @classmethod
    def refuse_wildcard(cls, addresses: str) -> str:
        if "*" in addresses:
            raise ValueError("must list the proxy's addresses, since * lets clients forge theirs")
        return addresses

    @field_validator("public_url")
    @classmethod
    def require_https(cls, url: HttpUrl) -> HttpUrl:
        if url.scheme != "https":
            raise ValueError("must use https")
        return url


SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    try:
        return settings_type()
    except ValidationError as error:
        field_errors = map(describe_field_error, error.errors())
        lines = [f"  {name.upper()}: {message}" for name, message in field_errors]
        raise SettingsError("\n".join(["Missing or invalid settings:", *lines])) from None
