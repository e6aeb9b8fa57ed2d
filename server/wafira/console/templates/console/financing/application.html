{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ application.product | display }}: {{ customer.full_name }}{% endblock %}
{% block subtitle %}Submitted {{ application.created_at | display }}{% endblock %}
{% block actions %}{{ ui.pill(application.status) }}{% endblock %}
{% block content %}
<div class="review">
  <div class="stack">
    {% call ui.card('Customer') %}
    {{ ui.details([
      ('Name', customer.full_name),
      ('Date of birth', customer.birth_date),
      ('Occupation', (customer.occupation or '') | humanize),
      ('Income band at opening', customer.income_band | display),
    ]) }}
    <a href="{{ url_for('console.customers.show_customer', customer_id=customer.id) }}">Accounts and transactions</a>
    {% endcall %}

    {% if documents %}
    {% call ui.card('Income') %}
    {{ ui.details([('Net monthly income', order.monthly_income | rupiah)] + ([
      ('Other instalments', income_check.existing_monthly_amount | rupiah),
      ('Instalment allowed', income_check.max_monthly_amount | rupiah),
      ('Within the rule', income_check.is_within_limit),
    ] if income_check else [])) }}
    <div class="documents">{% for arguments in documents %}{{ ui.document(*arguments) }}{% endfor %}</div>
    {% endcall %}
    {% endif %}

    {% if terms.grams %}
    {% call ui.card('Collateral') %}
    {{ ui.details(
      [('Gold (grams)', terms.grams), ('Price per gram', terms.price_per_gram | rupiah)]
      + ([('Source', 'Gold instalment plan' if plan else 'Gold holding')] if terms.kind == 'pawn' else [])
      + ([
        ('Instalments paid', plan.paid_count ~ ' of ' ~ plan.tenor_months),
        ('Next due date', plan.next_due_date),
      ] if plan else [])
    ) }}
    {% endcall %}
    {% endif %}

    {% call ui.card('Existing obligations') %}
    {% if obligations %}
    {% call(item) ui.table(['Product', 'A month', 'Owed', 'Days overdue'], obligations, numeric=['A month', 'Owed', 'Days overdue']) %}
    {% if item.kind == 'pawn' %}
    <td><a href="{{ url_for('console.pawns.show_pawn', pawn_id=item.id) }}">Gold pawn</a></td>
    <td class="numeric">—</td>
    <td class="numeric">{{ item.debt.total | rupiah }}</td>
    {% else %}
    <td><a href="{{ url_for('.show_application', subject_id=item.id) }}">{{ item.product | display }}</a></td>
    <td class="numeric">{{ item.monthly_amount | rupiah }}</td>
    <td class="numeric">{{ item.remaining_amount | rupiah }}</td>
    {% endif %}
    <td class="numeric">{{ item.overdue_day_count }}</td>
    {% endcall %}
    {% else %}<p class="muted">None at this bank.</p>{% endif %}
    {% endcall %}
  </div>

  <div class="stack">
    {% call ui.card('Terms') %}
    {% if terms.kind == 'pawn' %}
    {{ ui.details([
      ('Appraised value', terms.appraised_value | rupiah),
      ('Maximum loan', terms.max_loan | rupiah),
      ('Loan', terms.loan | rupiah),
      ('Plan settlement', terms.plan_settlement and terms.plan_settlement | rupiah),
      ('Admin fee', terms.admin_fee | rupiah),
      ('Net cash', terms.net_cash | rupiah),
      ('Storage fee per 15 days', terms.storage_fee | rupiah),
    ]) }}
    {% else %}
    {{ ui.details(
      ([('Purpose', order.purpose | display)] if order.product == 'multipurpose' else [])
      + ([('Vehicle', order.vehicle_type | display), ('Dealer', terms.dealer_name)] if order.product == 'vehicle' else [])
      + [
        ('Contract', terms.contract_type | humanize),
        ('Price', terms.price | rupiah),
        ('Down payment', terms.down_payment | rupiah),
        ('Financed', terms.principal | rupiah),
        ('Margin', terms.margin | rupiah),
        ('Tenor', terms.tenor_months ~ ' months'),
        ('Instalment', terms.monthly_amount | rupiah),
      ]
    ) }}
    {% endif %}
    {% endcall %}

    {% call ui.card('Decision') %}
    {% if is_undecided %}
    <div class="actions">
      {{ ui.post_button(url_for('.approve_financing', subject_id=application.id), 'Approve') }}
      {% if application.status == 'submitted' %}
      {{ ui.post_button(url_for('.start_review', subject_id=application.id), 'Mark as in review', variant='secondary') }}
      {% endif %}
    </div>
    <hr />
    {{ ui.form(form, 'Reject', variant='danger') }}
    {% else %}
    <dl class="details">
      {% for event in application.events %}{{ ui.detail(event.status | display, event.created_at) }}{% endfor %}
      {% if application.reason %}{{ ui.detail('Reason', application.reason) }}{% endif %}
    </dl>
    {% endif %}
    {% endcall %}
  </div>
</div>
{% endblock %}
