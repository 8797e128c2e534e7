{% extends "base.html" %}
{% set document = messages[document_name] %}
{% block title %}{{ document.title }}{% endblock %}
{% block subtitle %}{{ document.subtitle }}{% endblock %}
{% block body_class %}wide{% endblock %}
{% block content %}
<article class="card">
  {% for section in document.sections %}
  <section class="stack">
    <h2>{{ section.heading }}</h2>
    {% if "points" in section %}
    <ul class="secondary">
      {% for point in section.points %}
      <li>{{ point }}</li>
      {% endfor %}
    </ul>
    {% else %}
    <p class="secondary">{{ section.text }}</p>
    {% endif %}
  </section>
  {% endfor %}
  <p class="notice">{{ messages.contact }} <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
</article>
{% endblock %}
