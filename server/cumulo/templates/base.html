<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Cumulo</title>
    <link rel="icon" href="/static/icon.png">
    <link rel="stylesheet" href="/static/tokens.css">
    <link rel="stylesheet" href="/static/base.css">
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header class="site-header">
      <div class="container">
        <div class="wordmark"><img src="/static/logo.svg" alt="" width="36" height="36">Cumulo</div>
        {% block header %}
        <h1>{{ self.title() }}</h1>
        <p>{% block subtitle %}{% endblock %}</p>
        {% endblock %}
      </div>
    </header>
    <main class="container">
      {% block content %}{% endblock %}
    </main>
    {% block footer %}
    <footer class="site-footer container">
      <nav>
        <a href="/terms">{{ messages.footer.terms }}</a>
        <a href="/privacy">{{ messages.footer.privacy }}</a>
        <a href="/account/delete">{{ messages.footer.deletion }}</a>
      </nav>
      <p>{{ messages.footer.disclaimer }}</p>
    </footer>
    {% endblock %}
  </body>
</html>
