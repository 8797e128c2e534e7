{% from "admin/components.html" import render_icon %}

{% macro render_diff(segments) %}
<p class="diff">
  {%- for kind, text in segments -%}
  {% if kind == "deleted" %}<del>{{ text }}</del>{% elif kind == "inserted" %}<ins>{{ text }}</ins>{% else %}{{ text }}{% endif %}
  {{- " " }}
  {%- endfor -%}
</p>
{% endmacro %}

<section class="card flush conflict" aria-labelledby="conflict-heading" data-unsaved>
  <div class="outcome" role="alert">
    <span class="icon-tile warning">{{ render_icon("alert") }}</span>
    <div>
      <h2 id="conflict-heading">Someone else changed this question</h2>
      <p class="secondary">
        Your edit isn't saved yet. The form below now combines it with theirs. Check these fields,
        then save again.
      </p>
    </div>
  </div>
  <table>
    <thead>
      <tr><th>Field</th><th>Their change</th><th>Your change</th></tr>
    </thead>
    <tbody>
      {% for change in conflict.changes %}
      <tr>
        <td><a href="#{{ change.field_name }}">{{ form.get_field_label(change.field_name) }}</a></td>
        <td>{{ render_diff(change.stored_diff) }}</td>
        <td>
          {% if change.submitted_diff is none %}
          <span class="chip">None, so theirs is kept</span>
          {% else %}
          {{ render_diff(change.submitted_diff) }}
          <span class="chip warning">Replaces theirs if you save as is</span>
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
