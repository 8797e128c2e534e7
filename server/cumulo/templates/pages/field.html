{# A labelled input with its error. Keyword arguments become attributes of the input. #}
{% macro render_field(name, label, error_code) %}
<div class="stack">
  <label for="{{ name }}">{{ label }}</label>
  <input id="{{ name }}" name="{{ name }}" required{{ kwargs | xmlattr }}
    {%- if error_code %} aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
  {% if error_code %}
  <p class="field-error" id="{{ name }}-error" role="alert">{{ messages.errors[error_code] }}</p>
  {% endif %}
</div>
{% endmacro %}
