{% extends "console/centered.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Check your e-mail{% endblock %}
{% block content %}
<p class="muted">Enter the 6-digit code. It is valid for 5 minutes.</p>
{{ ui.form(form, 'Sign in') }}
<div class="actions">
  {{ ui.post_button(url_for('.resend_code'), 'Send a new code', variant='link') }}
  <a href="{{ url_for('.enter_password') }}">Use another account</a>
</div>
{% endblock %}
