{% from "admin/components.html" import render_icon %}
{# `data-fields` names the form fields that an element shows. #}
{% set correct_count = form.used_options | selectattr("is_correct") | list | length %}
<div class="row" data-fields="topic task difficulty tier stem">
  {% if preview.domain_name %}<span class="chip">{{ preview.domain_name }}</span>{% endif %}
  <span class="chip">{{ form.difficulty.data | capitalize }}</span>
  {% if correct_count > 1 %}<span class="chip accent">Choose {{ correct_count }}</span>{% endif %}
</div>
<div class="stack preview-stem">
  {% for paragraph in preview.stem_paragraphs %}
  <p>{{ paragraph }}</p>
  {% else %}
  <p class="secondary">Your question appears here as you type.</p>
  {% endfor %}
</div>
{% for option in form.used_options %}
<div class="preview-option{{ ' correct' if option.is_correct }}" data-fields="{{ option.text.name }} {{ option.rationale.name }}">
  {% if option.is_correct %}
  <div class="verdict">{{ render_icon("check") }}Correct answer</div>
  {% endif %}
  <strong>{{ option.text.data }}</strong>
  <p class="secondary">{{ option.rationale.data }}</p>
</div>
{% endfor %}
<div class="preview-explanation stack" data-fields="explanation keywords reference_title reference_url">
  <h3 class="row">{{ render_icon("book") }}Explanation</h3>
  <p>
    {%- for text, is_keyword in preview.explanation_segments -%}
    {% if is_keyword %}<mark>{{ text }}</mark>{% else %}{{ text }}{% endif %}
    {%- endfor -%}
  </p>
  {% if form.reference_title.data and (form.reference_url.data or "").startswith("https://") %}
  <a href="{{ form.reference_url.data }}" target="_blank" rel="noreferrer">{{ form.reference_title.data }}{{ render_icon("external") }}</a>
  {% endif %}
</div>
