{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Rates, fees and limits{% endblock %}
{% block subtitle %}A change applies to new quotes. Signed contracts keep their terms.{% endblock %}
{% block content %}
<nav class="tabs" aria-label="Products">
  {% for key, item in settings_classes.items() %}
  <a href="{{ url_for('.edit_settings', key=key) }}" {% if key == settings.key %}aria-current="page"{% endif %}>{{ item.title }}</a>
  {% endfor %}
</nav>
<section class="card narrow">
  <h2>{{ settings.title }}</h2>
  {{ ui.form(form, action=url_for('.edit_settings', key=settings.key)) }}
</section>
{% endblock %}
