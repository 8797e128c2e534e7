"""Rewords Pydantic's and PyYAML's messages for editors, who are not programmers."""

import yaml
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
    "string_pattern_mismatch": "must be one letter",
}
MESSAGE_BY_FIELD_AND_ERROR_TYPE = {
    ("correct_keys", "too_short"): "at least one option must be correct",
    ("id", "string_pattern_mismatch"): "must be up to 64 letters, digits, dots and hyphens",
}
MESSAGE_BY_YAML_PROBLEM = {
    "mapping values are not allowed in this context": (
        'unexpected colon; put text that contains ": " in quotes, or check the indentation and '
        "that an ordinary space follows the colon in the line above"
    ),
    "found character that cannot start any token": (
        "unexpected character; remove ``` lines and tabs, and put text that starts with a symbol "
        "in quotes"
    ),
    "did not find expected key": "check the indentation and the quotes",
}


def describe_yaml_error(error: yaml.MarkedYAMLError) -> str:
    line_number = error.problem_mark.line + 1 if error.problem_mark else 1
    message = MESSAGE_BY_YAML_PROBLEM.get(str(error.problem), error.problem)
    return f"invalid YAML at line {line_number}: {message}"


def describe_content_error(error: ErrorDetails) -> tuple[str, str]:
    """Return the field path and the message of `error`."""
    field, message = describe_field_error(error)
    if field_message := MESSAGE_BY_FIELD_AND_ERROR_TYPE.get((field, error["type"])):
        return field, field_message
    if template := MESSAGE_BY_ERROR_TYPE.get(error["type"]):
        return field, template.format_map(error.get("ctx", {}))
    return field, message
