{% extends "console/document.html" %}
{% import "console/macros.html" as ui %}
{% block body %}
<main class="centered">
  {{ ui.brand() }}
  <section class="card">
    <h1>{{ self.title() }}</h1>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </section>
</main>
{% endblock %}
