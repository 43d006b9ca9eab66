{% extends "map_layout.html" %}
{% block title %}Shared location{% endblock %}
{% block heading %}{{ status.user_name }} is sharing their location{% endblock %}
{% block first_statistic %}<div><dt>sharing ends</dt><dd>{{ parts.clock_time(status.expires_at) }}</dd></div>{% endblock %}
{% block actions %}{{ parts.call_button(site, "outlined") }}{% endblock %}
