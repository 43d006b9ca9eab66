{% macro icon(name) %}
<svg class="icon" aria-hidden="true"><use href="../static/vendor/material-icons/icons.svg#{{ name }}"/></svg>
{% endmacro %}

{# The script shows the time in the viewer's time zone. #}
{% macro clock_time(value) -%}
<time datetime="{{ value.isoformat() }}">{{ value.strftime("%H:%M %Z") }}</time>
{%- endmacro %}

{% macro notice(tone, icon_name, title) %}
<p class="notice tone-{{ tone }}" data-announce>
  {{ icon(icon_name) }}
  <span><strong>{{ title }}</strong> {{ caller() }}</span>
</p>
{% endmacro %}

{% macro offline_notice() %}
<div role="status">
  <p class="notice tone-neutral" id="offline-notice" hidden>
    {{ icon("cloud_off") }}
    <span><strong>This page is offline.</strong> It may be out of date. Check your own connection.</span>
  </p>
</div>
<noscript>
  <p class="notice tone-warning">{{ icon("error") }} Turn on JavaScript to use this page.</p>
</noscript>
{% endmacro %}

{% macro message(tone, icon_name, title) %}
<span class="badge badge-large tone-{{ tone }}">{{ icon(icon_name) }}</span>
<h1 id="heading" tabindex="-1" data-announce>{{ title }}</h1>
<p class="message-text">{{ caller() }}</p>
{% endmacro %}

{% macro call_button(site, variant="text") %}
{% if site.security_phone %}
<a class="button button-{{ variant }}" href="tel:{{ site.security_phone }}">{{ icon("call") }} Call site security</a>
{% endif %}
{% endmacro %}

{% macro panic_notice(status) %}
{% set panic, name = status.panic, status.user_name %}
{% if panic %}
  {% set cause = {
    "press": name ~ " pressed Panic. ",
    "timer": name ~ "’s Safety Timer ran out. ",
    "friend": "",
  }[panic.source] %}
  {% if panic.state == "sent" and panic.is_escalated %}
    {% call notice("danger", "crisis_alert", cause ~ "Security hasn’t answered yet.") %}Call them or the emergency services now.{% endcall %}
  {% elif panic.state == "sent" %}
    {% call notice("danger", "crisis_alert", cause ~ "Security alerted.") %}Waiting for a dispatcher to answer.{% endcall %}
  {% elif panic.state == "acknowledged" %}
    {% call notice("primary", "verified_user", cause ~ "Security has acknowledged.") %}A dispatcher has seen the alert.{% endcall %}
  {% elif panic.resolved_by == "user" %}
    {% call notice("success", "check_circle", "The alert is over.") %}{{ name }} told security they’re safe.{% endcall %}
  {% else %}
    {% call notice("neutral", "verified_user", "The alert is over.") %}Security closed it.{% endcall %}
  {% endif %}
{% endif %}
{% endmacro %}
