{% extends "base.html" %}
{% from "pages/field.html" import render_field with context %}
{% block title %}{{ messages.deletion.title }}{% endblock %}
{% block subtitle %}{{ messages.deletion.subtitle }}{% endblock %}
{% block content %}
<form class="card" method="post" action="/account/delete">
  <p>{{ messages.deletion.scope }}</p>
  <p class="notice warning">{{ messages.deletion.subscription }}</p>
  {{ render_field("email", messages.deletion.email_label, error_code,
    class="input", type="email", autocomplete="email", value=email) }}
  <button class="button">{{ messages.deletion.send_code }}</button>
</form>
{% endblock %}
