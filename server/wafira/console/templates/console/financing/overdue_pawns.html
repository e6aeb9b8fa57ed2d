{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Overdue pawns{% endblock %}
{% block subtitle %}Gold can be sold after 14 days' grace, once the sale notice has been sent.{% endblock %}
{% block content %}
{% call(row) ui.table(['Customer', 'Due date', 'Can be sold from', 'Grams', 'Debt'], rows, empty='No pawn is overdue.', numeric=['Grams', 'Debt']) %}
{% set name, pawn, first_sale_date = row %}
<td><a href="{{ url_for('.show_pawn', pawn_id=pawn.id) }}">{{ name }}</a></td>
<td>{{ pawn.due_date | display }}</td>
<td>{{ first_sale_date | display }}</td>
<td class="numeric">{{ pawn.grams | display }}</td>
<td class="numeric">{{ pawn.debt.total | rupiah }}</td>
{% endcall %}
{{ ui.pager(page) }}
{% endblock %}
