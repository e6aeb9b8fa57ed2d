{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Customer look-up{% endblock %}
{% block subtitle %}Opening a customer is recorded in the audit log.{% endblock %}
{% block content %}
{{ ui.search_form('Name, phone number, NIK or account number') }}
{% if customers is none %}
{{ ui.empty_state('Search by at least 3 letters of a name, or by a whole number.') }}
{% else %}
{% if has_more_matches %}{{ ui.notice('More customers match. Type more of the name, or use a number.') }}{% endif %}
{% call(customer) ui.table(['Name', 'Phone', 'Date of birth', 'Status'], customers | sort(attribute='full_name'), empty='No customer matches this search.') %}
<td><a href="{{ url_for('.show_customer', customer_id=customer.id) }}">{{ customer.full_name or customer.phone }}</a></td>
<td>{{ customer.phone }}</td>
<td>{{ customer.birth_date | display }}</td>
<td>{{ ui.pill(customer.kyc_status) }}</td>
{% endcall %}
{% endif %}
{% endblock %}
