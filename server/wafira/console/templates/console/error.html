{% extends "console/centered.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ error.name | capitalize }}{% endblock %}
{% block content %}
<p>{{ error.description }}</p>
<a class="button primary" href="{{ url_for('console.queue.show_queue') }}">Back to the queue</a>
{% endblock %}
