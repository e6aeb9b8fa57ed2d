{% macro brand() %}
<a class="brand" href="{{ url_for('console.queue.show_queue') }}">
  <img src="{{ url_for('console.static', filename='logo.svg') }}" alt="" width="34" height="34" />
  Wafira <span>Console</span>
</a>
{% endmacro %}

{% macro notice(text, tone='warning') %}
<p class="notice {{ tone }}" role="{{ 'alert' if tone == 'error' else 'status' }}">{{ text }}</p>
{% endmacro %}

{% macro flashed_messages() %}
{% for tone, text in get_flashed_messages(with_categories=true) %}{{ notice(text, tone) }}{% endfor %}
{% endmacro %}

{# tone: success, warning, error or neutral; by default it follows the status. #}
{% macro pill(status, tone=none) -%}
<span class="pill {{ tone or status | tone }}">{{ status | display }}</span>
{%- endmacro %}

{% macro value(item) -%}
{% if item is link %}<a href="{{ item.url }}">{{ item.label }}</a>
{%- elif item is enum %}{{ pill(item) }}
{%- else %}{{ item | display }}{% endif %}
{%- endmacro %}

{% macro card(title=none) %}
<section class="card">
  {% if title %}<h2>{{ title }}</h2>{% endif %}
  {{ caller() }}
</section>
{% endmacro %}

{% macro detail(label, item) %}<div><dt>{{ label }}</dt><dd>{{ value(item) }}</dd></div>{% endmacro %}

{# items: (label, value) pairs. #}
{% macro details(items) %}
<dl class="details">
  {% for label, item in items %}{{ detail(label, item) }}{% endfor %}
</dl>
{% endmacro %}

{% macro figures(items) %}
<dl class="figures">
  {% for label, item in items %}<div class="card"><dt>{{ label }}</dt><dd>{{ value(item) }}</dd></div>{% endfor %}
</dl>
{% endmacro %}

{% macro empty_state(text) %}<p class="card empty">{{ text }}</p>{% endmacro %}

{# The caller receives each row and writes its cells. `numeric` lists right-aligned headers. #}
{% macro table(headers, rows, empty='Nothing here yet.', numeric=[]) %}
{% if rows %}
<div class="table">
  <table>
    <thead>
      <tr>{% for header in headers %}<th scope="col" {% if header in numeric %}class="numeric"{% endif %}>{{ header }}</th>{% endfor %}</tr>
    </thead>
    <tbody>{% for row in rows %}<tr>{{ caller(row) }}</tr>{% endfor %}</tbody>
  </table>
</div>
{% else %}{{ empty_state(empty) }}{% endif %}
{% endmacro %}

{% macro page_links(links) %}
<nav class="pager" aria-label="Pages">
  {% for label, url in links if url %}<a class="button secondary" href="{{ url }}">{{ label }}</a>{% endfor %}
</nav>
{% endmacro %}

{% macro pager(page) %}
{{ page_links([
  ('First page', request.args.cursor and build_page_url(cursor=none)),
  ('Next page', page.next_cursor and build_page_url(cursor=page.next_cursor)),
]) }}
{% endmacro %}

{% macro search_form(placeholder) %}
<form class="toolbar" role="search" action="{{ request.path }}">
  <input type="search" name="search" value="{{ request.args.search }}" maxlength="100" placeholder="{{ placeholder }}" aria-label="{{ placeholder }}" />
  <button class="button secondary">Search</button>
</form>
{% endmacro %}

{% macro csrf_input() %}<input type="hidden" name="csrf_token" value="{{ csrf_token() }}" />{% endmacro %}

{% macro field(item) %}
{% if item.form is defined %}
<div class="field-row">{% for child in item %}{{ field(child) }}{% endfor %}</div>
{% elif item.flags.hidden %}{{ item() }}
{% else %}
<div class="field">
  {% set attributes = {'aria-invalid': 'true', 'aria-describedby': item.id ~ '-error'} if item.errors else {} %}
  {% if item.type == 'BooleanField' %}
  <label class="checkbox">{{ item(**attributes) }} {{ item.label.text }}</label>
  {% else %}{{ item.label }} {{ item(**attributes) }}{% endif %}
  {% if item.errors %}<p class="field-error" id="{{ item.id }}-error">{{ item.errors[0] }}</p>
  {% elif item.description %}<p class="muted">{{ item.description }}</p>{% endif %}
</div>
{% endif %}
{% endmacro %}

{# variant: primary, secondary or danger. #}
{% macro form(model, submit_label='Save', action=none, variant='primary', back_url=none) %}
<form class="form" method="post" {% if action %}action="{{ action }}"{% endif %}>
  {{ csrf_input() }}
  {% for error in model.form_errors %}{{ notice(error, 'error') }}{% endfor %}
  {% for item in model if item.type != 'BooleanField' %}{{ field(item) }}{% endfor %}
  {% for item in model if item.type == 'BooleanField' %}{{ field(item) }}{% endfor %}
  <div class="actions">
    <button class="button {{ variant }}">{{ submit_label }}</button>
    {% if back_url %}<a class="button secondary" href="{{ back_url }}">Cancel</a>{% endif %}
  </div>
</form>
{% endmacro %}

{# A one-button form. Other keyword arguments become hidden inputs. #}
{% macro post_button(action, label, variant='primary') %}
<form method="post" action="{{ action }}">
  {{ csrf_input() }}
  {% for name, item in kwargs.items() %}<input type="hidden" name="{{ name }}" value="{{ item }}" />{% endfor %}
  <button class="button {{ variant }}">{{ label }}</button>
</form>
{% endmacro %}

{% macro document(label, url, is_image=true) %}
<figure class="document">
  <a href="{{ url }}" target="_blank" rel="noopener">
    {% if is_image %}<img src="{{ url }}" alt="{{ label }}" />{% else %}<span class="file">Open {{ label }}</span>{% endif %}
  </a>
  <figcaption>{{ label }}</figcaption>
</figure>
{% endmacro %}

{# documents: the arguments of `document`, a tuple for each. The caller writes the data beside them. #}
{% macro review_layout(documents) %}
<div class="review">
  <section class="card">
    <h2>Documents</h2>
    <div class="documents">
      {% for arguments in documents %}{{ document(*arguments) }}{% else %}<p class="muted">No documents.</p>{% endfor %}
    </div>
  </section>
  <div class="stack">{{ caller() }}</div>
</div>
{% endmacro %}
