{% extends "admin/editor/layout.html" %}
{% from "admin/components.html" import render_date, render_icon %}
{% set notices = {
  "added": "Question added. Learners can now draw it.",
  "saved": "Saved as version %d." % question.version,
  "unchanged": "There was nothing new to save.",
  "restored": "Question restored. Learners can draw it again.",
} %}
{% block title %}{{ question.topic }}{% endblock %}
{% block subtitle %}
<strong>{{ question.id }}</strong> · {{ blueprint.name }} · Version {{ question.version }},
{{ render_date(question.updated_at) }}
{% endblock %}
{% block actions %}
{% set action = "restore" if question.retired else "retire" %}
<form method="post" action="/admin/questions/{{ question.id }}/{{ action }}">
  <button class="button on-brand">{{ render_icon(action) }}{{ action | capitalize }}</button>
</form>
{% endblock %}
{% block notices %}
{% if conflict %}
{% include "admin/editor/conflict.html" %}
{% elif notice in notices %}
<p class="banner success" role="status">{{ render_icon("check") }}<strong>{{ notices[notice] }}</strong></p>
{% endif %}
{% if question.retired %}
<div class="banner warning" role="status">
  {{ render_icon("retire") }}
  <p><strong>This question is retired.</strong> Phones stop drawing it at their next sync. Past attempts still show it.</p>
</div>
{% endif %}
{% endblock %}
{% block form_target %}{{ question.id }}{% endblock %}
{% block hidden_fields %}
<input type="hidden" name="original_values" value="{{ original_values | tojson | forceescape }}">
{% endblock %}
{% block reports %}
{% if reports %}
{% include "admin/editor/reports.html" %}
{% endif %}
{% endblock %}
