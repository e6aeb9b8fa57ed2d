{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ customer.full_name }}{% endblock %}
{% block subtitle %}Frozen by link · {{ link.used_at | display }}{% endblock %}
{% block actions %}
<a class="button secondary" href="{{ url_for('console.customers.show_customer', customer_id=customer.id) }}">Customer and accounts</a>
{% endblock %}
{% block content %}
<div class="review">
  {% call ui.card('Disputed change') %}
  {{ ui.details([
    ('PIN reset or contacts changed', link.created_at),
    ('Phone before', link.phone),
    ('Phone now', customer.phone),
    ('E-mail before', link.email),
    ('E-mail now', customer.email),
  ]) }}
  {% endcall %}
  {% call ui.card('Follow up') %}
  <p class="muted">Someone who holds an earlier contact says they did not make this change. Establish who the owner is, then unfreeze on the customer's page. Closing the case does not unfreeze.</p>
  {{ ui.form(form, 'Close case') }}
  {% endcall %}
</div>
{% endblock %}
