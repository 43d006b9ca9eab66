{% extends "map_layout.html" %}
{% block title %}Friend Walk{% endblock %}
{% block heading %}{{ status.user_name }} is walking to {{ status.destination.label }}{% endblock %}
{% block notices %}{{ parts.panic_notice(status) }}{% endblock %}
{% block first_statistic %}<div><dt>left</dt><dd id="distance-left">–</dd></div>{% endblock %}
{% block actions %}
  {% if status.state == "alerted" %}
    {{ parts.call_button(site, "danger") }}
  {% else %}
    <button id="alert-button" class="button button-danger" type="button">{{ parts.icon("crisis_alert") }} Alert security</button>
    {{ parts.call_button(site) }}
  {% endif %}
{% endblock %}
{% block dialog %}{% include "alert_dialog.html" %}{% endblock %}
