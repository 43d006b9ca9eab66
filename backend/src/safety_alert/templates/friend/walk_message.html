{% extends "message_layout.html" %}
{% block title %}Friend Walk{% endblock %}
{% block message %}
  {% set name = status.user_name %}
  {% if status.state == "invited" %}
    {% call parts.message("primary", "directions_walk", name ~ " asks you to watch their walk") %}
      You don’t need an app or an account. Please answer by {{ parts.clock_time(status.expires_at) }}.
    {% endcall %}
    <ul class="steps">
      <li><span class="badge tone-primary">{{ parts.icon("visibility") }}</span> Follow them live on a map</li>
      <li><span class="badge tone-danger">{{ parts.icon("crisis_alert") }}</span> Tell security if you’re worried</li>
      <li><span class="badge tone-success">{{ parts.icon("flag") }}</span> Sharing stops when they get there</li>
    </ul>
    <div role="alert">
      <p class="notice tone-danger" id="answer-error" hidden>
        {{ parts.icon("error") }}
        <span><strong>Your answer wasn’t sent.</strong> Please try again.</span>
      </p>
    </div>
  {% elif status.state == "accepted" %}
    {% call parts.message("primary", "hourglass_top", "Waiting for " ~ name ~ " to set off") %}
      Thanks for accepting. Keep this page open: the map appears when the walk starts.
    {% endcall %}
  {% elif status.state == "declined" %}
    {% call parts.message("neutral", "block", "You declined this walk") %}
      {{ name }} will see your answer in the app and can ask someone else.
    {% endcall %}
  {% elif status.state == "expired" %}
    {% call parts.message("warning", "schedule", "This invitation has expired") %}
      The walk didn’t start in time. Get in touch with {{ name }} to check they’re all right.
    {% endcall %}
  {% elif status.state == "arrived" %}
    {% call parts.message("success", "check", name ~ " has arrived") %}
      The walk finished at {{ parts.clock_time(status.ended_at) }}, and their location is no longer shared. Thanks for watching.
    {% endcall %}
  {% elif status.has_started %}
    {% call parts.message("warning", "location_off", "The walk ended without arrival") %}
      {{ name }}’s location stopped being shared at {{ parts.clock_time(status.ended_at) }}. Get in touch to check they’re all right.
    {% endcall %}
  {% else %}
    {% call parts.message("neutral", "block", name ~ " cancelled this walk") %}
      The walk ended before it started, so there’s nothing to watch.
    {% endcall %}
  {% endif %}
  {{ parts.panic_notice(status) }}
{% endblock %}
{% block actions %}
  {% if status.state == "invited" %}
    <button id="accept-button" class="button button-primary" type="button">{{ parts.icon("check_circle") }} Accept</button>
    <button id="decline-button" class="button button-text" type="button">Decline</button>
  {% else %}
    {{ parts.call_button(site) }}
  {% endif %}
{% endblock %}
{% block dialog %}{% if not status.ended_at %}{% include "alert_dialog.html" %}{% endif %}{% endblock %}
