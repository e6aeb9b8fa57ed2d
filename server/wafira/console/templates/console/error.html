{% extends "console/centered.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ error.name | capitalize }}{% endblock %}
{% block content %}
<p>{{ 'This page or record does not exist.' if error.code == 404 else error.description }}</p>
<a class="button primary" href="{{ url_for('console.queue.show_queue') }}">Back to the queue</a>
{% endblock %}
