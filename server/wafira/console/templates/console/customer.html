{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ customer.full_name or customer.phone }}{% endblock %}
{% block subtitle %}Registered {{ customer.created_at | display }}{% endblock %}
{% block actions %}
{% if g.staff.has_role('administrator') %}
<a class="button secondary" href="{{ url_for('console.audit_log.show_audit_log', customer_id=customer.id) }}">Staff activity</a>
{% endif %}
{% endblock %}
{% block content %}
<div class="review">
  {% call ui.card('Personal data') %}
  {{ ui.details([
    ('Status', customer.kyc_status),
    ('NIK', customer.national_id),
    ('Date of birth', customer.birth_date),
    ('Phone', customer.phone),
    ('E-mail', customer.email),
    ('Address', customer.address),
    ('Occupation', customer.occupation and customer.occupation | humanize),
    ('Monthly income', customer.income_band | display),
    ('App activated', customer.pin_hash is not none),
    ('Credentials last changed', customer.credentials_changed_at),
  ]) }}
  {% endcall %}
  <div class="stack">
    {% for account in accounts %}
    {% call ui.card(account.type | display ~ ' ' ~ account.number) %}
    {{ ui.details([('Status', account.status), ('Balance', account.balance | rupiah), ('Opened', account.opened_at)]) }}
    {% if account.status != 'closed' %}
    {% set is_frozen = account.status == 'frozen' %}
    <form class="toolbar" method="post" action="{{ url_for('.unfreeze_account' if is_frozen else '.freeze_account', account_id=account.id) }}">
      {{ ui.csrf_input() }}
      <input name="reason" required maxlength="300" placeholder="Reason, for the audit log" aria-label="Reason" />
      <button class="button {{ 'primary' if is_frozen else 'danger' }}">{{ 'Unfreeze' if is_frozen else 'Freeze' }}</button>
    </form>
    {% endif %}
    {% endcall %}
    {% else %}{{ ui.empty_state('No account has been opened.') }}{% endfor %}
  </div>
</div>
<h2>Recent transactions</h2>
{% call(transaction) ui.table(['Time', 'Counterparty', 'Type', 'Status', 'Amount'], transactions, empty='No transactions.', numeric=['Amount']) %}
<td class="nowrap">{{ transaction.created_at | display }}</td>
<td>{{ transaction.counterparty }}<small>{{ transaction.reference }}</small></td>
<td>{{ transaction.type | display }}</td>
<td>{{ ui.pill(transaction.status) }}</td>
<td class="numeric">{{ '+' if transaction.direction == 'credit' else '−' }}{{ transaction.total | rupiah }}</td>
{% endcall %}
{% endblock %}
