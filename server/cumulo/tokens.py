import hashlib
import secrets


def generate_token() -> str:
    """Return 256 random bits as unpadded base64url."""
    return secrets.token_urlsafe(32)


def generate_email_code() -> str:
    return f"{secrets.randbelow(1_000_000):06}"


def hash_secret(secret: str) -> bytes:
    return hashlib.sha256(secret.encode()).digest()
