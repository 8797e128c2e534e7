{# The frame of a signed-in page. The page sets `section` to its navigation label. #}
{% extends "admin/base.html" %}
{% from "admin/components.html" import render_icon %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/admin/layout.css">
<link rel="stylesheet" href="/static/admin/controls.css">
{% endblock %}
{% block body_class %}back-office{% endblock %}
{% block header %}
<nav class="navigation" aria-label="Back office">
  {% for label, path, icon_name in [
    ("Overview", "/admin/", "chart"),
    ("Questions", "/admin/questions", "list"),
    ("Files", "/admin/files", "file"),
  ] %}
  <a href="{{ path }}"{% if label == section %} aria-current="page"{% endif %}>{{ render_icon(icon_name) }}{{ label }}</a>
  {% endfor %}
</nav>
<form class="account" method="post" action="/admin/sign-out">
  <p class="truncated">{{ editor.email }}</p>
  <button class="button on-brand">Sign out</button>
</form>
<div class="page-heading">
  <div class="stack">
    <h1>{{ self.title() }}</h1>
    <p>{% block subtitle %}{% endblock %}</p>
  </div>
  <div class="row">
    {% block actions %}
    <a class="button" href="/admin/questions/new">{{ render_icon("plus") }}New question</a>
    {% endblock %}
  </div>
</div>
{% endblock %}
