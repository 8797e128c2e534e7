"""Rewords Pydantic's messages for editors, who read them in the form and after an upload."""

from pydantic_core import ErrorDetails

from cumulo.errors import describe_field_error

MESSAGE_BY_ERROR_TYPE = {
    "missing": "is missing",
    "extra_forbidden": "is not a known field; check its spelling and indentation",
    "string_type": "must be text; put it in quotes",
    "string_too_short": "must not be empty",
    "string_too_long": "must have at most {max_length} characters",
    "too_short": "must have at least {min_length}, but has {actual_length}",
    "too_long": "must have at most {max_length}, but has {actual_length}",
    "list_type": 'must be a list, in [square brackets] or on lines that start with "- "',
    "model_type": 'must be a group of "name: value" lines',
    "bool_parsing": "must be true or false",
    "enum": "must be {expected}",
}


def describe_content_error(error: ErrorDetails) -> tuple[str, str]:
    """Return the field path and the message of `error`."""
    field, message = describe_field_error(error)
    if field == "correct_keys" and error["type"] == "too_short":
        return field, "at least one option must be correct"
    if template := MESSAGE_BY_ERROR_TYPE.get(error["type"]):
        return field, template.format_map(error.get("ctx", {}))
    return field, message
