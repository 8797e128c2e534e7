{# Error messages are written to follow a field's name, so they start in lowercase. #}
{% macro render_error(field) %}
{% for message in field.errors[:1] %}
<p class="field-error" id="{{ field.id }}-note">{{ message[0] | upper }}{{ message[1:].rstrip(".") }}.</p>
{% endfor %}
{% endmacro %}

{# Keyword arguments become attributes of the control. #}
{% macro render_control(field) %}
<div class="stack">
  {{ field.label }}
  {{ field(
    class="input",
    aria_invalid="true" if field.errors else false,
    aria_describedby=field.id ~ "-note" if field.errors or field.description else false,
    **kwargs
  ) }}
  {{ render_error(field) }}
  {% if field.description and not field.errors %}
  <p class="caption" id="{{ field.id }}-note">{{ field.description }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro render_segmented_control(field) %}
<div class="stack" id="{{ field.id }}" role="radiogroup" aria-labelledby="{{ field.id }}-label">
  {{ field.label(id=field.id ~ "-label") }}
  <div class="segments">
    {% for choice in field %}
    <label>{{ choice }}{{ choice.label.text }}</label>
    {% endfor %}
  </div>
  {{ render_error(field) }}
</div>
{% endmacro %}

{% macro render_option(option) %}
<div class="option" role="group" aria-labelledby="option-{{ option.key }}">
  <div class="card-heading">
    <h3 id="option-{{ option.key }}">Option {{ option.key }}</h3>
    <label class="toggle">
      <input type="checkbox" name="correct_keys" value="{{ option.key }}"{{ " checked" if option.is_correct }}>Correct
    </label>
  </div>
  {{ render_control(option.text, rows=2) }}
  {{ render_control(option.rationale, rows=2) }}
</div>
{% endmacro %}
