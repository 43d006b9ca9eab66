{% extends "message_layout.html" %}
{% block title %}Link expired{% endblock %}
{% block message %}
  {% call parts.message("neutral", "link_off", "Link expired") %}
    This link no longer shows a location. Ask the person who sent it for a new one.
  {% endcall %}
{% endblock %}
{% block actions %}{{ parts.call_button(site) }}{% endblock %}
