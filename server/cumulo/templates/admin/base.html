{% extends "base.html" %}
{% block head %}
<meta name="robots" content="noindex">
<link rel="stylesheet" href="/static/admin/components.css">
{% endblock %}
{% block footer %}
<footer class="site-footer container">Cumulo back office</footer>
{% endblock %}
