from typing import Annotated

from fastapi import Depends, Header

from cumulo.enums import Locale

LOCALE_BY_LANGUAGE = {locale.partition("-")[0]: locale for locale in Locale}


async def get_page_locale(accept_language: Annotated[str, Header()] = "") -> Locale:
    """Return the first supported language. Browsers list theirs in order of preference."""
    for language_range in accept_language.lower().split(","):
        language = language_range.partition(";")[0].partition("-")[0].strip()
        if language in LOCALE_BY_LANGUAGE:
            return LOCALE_BY_LANGUAGE[language]
    return Locale.ENGLISH


PageLocale = Annotated[Locale, Depends(get_page_locale)]
