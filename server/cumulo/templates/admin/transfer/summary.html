{% from "admin/components.html" import render_icon %}
<section class="card flush" aria-labelledby="summary-heading">
  <div class="outcome" role="status">
    <span class="icon-tile success">{{ render_icon("check") }}</span>
    <div>
      {% if result.added_ids or result.changed_ids %}
      <h2 id="summary-heading">Upload complete</h2>
      <p class="secondary">Learners get these changes the next time their app syncs.</p>
      {% else %}
      <h2 id="summary-heading">Nothing to change</h2>
      <p class="secondary">The banks already match this upload.</p>
      {% endif %}
    </div>
  </div>
  <dl class="summary">
    {% for label, question_ids in [("Added", result.added_ids), ("Changed", result.changed_ids)] %}
    <div>
      <dt>{{ label }}</dt>
      <dd class="count">{{ question_ids | length }}</dd>
      <dd class="row">
        {% for question_id in question_ids %}
        <a class="chip" href="/admin/questions/{{ question_id }}">{{ question_id }}</a>
        {% endfor %}
      </dd>
    </div>
    {% endfor %}
    <div>
      <dt>Unchanged</dt>
      <dd class="count">{{ result.unchanged_ids | length }}</dd>
    </div>
  </dl>
</section>
