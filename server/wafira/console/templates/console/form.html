{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block subtitle %}{{ description }}{% endblock %}
{% block content %}
<section class="card narrow">{{ ui.form(form, submit_label or 'Save', back_url=back_url) }}</section>
{% endblock %}
