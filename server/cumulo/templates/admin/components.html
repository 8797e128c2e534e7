{% set report_reasons = {
  "wrong_answer": "Wrong answer",
  "unclear": "Unclear",
  "outdated": "Out of date",
  "typo": "Typo",
  "other": "Something else",
} %}

{% macro render_icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="/static/admin/icons.svg#{{ name }}"></use></svg>
{%- endmacro %}

{% macro format_count(count, noun) -%}
{{ "{:,}".format(count) }} {{ noun }}{{ "s" if count != 1 }}
{%- endmacro %}

{% macro render_date(time) -%}
<time datetime="{{ time.isoformat(timespec='seconds') }}">{{ "{0:%b} {0.day}, {0.year}".format(time) }}</time>
{%- endmacro %}

{# The body of the call holds the actions. #}
{% macro render_state(icon_name, heading, text, heading_tag="h2") %}
<div class="state">
  <div class="state-icon"><span>{{ render_icon(icon_name) }}</span></div>
  <{{ heading_tag }}>{{ heading }}</{{ heading_tag }}>
  <p class="secondary">{{ text }}</p>
  {% if caller is defined %}
  <div class="row">{{ caller() }}</div>
  {% endif %}
</div>
{% endmacro %}
