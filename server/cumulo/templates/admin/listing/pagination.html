{% from "admin/components.html" import render_icon %}
<nav class="pagination" aria-label="Pages">
  <p class="caption">Showing {{ page.offset + 1 }} to {{ page.offset + page.items | length }}</p>
  {% if page.number > 1 %}
  <a href="?{{ query.encode_page(page.number - 1) }}" aria-label="Previous page">{{ render_icon("previous") }}</a>
  {% endif %}
  {% for number in range(1, page.page_count + 1) if number in (1, page.page_count) or (number - page.number) | abs <= 2 %}
  {% if not loop.first and number > loop.previtem + 1 %}<span class="secondary" aria-hidden="true">…</span>{% endif %}
  <a href="?{{ query.encode_page(number) }}" aria-label="Page {{ number }}"{% if number == page.number %} aria-current="page"{% endif %}>{{ number }}</a>
  {% endfor %}
  {% if page.number < page.page_count %}
  <a href="?{{ query.encode_page(page.number + 1) }}" aria-label="Next page">{{ render_icon("next") }}</a>
  {% endif %}
</nav>
