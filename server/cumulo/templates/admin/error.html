{% extends "admin/base.html" %}
{% from "admin/components.html" import render_state %}
{% set icon_name, heading, text, action_label, action_path = {
  "forbidden": (
    "lock", "For editors only",
    "This account doesn't have the editor role. Ask whoever runs Cumulo to grant it.",
    "Use another address", "/admin/sign-in",
  ),
  "signed_out": (
    "lock", "You're signed out",
    "Nothing is saved yet. Sign in, then come back and reload this page to send your changes again.",
    "Sign in using a new tab", "/admin/sign-in",
  ),
  "cross_origin": (
    "lock", "Request blocked",
    "It didn't come from a page of the back office, so nothing was changed.",
    "Go to the overview", "/admin/",
  ),
  "not_found": (
    "search", "Page not found",
    "There's no question or page at this address. Check the link, or search the banks.",
    "Search questions", "/admin/questions",
  ),
  "too_large": (
    "upload", "That upload is too large",
    "One upload can hold up to 20 MB. Nothing was changed. Split the file, and upload each part.",
    "Choose another file", "/admin/files",
  ),
  "invalid_request": (
    "alert", "That didn't work",
    "The address or the form has a value that we can't use. Nothing was changed.",
    "Go to the questions", "/admin/questions",
  ),
  "internal_error": (
    "alert", "Something went wrong",
    "The problem is on our side. Reload this page in a moment to try again.",
    "Go to the overview", "/admin/",
  ),
}[error_name] %}
{% block title %}{{ heading }}{% endblock %}
{% block header %}{% endblock %}
{% block content %}
<div class="card">
  {% call render_state(icon_name, heading, text, heading_tag="h1") %}
  <a class="button" href="{{ action_path }}"{% if error_name == "signed_out" %} target="_blank"{% endif %}>{{ action_label }}</a>
  {% endcall %}
</div>
{% endblock %}
