{% extends "base.html" %}
{% block title %}{{ messages.deletion.done_title }}{% endblock %}
{% block subtitle %}{{ messages.deletion.done_subtitle }}{% endblock %}
{% block content %}
<div class="card">
  <p class="notice success" role="status">{{ messages.deletion.done_status }}</p>
  <p>{{ messages.deletion.done_text }}</p>
  <p class="notice warning">{{ messages.deletion.subscription }}</p>
</div>
{% endblock %}
