{% extends "admin/layout.html" %}
{% from "admin/components.html" import format_count, render_date, render_icon, render_state, report_reasons %}
{% set section = "Overview" %}
{% block title %}Overview{% endblock %}
{% block subtitle %}How each bank covers its exam, and what learners have reported.{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/admin/overview.css">
{% endblock %}
{% block content %}
<div class="columns">
  {% for bank in banks %}
  <section class="card" aria-labelledby="{{ bank.blueprint.id }}">
    <div class="card-heading">
      <div>
        <p class="caption">{{ bank.blueprint.code }}</p>
        <h2 id="{{ bank.blueprint.id }}">
          <a class="plain-link" href="/admin/questions?certification={{ bank.blueprint.id }}">{{ bank.blueprint.name }}</a>
        </h2>
      </div>
      <p class="bank-size caption">
        <strong>{{ "{:,}".format(bank.question_count) }}</strong> live · {{ bank.free_count }} free
      </p>
    </div>
    {% for domain in bank.domains %}
    <div class="coverage{{ ' below-weight' if domain.is_below_weight }}">
      <p class="row">
        <a class="plain-link" href="/admin/questions?domain={{ domain.blueprint.id }}&amp;status=live">{{ domain.blueprint.name }}</a>
        {% if domain.is_below_weight %}<span class="chip warning">Needs more</span>{% endif %}
      </p>
      <strong>{{ domain.share_pct }}%</strong>
      {# The bar's full width stands for 50%, which no domain's weight reaches. #}
      <svg aria-hidden="true">
        <rect class="track" y="4" width="100%" height="8" rx="4"></rect>
        <rect class="share" y="4" width="{{ [2 * domain.share_pct, 100] | min }}%" height="8" rx="4"></rect>
        <rect class="weight" x="{{ 2 * domain.blueprint.weight_pct }}%" width="3" height="16" rx="1.5"></rect>
      </svg>
      <p class="caption">{{ format_count(domain.question_count, "question") }}</p>
      <p class="caption">Exam weight {{ domain.blueprint.weight_pct }}%</p>
    </div>
    {% endfor %}
  </section>
  {% endfor %}
</div>
<section class="card flush" aria-labelledby="reports-heading">
  <div class="card-heading">
    <h2 id="reports-heading">Open reports</h2>
    {% if latest_reports %}
    <a class="button muted" href="/admin/questions?reported=true">See all {{ open_report_count }}{{ render_icon("next") }}</a>
    {% endif %}
  </div>
  {% if latest_reports %}
  <table>
    <thead>
      <tr><th>Question</th><th>Reason</th><th class="main-column">Comment</th><th class="wide-only">Reported</th></tr>
    </thead>
    <tbody>
      {% for report, topic in latest_reports %}
      <tr class="linked-row">
        <td>
          <a href="/admin/questions/{{ report.question_id }}">{{ topic }}</a>
          <p class="caption">{{ report.question_id }}</p>
        </td>
        <td><span class="chip warning">{{ report_reasons[report.reason] }}</span></td>
        <td class="main-column"><p class="truncated secondary">{{ report.comment or "No comment" }}</p></td>
        <td class="wide-only secondary">{{ render_date(report.created_at) }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  {{ render_state("check", "No open reports", "When a learner reports a problem with a question, it appears here.", "h3") }}
  {% endif %}
</section>
{% endblock %}
