{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ customer.full_name }}{% endblock %}
{% block subtitle %}Lost access · submitted {{ recovery.submitted_at | display }}{% endblock %}
{% block actions %}
<a class="button secondary" href="{{ url_for('console.customers.show_customer', customer_id=customer.id) }}">Customer</a>
{% endblock %}
{% block content %}
{% if recovery.status == 'submitted' and not recovery.has_matched_pin %}
{{ ui.notice('The requester has not proved the current PIN, so two staff members must approve.') }}
{% endif %}
{% call ui.review_layout(images) %}
{% call ui.card('Request') %}
{{ ui.details([
  ('Status', recovery.status),
  ('NIK', customer.national_id),
  ('Date of birth', customer.birth_date),
  ('Phone on file', customer.phone),
  ('Requested phone', recovery.phone),
  ('E-mail on file', customer.email),
  ('Requested e-mail', recovery.email),
  ('Knew the PIN', recovery.has_matched_pin),
  ('Knew the account and card', recovery.has_matched_card),
  ('Credentials last changed', customer.credentials_changed_at),
  ('Language', 'English' if recovery.language == 'en' else 'Indonesian'),
  ('Approvals (%d needed)' % required_approval_count, approver_names),
] + ([('Reason', recovery.reject_reason)] if recovery.reject_reason else [])) }}
{% endcall %}
{% call ui.card('Photos on file') %}
<div class="documents">
  {% for image in images_on_file %}{{ ui.document(*image) }}{% else %}<p class="muted">None. Compare the ID card with the data above, and the selfies with the ID card.</p>{% endfor %}
</div>
{% endcall %}
{% if recovery.status == 'submitted' %}
{% call ui.card('Approve') %}
{% if g.staff.id in recovery.approver_ids %}
<p class="muted">You have approved. The request waits for another staff member.</p>
{% else %}
<p class="muted">Approval replaces the contacts, signs out every phone and caps payments for 24 hours.</p>
{{ ui.post_button(url_for('.approve_recovery', subject_id=recovery.id), 'Approve') }}
{% endif %}
{% endcall %}
{% call ui.card('Reject') %}{{ ui.form(form, 'Reject', variant='danger') }}{% endcall %}
{% endif %}
{% endcall %}
{% endblock %}
