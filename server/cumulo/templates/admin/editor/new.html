{% extends "admin/editor/layout.html" %}
{% block title %}New question{% endblock %}
{% block subtitle %}It gets an id and goes live when you save it.{% endblock %}
{% block actions %}{% endblock %}
{% block form_target %}new{% endblock %}
