{% from "admin/components.html" import render_icon %}

{% macro render_option(name, value, label) %}
<option value="{{ value }}"{{ " selected" if query[name] == value }}>{{ label }}</option>
{% endmacro %}

{% macro render_filter(name) %}
<div class="stack">
  <label for="{{ name }}">{{ name | capitalize }}</label>
  <select class="input" id="{{ name }}" name="{{ name }}">
    {{ render_option(name, "", "All") }}
    {{ caller() }}
  </select>
</div>
{% endmacro %}

<form class="card filters" action="/admin/questions" role="search">
  <div class="search-field">
    {{ render_icon("search") }}
    <input class="input" type="search" name="search" value="{{ query.search }}" maxlength="200"
      aria-label="Search" placeholder="Search ids, topics, stems, options and explanations">
  </div>
  <button class="button strong">Search</button>
  {% call render_filter("certification") %}
  {% for blueprint in blueprints %}
  {{ render_option("certification", blueprint.id, blueprint.name) }}
  {% endfor %}
  {% endcall %}
  {% call render_filter("domain") %}
  {% for blueprint in blueprints if query.certification in ("", blueprint.id) %}
  <optgroup label="{{ blueprint.name }}">
    {% for domain in blueprint.domains %}
    {{ render_option("domain", domain.id, domain.name) }}
    {% endfor %}
  </optgroup>
  {% endfor %}
  {% endcall %}
  {% call render_filter("tier") %}
  {{ render_option("tier", "free", "Free") }}
  {{ render_option("tier", "premium", "Premium") }}
  {% endcall %}
  {% call render_filter("status") %}
  {{ render_option("status", "live", "Live") }}
  {{ render_option("status", "retired", "Retired") }}
  {% endcall %}
  <label class="toggle">
    <input type="checkbox" name="reported" value="true"{{ " checked" if query.reported }}>Reported
  </label>
</form>
