{% extends "base.html" %}
{% from "pages/field.html" import render_field with context %}
{% block title %}{{ messages.deletion.code_title }}{% endblock %}
{% block subtitle %}{{ messages.deletion.code_sent }} <strong>{{ email }}</strong>.{% endblock %}
{% block content %}
<form class="card" method="post" action="/account/delete/confirm">
  <input type="hidden" name="email" value="{{ email }}">
  <input type="hidden" name="request_token" value="{{ request_token }}">
  {{ render_field("code", messages.deletion.code_label, error_code,
    class="input code", inputmode="numeric", autocomplete="one-time-code", autofocus="") }}
  <p class="notice warning">{{ messages.deletion.scope }}</p>
  <div class="stack">
    <button class="button danger">{{ messages.deletion.confirm }}</button>
    <a class="button muted" href="/account/delete">{{ messages.deletion.cancel }}</a>
  </div>
</form>
{% endblock %}
