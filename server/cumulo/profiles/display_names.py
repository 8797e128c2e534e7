import secrets
import unicodedata

MIN_LENGTH = 3
MAX_LENGTH = 20

CONTROL_CATEGORIES = {"Cc", "Cs", "Zl", "Zp"}
# These reverse the text around a name. Other format characters stay, because emoji need them.
BIDI_CONTROL_CLASSES = {"LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}
VISIBLE_CATEGORY_PREFIXES = ("L", "N", "P", "S")


def generate_display_name() -> str:
    return f"Learner {1000 + secrets.randbelow(9000)}"


def normalize_display_name(value: str) -> str:
    """Return `value` trimmed and in NFC, or raise ValueError if it is not a valid name."""
    name = unicodedata.normalize("NFC", value).strip()
    if any(is_control_character(character) for character in name):
        raise ValueError("must not contain control characters")
    if not any(is_visible_character(character) for character in name):
        raise ValueError("must not be blank")
    if not MIN_LENGTH <= len(name) <= MAX_LENGTH:
        raise ValueError(f"must have {MIN_LENGTH} to {MAX_LENGTH} characters")
    return name


def is_control_character(character: str) -> bool:
    return (
        unicodedata.category(character) in CONTROL_CATEGORIES
        or unicodedata.bidirectional(character) in BIDI_CONTROL_CLASSES
    )


def is_visible_character(character: str) -> bool:
    return unicodedata.category(character).startswith(VISIBLE_CATEGORY_PREFIXES)
