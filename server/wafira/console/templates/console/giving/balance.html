{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ balance.institution.name }}{% endblock %}
{% block subtitle %}{{ balance.fund | display }} fund{% endblock %}
{% block content %}
{{ ui.figures([('Owed', balance.owed | rupiah), ('Collected', balance.collected | rupiah), ('Paid out', balance.paid_out | rupiah)]) }}
<div class="review">
  {% call ui.card('Record a payout') %}
  <p class="muted">Record a transfer that the bank has already made. This form moves no money.</p>
  {{ ui.form(form, 'Record payout') }}
  {% endcall %}
  <div class="stack">
    {% call(payout) ui.table(['Recorded', 'Reference', 'Amount'], page.items, empty='No payouts yet.', numeric=['Amount']) %}
    <td>{{ payout.created_at | display }}</td>
    <td>{{ payout.reference }}</td>
    <td class="numeric">{{ payout.amount | rupiah }}</td>
    {% endcall %}
    {{ ui.pager(page) }}
  </div>
</div>
{% endblock %}
