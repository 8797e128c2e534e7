{% from "admin/components.html" import render_date, render_icon, report_reasons %}
{% set open_reports = reports | rejectattr("resolved_at") | list %}
{% set resolved_reports = reports | selectattr("resolved_at") | list %}

{% macro render_report(report) %}
<article class="report">
  <div class="card-heading">
    <div id="report-{{ report.id }}">
      <h3>{{ report_reasons[report.reason] }}</h3>
      <p class="caption">{{ render_date(report.created_at) }} · Version {{ report.question_version }}</p>
    </div>
    {% if not report.resolved_at %}
    <form method="post" action="/admin/reports/{{ report.id }}/resolve">
      <button class="button muted" aria-describedby="report-{{ report.id }}">{{ render_icon("check") }}Resolve</button>
    </form>
    {% endif %}
  </div>
  {% if report.comment %}
  <p class="notice">{{ report.comment }}</p>
  {% endif %}
</article>
{% endmacro %}

<section class="card" id="reports" aria-labelledby="reports-heading" tabindex="-1">
  <div class="card-heading">
    <h2 id="reports-heading">Reports</h2>
    {% if open_reports %}
    <span class="chip warning">{{ render_icon("flag") }}{{ open_reports | length }} open</span>
    {% else %}
    <span class="chip success">{{ render_icon("check") }}All resolved</span>
    {% endif %}
  </div>
  {% for report in open_reports %}
  {{ render_report(report) }}
  {% endfor %}
  {% if resolved_reports %}
  <details class="resolved-reports">
    <summary class="caption">{{ resolved_reports | length }} resolved</summary>
    {% for report in resolved_reports %}
    {{ render_report(report) }}
    {% endfor %}
  </details>
  {% endif %}
</section>
