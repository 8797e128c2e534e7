{% from "admin/components.html" import format_count, render_icon %}
{% set shown_faults = faults[:5000] %}
<section class="card flush faults" aria-labelledby="faults-heading">
  <div class="outcome" role="alert">
    <span class="icon-tile danger">{{ render_icon("alert") }}</span>
    <div>
      <h2 id="faults-heading">Nothing was changed</h2>
      <p class="secondary">
        Correct {{ format_count(faults | length, "problem") }}, then <a href="#files">upload again</a>.
        {% if shown_faults != faults %}Here are the first {{ "{:,}".format(shown_faults | length) }}.{% endif %}
      </p>
    </div>
  </div>
  <table>
    <thead>
      <tr><th>Question</th><th>Field</th><th>Problem</th></tr>
    </thead>
    <tbody>
      {% for fault in shown_faults %}
      <tr>
        <td>
          <strong>{{ fault.question or "Whole file" }}</strong>
          <p class="caption">{{ fault.file_name }}</p>
        </td>
        <td>
          {# A path holds indexes from 0, and people count from 1. #}
          {% for part in fault.field.split(".") if part %}
          {% if part.isdecimal() and not loop.first %}no. {{ part | int + 1 }}{% else %}<code>{{ part }}</code>{% endif +%}
          {% endfor %}
        </td>
        <td>{{ fault.message }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
