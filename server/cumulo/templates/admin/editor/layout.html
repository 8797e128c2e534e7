{% extends "admin/layout.html" %}
{% from "admin/components.html" import format_count, render_icon %}
{% from "admin/editor/fields.html" import render_control, render_error, render_option, render_segmented_control %}
{% set section = "Questions" %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/admin/editor.css">
<link rel="stylesheet" href="/static/admin/preview.css">
<script type="module" src="/static/admin/editor.js"></script>
{% endblock %}
{% block content %}
{% block notices %}{% endblock %}
{% if form.invalid_fields %}
<div class="banner danger" role="alert" data-unsaved>
  {{ render_icon("alert") }}
  <p>
    <strong>Not saved yet.</strong> Correct {{ format_count(form.invalid_fields | length, "field") }}:
    {% for field in form.invalid_fields %}
    <a href="#{{ field.id }}">{{ form.get_field_label(field.name) }}</a>{{ "." if loop.last else "," }}
    {% endfor %}
  </p>
</div>
{% endif %}
<div class="editor">
  <form id="question-form" method="post" action="/admin/questions/{% block form_target %}{% endblock %}" autocomplete="off" novalidate>
    {% block hidden_fields %}{% endblock %}
    <section class="card">
      <h2>Question</h2>
      {{ render_control(form.topic) }}
      {{ render_control(form.task) }}
      <div class="columns">
        {{ render_segmented_control(form.difficulty) }}
        {{ render_segmented_control(form.tier) }}
      </div>
      {{ render_control(form.stem, rows=6) }}
    </section>
    <section class="card" id="{{ form.correct_keys.id }}">
      <div class="stack">
        <h2>Options</h2>
        <p class="caption">
          The exam has 1 correct option of 4, 2 of 5, or 3 of 6. Learners see them shuffled and
          without letters. To remove one, clear its text and rationale.
        </p>
        {{ render_error(form.correct_keys) }}
      </div>
      {% for option in form.options %}
      {% if option.is_used %}
      {{ render_option(option) }}
      {% else %}
      <details class="unused-option">
        <summary class="button muted">{{ render_icon("plus") }}Add an option</summary>
        {{ render_option(option) }}
      </details>
      {% endif %}
      {% endfor %}
    </section>
    <section class="card">
      <h2>After answering</h2>
      {{ render_control(form.explanation, rows=6) }}
      {{ render_control(form.keywords, rows=4) }}
      {{ render_control(form.reference_title) }}
      {{ render_control(form.reference_url, type="url", placeholder="https://docs.aws.amazon.com/…") }}
    </section>
    <div class="save-bar">
      <p id="save-status" role="status"></p>
      <a class="button on-brand" id="close-link" href="/admin/questions">Close</a>
      <button class="button">{{ render_icon("check") }}Save question</button>
    </div>
  </form>
  <div class="editor-sidebar">
    {% block reports %}{% endblock %}
    <section class="card preview-card" aria-labelledby="preview-heading">
      <div class="card-heading">
        <h2 id="preview-heading">Learner preview</h2>
        <p class="field-error" id="preview-status" role="status"></p>
      </div>
      <div class="preview" id="preview" tabindex="0">{% include "admin/editor/preview.html" %}</div>
    </section>
  </div>
</div>
{% endblock %}
