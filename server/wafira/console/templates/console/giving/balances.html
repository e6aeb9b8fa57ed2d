{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Institution balances{% endblock %}
{% block subtitle %}What the bank has collected for each institution and not yet paid out.{% endblock %}
{% block content %}
{{ ui.figures([
  ('Zakat owed', totals.zakat | rupiah),
  ('Infaq and charity owed', totals.infaq | rupiah),
  ('Donations owed', totals.donation | rupiah),
]) }}
{% call(balance) ui.table(
  ['Institution', 'Fund', 'Collected', 'Paid out', 'Owed'],
  balances,
  empty='Nothing has been collected yet.',
  numeric=['Collected', 'Paid out', 'Owed'],
) %}
<td><a href="{{ url_for('.show_balance', institution_id=balance.institution_id, fund=balance.fund) }}">{{ balance.institution.name }}</a></td>
<td>{{ ui.pill(balance.fund) }}</td>
<td class="numeric">{{ balance.collected | rupiah }}</td>
<td class="numeric">{{ balance.paid_out | rupiah }}</td>
<td class="numeric"><strong>{{ balance.owed | rupiah }}</strong></td>
{% endcall %}
{% endblock %}
