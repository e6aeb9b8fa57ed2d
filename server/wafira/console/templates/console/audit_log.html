{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Audit log{% endblock %}
{% block subtitle %}Every decision, change and document view, newest first. Entries cannot be edited or deleted.{% endblock %}
{% block content %}
<form class="toolbar">
  {% if request.args.customer_id %}<input type="hidden" name="customer_id" value="{{ request.args.customer_id }}" />{% endif %}
  <select name="staff_id" aria-label="Staff member">
    <option value="">All staff</option>
    {% for staff in staff_members %}
    <option value="{{ staff.id }}" {% if staff.id | string == request.args.staff_id %}selected{% endif %}>{{ staff.full_name }}</option>
    {% endfor %}
  </select>
  <button class="button secondary">Filter</button>
  {% if request.args.customer_id %}<a href="{{ request.path }}">Show all customers</a>{% endif %}
</form>
{% call(event) ui.table(['Staff and time', 'Action', 'Customer', 'Details'], page.items, empty='No entries.') %}
<td class="nowrap">{{ event.staff.full_name if event.staff else 'Server command' }}<small>{{ event.created_at | display }}</small></td>
<td class="nowrap"><strong>{{ event.action | humanize }}</strong>{% if event.subject_id %}<small>{{ event.subject_id }}</small>{% endif %}</td>
<td class="nowrap">
  {% if event.customer %}
  <a href="{{ url_for('console.customers.show_customer', customer_id=event.customer_id) }}">{{ event.customer.full_name or event.customer.phone }}</a>
  {% else %}—{% endif %}
</td>
<td>{{ event.details | display }}</td>
{% endcall %}
{{ ui.pager(page) }}
{% endblock %}
