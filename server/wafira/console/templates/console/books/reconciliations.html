{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Reconciliation{% endblock %}
{% block subtitle %}A daily check of the ledger, of gold holdings, and of returned payments against their partners.{% endblock %}
{% block content %}
{% call(run) ui.table(['Time', 'Result', 'Mismatches'], page.items, empty='No reconciliation has run yet.') %}
<td class="nowrap">{{ run.created_at | display }}</td>
<td>{{ ui.pill('mismatch', tone='error') if run.mismatches else ui.pill('agreed', tone='success') }}</td>
<td>{% for mismatch in run.mismatches %}<div>{{ mismatch }}</div>{% else %}—{% endfor %}</td>
{% endcall %}
{{ ui.pager(page) }}
{% endblock %}
