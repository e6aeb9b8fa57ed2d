<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{{ title }}{% endblock %} · Wafira Console</title>
    <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}" />
    {% for name in ['layout.css', 'components.css'] %}
    <link rel="stylesheet" href="{{ url_for('console.static', filename=name) }}" />
    {% endfor %}
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
