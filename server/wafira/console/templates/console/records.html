{% extends "console/layout.html" %}
{% import "console/macros.html" as ui %}
{% block title %}{{ pages.title }}{% endblock %}
{% block subtitle %}{{ pages.description }}{% endblock %}
{% block actions %}{% if pages.is_creatable %}<a class="button primary" href="{{ url_for('.create_' ~ pages.name) }}">New {{ pages.noun }}</a>{% endif %}{% endblock %}
{% block content %}
{% if pages.search_column is not none %}{{ ui.search_form('Search ' ~ pages.title | lower) }}{% endif %}
{% call(record) ui.table(
  pages.columns | map(attribute='label') | list,
  records,
  empty='Nothing matches this search.' if request.args.search else 'None yet. Choose "New ' ~ pages.noun ~ '" to add one.',
  numeric=pages.columns | selectattr('is_numeric') | map(attribute='label') | list,
) %}
{% for column in pages.columns %}
<td {% if column.is_numeric %}class="numeric"{% endif %}>
  {% if loop.first %}
  <a href="{{ url_for('.edit_' ~ pages.name, record_id=pages.get_record_id(record)) }}">{{ column.get_value(record) | display }}</a>
  {% else %}{{ ui.value(column.get_value(record)) }}{% endif %}
</td>
{% endfor %}
{% endcall %}
{{ ui.page_links([
  ('Previous page', page_number > 1 and build_page_url(page=page_number - 1)),
  ('Next page', has_next_page and build_page_url(page=page_number + 1)),
]) }}
{% endblock %}
