{% extends "base.html" %}
{% block title %}{{ messages.link.title }}{% endblock %}
{% block subtitle %}{{ messages.link.subtitle }}{% endblock %}
{% block head %}<meta name="robots" content="noindex">{% endblock %}
{% block content %}
<div class="card">
  {% if app_url %}
  <section class="stack">
    <h2>{{ messages.link.phone_heading }}</h2>
    <p class="secondary">{{ messages.link.phone_text }}</p>
  </section>
  <a class="button" href="{{ app_url }}">{{ messages.link.open_app }}</a>
  {% else %}
  <p class="notice warning">{{ messages.link.incomplete }}</p>
  {% endif %}
  <section class="stack">
    <h2>{{ messages.link.code_heading }}</h2>
    <p class="secondary">{{ messages.link.code_text }}</p>
  </section>
  <p class="notice">{{ messages.link.expiry }}</p>
</div>
{% endblock %}
