"""Jinja2 rendering for the web pages and the e-mails."""

from collections.abc import Mapping
from functools import cache
from importlib.resources import files
from typing import Any, cast

import yaml
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from cumulo.enums import Locale

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    # A page's URL can hold a token.
    "Referrer-Policy": "strict-origin",
    "X-Content-Type-Options": "nosniff",
}

environment = Environment(
    loader=PackageLoader("cumulo"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@cache
def load_messages(locale: Locale) -> dict[str, Any]:
    path = files("cumulo") / "locales" / f"{locale}.yaml"
    return cast(dict[str, Any], yaml.safe_load(path.read_bytes()))


def render_template(name: str, locale: Locale, context: Mapping[str, object]) -> str:
    template = environment.get_template(name)
    return template.render(context, locale=locale, messages=load_messages(locale))


def render_page(
    name: str, locale: Locale, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    return HTMLResponse(render_template(name, locale, context), status_code, PAGE_HEADERS)
