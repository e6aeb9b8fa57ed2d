{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Trial balance{% endblock %}
{% block subtitle %}Every ledger account now. Debits and credits must be equal.{% endblock %}
{% block content %}
{{ ui.figures([('Debits', debit_total | rupiah), ('Credits', credit_total | rupiah), ('Difference', (credit_total - debit_total) | rupiah)]) }}
{% call(row) ui.table(['Account', 'Debit', 'Credit'], balances, empty='The ledger has no entries.', numeric=['Debit', 'Credit']) %}
<td>{{ row[0] }}</td>
<td class="numeric">{{ (-row[1]) | rupiah if row[1] < 0 else '—' }}</td>
<td class="numeric">{{ row[1] | rupiah if row[1] > 0 else '—' }}</td>
{% endcall %}
{% endblock %}
