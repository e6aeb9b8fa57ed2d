{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}Gold price{% endblock %}
{% block subtitle %}The buyback price comes from the market-data partner every minute.{% endblock %}
{% block actions %}<a class="button secondary" href="{{ url_for('console.settings.edit_settings', key='gold') }}">Edit the spread</a>{% endblock %}
{% block content %}
{% if price %}
{{ ui.figures([
  ('Customers buy at', price.buy_per_gram | rupiah),
  ('Customers sell at', price.sell_per_gram | rupiah),
  ('Trading', 'Paused' if pause_reason else 'Open'),
]) }}
{% call ui.card('Last price from the partner') %}
<div class="stack">
  {{ ui.details([('Buyback per gram', received.sell_per_gram | rupiah), ('Time', received.at)]) }}
  {% if pause_reason == 'implausible' %}
  {{ ui.notice('This price jumped by more than the limit. Accept it only after checking it against another source.', 'warning') }}
  {{ ui.post_button(url_for('.accept_price'), 'Accept this price', sell_per_gram=received.sell_per_gram) }}
  {% elif pause_reason %}
  {{ ui.notice('The partner has sent no recent price. Trading resumes by itself when it does.', 'warning') }}
  {% endif %}
</div>
{% endcall %}
{% else %}
{{ ui.empty_state('No price has been received yet.') }}
{% endif %}
{% endblock %}
