{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Gold pawn: {{ customer.full_name }}{% endblock %}
{% block actions %}{{ ui.pill(pawn.summary.status) }}{% endblock %}
{% block content %}
{{ ui.figures([
  ('Pledged grams', pawn.summary.grams),
  ('Debt today', pawn.summary.debt.total | rupiah),
  ('Due date', pawn.summary.due_date),
  ('Sale notice sent', notice_sent_at and notice_sent_at | age ~ ' ago'),
]) }}
<div class="review">
  {% call(line) ui.table(['Date', 'Entry', 'Amount'], pawn.statement, numeric=['Amount']) %}
  <td class="nowrap">{{ line.entry_date | display }}</td>
  <td>{{ line.kind | display }}</td>
  <td class="numeric">{{ line.amount | rupiah }}</td>
  {% endcall %}
  {% if sale %}
  {% call ui.card('Sale at the current price') %}
  {{ ui.details([
    ('Price per gram', sale.price_per_gram | rupiah),
    ('Grams to sell', sale.sold_grams),
    ('Proceeds', sale.proceeds | rupiah),
    ('Grams returned', sale.returned_grams),
    ('Surplus returned', sale.surplus | rupiah),
    ('Still owed afterwards', sale.shortfall | rupiah),
  ]) }}
  {% if refusal %}{{ ui.notice(refusal) }}
  {% else %}{{ ui.post_button(url_for('.order_sale', pawn_id=pawn.summary.id), 'Sell the gold', variant='danger') }}{% endif %}
  {% endcall %}
  {% endif %}
</div>
{% endblock %}
