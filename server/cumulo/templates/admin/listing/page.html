{% extends "admin/layout.html" %}
{% from "admin/components.html" import format_count, render_date, render_icon, render_state %}
{% set section = "Questions" %}
{% block title %}Questions{% endblock %}
{% block subtitle %}Find a question to edit, retire or restore.{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/admin/listing.css">
<script type="module" src="/static/admin/listing.js"></script>
{% endblock %}
{% block content %}
{% include "admin/listing/filters.html" %}
<section class="card flush" id="results" aria-label="Results">
  {% if page.items %}
  <div class="card-heading">
    <h2>{{ format_count(page.total_count, "question") }}</h2>
    <div class="row">
      {% if query.encode_filters() %}
      <a class="button muted" href="/admin/questions">{{ render_icon("close") }}Clear filters</a>
      {% endif %}
      <a class="button muted" href="/admin/files/download?{{ query.encode_filters() }}">{{ render_icon("download") }}Download</a>
    </div>
  </div>
  <table>
    <thead>
      <tr>
        <th class="main-column">Question</th>
        <th class="wide-only">Domain</th>
        <th>Difficulty</th>
        <th>Tier</th>
        <th>Status</th>
        <th class="wide-only">Updated</th>
      </tr>
    </thead>
    <tbody>
      {% for item in page.items %}
      {% set question = item.question %}
      <tr class="linked-row">
        <td class="main-column">
          <p class="question-title">
            <a class="truncated" href="/admin/questions/{{ question.id }}">{{ question.topic }}</a>
            {% if item.open_report_count %}
            <span class="chip warning">{{ render_icon("flag") }}{{ format_count(item.open_report_count, "report") }}</span>
            {% endif %}
          </p>
          <p class="caption truncated"><strong>{{ question.id }}</strong> · {{ question.stem | truncate(160) }}</p>
        </td>
        <td class="wide-only">
          {{ item.domain_name }}
          <p class="caption">{{ question.certification_id | upper }} · Task {{ question.task_id }}</p>
        </td>
        <td>{{ question.difficulty | capitalize }}</td>
        <td><span class="chip{{ ' accent' if question.is_free }}">{{ "Free" if question.is_free else "Premium" }}</span></td>
        <td><span class="chip {{ 'danger' if question.retired else 'success' }}">{{ "Retired" if question.retired else "Live" }}</span></td>
        <td class="wide-only">
          {{ render_date(question.updated_at) }}
          <p class="caption">Version {{ question.version }}</p>
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% if page.page_count > 1 %}
  {% include "admin/listing/pagination.html" %}
  {% endif %}
  {% elif query.encode_filters() %}
  {% call render_state("search", "No questions match", "Try fewer words, or remove a filter.") %}
  <a class="button muted" href="/admin/questions">Clear filters</a>
  {% endcall %}
  {% else %}
  {% call render_state("list", "No questions yet", "Write the first one, or upload a question file.") %}
  <a class="button muted" href="/admin/files">Upload a file</a>
  {% endcall %}
  {% endif %}
</section>
{% endblock %}
