{% extends "console/document.html" %}
{% import "console/macros.html" as ui %}
{% block body %}
{% set groups, current_url = build_menu() %}
<div class="shell">
  <aside class="sidebar">
    {{ ui.brand() }}
    <nav aria-label="Main">
      {% for group, items in groups.items() if items %}
      <p class="menu-group">{{ group.value }}</p>
      {% for item in items %}
      <a href="{{ item.url }}" {% if item.url == current_url %}aria-current="page"{% endif %}>
        {{ item.label }}
        {% if item.count %}<span class="count">{{ item.count if item.count < MAX_COUNT else (MAX_COUNT - 1) ~ '+' }}</span>{% endif %}
      </a>
      {% endfor %}
      {% endfor %}
    </nav>
    <div class="staff">
      <strong>{{ g.staff.full_name }}</strong>
      <span class="muted">{{ g.staff.role | display }}</span>
      <div class="actions">
        <a href="{{ url_for('console.own_account.change_password') }}">Change password</a>
        {{ ui.post_button(url_for('console.own_account.sign_out'), 'Sign out', variant='link') }}
      </div>
    </div>
  </aside>
  <main>
    <header class="page-header">
      <div>
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      <div class="actions">{% block actions %}{% endblock %}</div>
    </header>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
