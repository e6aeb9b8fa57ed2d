{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block subtitle %}Waiting for a decision, oldest first.{% endblock %}
{% block content %}
{{ ui.search_form('Search by name, NIK or phone number') }}
{% if is_search_too_short %}{{ ui.notice('Type at least 3 characters to search.') }}{% endif %}
{% call(review) ui.table(
  ['Customer', 'Type', 'Summary', 'Submitted', 'Waiting'],
  page.items,
  empty='No open review matches this search.' if request.args.search else 'Nothing is waiting. New applications appear here.',
  numeric=['Waiting'],
) %}
{% set customer, kind = customers[review.customer_id], review_kinds.get(review.kind) %}
<td>
  <a href="{{ url_for(kind.endpoint, subject_id=review.subject_id) if kind else url_for('console.customers.show_customer', customer_id=customer.id) }}">{{ customer.full_name or customer.phone }}</a>
  <small>{{ customer.phone }}</small>
</td>
<td>{{ ui.pill(kind.label if kind else review.kind | humanize, 'accent') }}</td>
<td>{{ review.summary }}</td>
<td class="nowrap">{{ review.created_at | display }}</td>
<td class="numeric">{{ review.created_at | age }}</td>
{% endcall %}
{{ ui.pager(page) }}
{% endblock %}
