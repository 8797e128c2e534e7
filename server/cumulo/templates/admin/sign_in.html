{% extends "admin/base.html" %}
{% from "pages/field.html" import render_field with context %}
{% block title %}{{ "Check your inbox" if fields.request_token else "Back office" }}{% endblock %}
{% block subtitle %}
{% if fields.request_token %}
We sent a code to <strong>{{ fields.email }}</strong>.
{% else %}
Sign in to keep the question banks current.
{% endif %}
{% endblock %}
{% block content %}
<form class="card" method="post" action="/admin/sign-in{{ '/verify' if fields.request_token }}">
  <input type="hidden" name="next_path" value="{{ fields.next_path }}">
  {% if fields.request_token %}
  <input type="hidden" name="email" value="{{ fields.email }}">
  <input type="hidden" name="request_token" value="{{ fields.request_token }}">
  {{ render_field("code", "Six-digit code", error_code,
    class="input code", inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  <div class="stack">
    <button class="button">Sign in</button>
    <a class="button muted" href="/admin/sign-in?{{ {'next_path': fields.next_path} | urlencode }}">Start again</a>
  </div>
  {% else %}
  {{ render_field("email", "Your e-mail address", error_code,
    class="input", type="email", autocomplete="email", value=fields.email, autofocus="") }}
  <button class="button">E-mail me a code</button>
  <p class="notice">The back office is for content editors. To study, open the Cumulo app.</p>
  {% endif %}
</form>
{% endblock %}
