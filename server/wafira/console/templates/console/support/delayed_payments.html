{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Delayed payments{% endblock %}
{% block subtitle %}Pending for {{ delay_minutes }} minutes or more, oldest first. A re-check asks the partner now.{% endblock %}
{% block content %}
{% call(payment) ui.table(
  ['Reference', 'Payee', 'Total', 'Checks', 'Pending for', 'Action'],
  page.items,
  empty='No payment is delayed.',
  numeric=['Total', 'Checks', 'Pending for'],
) %}
<td>
  <a href="{{ url_for('console.customers.show_customer', customer_id=payment.customer_id) }}">{{ payment.reference }}</a>
  <small>{{ payment.created_at | display }}</small>
</td>
<td>{{ payment.counterparty }}<small>{{ payment.details.kind | humanize }}</small></td>
<td class="numeric">{{ payment.total | rupiah }}</td>
<td class="numeric">{{ payment.check_count }}</td>
<td class="numeric">{{ payment.created_at | age }}</td>
<td>{{ ui.post_button(url_for('.recheck_delayed_payment', transaction_id=payment.id), 'Re-check', 'secondary') }}</td>
{% endcall %}
{{ ui.pager(page) }}
{% endblock %}
