{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ customer.full_name or customer.phone }}{% endblock %}
{% block subtitle %}New account · submitted {{ application.submitted_at | display }}{% endblock %}
{% block content %}
{% if has_birth_date_mismatch %}{{ ui.notice('The date of birth inside the NIK differs from the one entered. Check both against the ID card.') }}{% endif %}
{% if national_id_holder %}
<p class="notice error" role="alert">
  <span>This NIK belongs to an existing customer, <a href="{{ url_for('console.customers.show_customer', customer_id=national_id_holder.id) }}">{{ national_id_holder.full_name }}</a>, so the application cannot be approved. Do not tell the applicant who holds it.</span>
</p>
{% endif %}
{% call ui.review_layout(images) %}
{% call ui.card('Application') %}
{{ ui.details([
  ('Status', customer.kyc_status),
  ('Name', customer.full_name),
  ('NIK', customer.national_id),
  ('Date of birth', customer.birth_date),
  ('Address', customer.address),
  ('Occupation', customer.occupation and customer.occupation | humanize),
  ('Monthly income', customer.income_band | display),
  ('Purpose', customer.account_purpose and customer.account_purpose | humanize),
  ('Phone', customer.phone),
  ('E-mail', customer.email),
  ('Language', 'English' if customer.language == 'en' else 'Indonesian'),
  ('Contract accepted', application.contract_accepted_at),
] + ([('Last rejection', customer.reject_reason)] if customer.reject_reason else [])) }}
{% endcall %}
{% if customer.kyc_status == 'submitted' %}
{% call ui.card('Approve') %}
<p class="muted">Check that the data matches the ID card, that every selfie shows its holder, and that each follows its pose.</p>
{{ ui.post_button(url_for('.approve_application', subject_id=customer.id), 'Approve and open account', submission_number=application.submission_count) }}
{% endcall %}
{% call ui.card('Reject') %}{{ ui.form(form, 'Reject', variant='danger') }}{% endcall %}
{% endif %}
{% endcall %}
{% endblock %}
