{% extends "base.html" %}
{% block view %}
<div class="message-layout">
  <p class="brand"><span class="badge tone-primary">{{ parts.icon("shield") }}</span> {{ product_name }}</p>
  <div class="message">
    {% block message %}{% endblock %}
    {% if status %}{{ parts.offline_notice() }}{% endif %}
  </div>
  <div class="actions footer">{% block actions %}{% endblock %}</div>
</div>
{% endblock %}
