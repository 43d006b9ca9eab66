{% extends "base.html" %}
{% block view %}
<div class="map-layout">
  <header class="summary">
    <div class="summary-title">
      <span class="badge tone-primary">{{ parts.icon("shield") }}</span>
      <div>
        <h1 id="heading" tabindex="-1" data-announce>{% block heading %}{% endblock %}</h1>
        <p class="detail">{{ product_name }}</p>
      </div>
    </div>
    {% block notices %}{% endblock %}
    {% if status.signal_lost %}
      {% call parts.notice("warning", "signal_cellular_off", "Signal lost.") %}
        {% if status.position %}Last seen <span id="contact-age"></span>.{% else %}No position has come through.{% endif %}
      {% endcall %}
    {% elif not status.position %}
      {% call parts.notice("neutral", "location_searching", "No position yet.") %}It will appear here.{% endcall %}
    {% endif %}
    {{ parts.offline_notice() }}
  </header>
  <div id="map-viewport">
    <button id="recenter-button" class="map-button" type="button" aria-label="Centre the map on {{ status.user_name }}" hidden>{{ parts.icon("my_location") }}</button>
    <button id="zoom-in-button" class="map-button" type="button" aria-label="Zoom in">{{ parts.icon("add") }}</button>
    <button id="zoom-out-button" class="map-button" type="button" aria-label="Zoom out">{{ parts.icon("remove") }}</button>
  </div>
  <section class="sheet" aria-label="Position">
    <dl class="statistics">
      {% block first_statistic %}{% endblock %}
      <div><dt>last update</dt><dd id="update-time">–</dd></div>
      <div><dt>battery</dt><dd id="battery-level">–</dd></div>
    </dl>
    {% if status.position %}
    <p class="detail" id="position-quality"></p>
    <div class="off-plan" id="off-plan" hidden>
      <p><strong id="site-offset" data-site-name="{{ site.name or 'the site' }}"></strong> <span class="detail" id="coordinates"></span></p>
      <a id="maps-link">{{ parts.icon("map") }} Open in maps</a>
    </div>
    {% endif %}
  </section>
  <div class="actions footer">{% block actions %}{% endblock %}</div>
</div>
{% endblock %}
