{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Problem report{% endblock %}
{% block subtitle %}From <a href="{{ url_for('console.customers.show_customer', customer_id=customer.id) }}">{{ customer.full_name }}</a>, {{ case.created_at | display }}{% endblock %}
{% block content %}
<div class="review">
  <div class="stack">
    {% call ui.card('Report') %}
    {{ ui.details([('Problem', case.reason | display), ('Message', case.message), ("Customer's language", customer.language.name | humanize)]) }}
    {% endcall %}
    {% call ui.card('Answer') %}
    {% if case.reply %}{{ ui.details([('Reply', case.reply), ('Sent', case.replied_at)]) }}
    {% else %}{{ ui.form(form, 'Send reply') }}{% endif %}
    {% endcall %}
    {% for earlier_case in earlier_cases %}
    {% call ui.card('Earlier report, ' ~ (earlier_case.created_at | display)) %}
    {{ ui.details([('Problem', earlier_case.reason | display), ('Message', earlier_case.message), ('Reply', earlier_case.reply)]) }}
    {% endcall %}
    {% endfor %}
  </div>
  {% call ui.card('Transaction') %}
  {{ ui.details([
    ('Status', transaction.status),
    ('Type', transaction.details.kind | humanize),
    ('Direction', transaction.direction | display),
    ('Counterparty', transaction.counterparty),
    ('Amount', transaction.amount | rupiah),
    ('Fee', transaction.fee | rupiah),
    ('Time', transaction.created_at),
    ('Reference', transaction.reference),
    ("Partner's reference", transaction.partner_reference),
  ]) }}
  {% endcall %}
</div>
{% endblock %}
