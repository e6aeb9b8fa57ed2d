{% extends "console/centered.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Sign in{% endblock %}
{% block content %}
<p class="muted">For bank staff. A code will be sent to your e-mail.</p>
{{ ui.form(form, 'Continue') }}
{% endblock %}
