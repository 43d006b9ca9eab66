{% import "parts.html" as parts %}
{% set product_name = (site.name or "Corporate") ~ " Safety Alert" %}
<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
  <meta name="robots" content="noindex, nofollow">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · {{ product_name }}</title>
  <link rel="icon" href="../static/friend/favicon.svg">
  <link rel="stylesheet" href="../static/vendor/leaflet/leaflet.css">
  <link rel="stylesheet" href="../static/friend/theme.css">
  <link rel="stylesheet" href="../static/friend/components.css">
  <link rel="stylesheet" href="../static/friend/layout.css">
  <link rel="stylesheet" href="../static/friend/map.css">
  {% if status %}
  <script defer src="../static/vendor/leaflet/leaflet.js"></script>
  <script type="module" src="../static/friend/main.js"></script>
  {% endif %}
</head>
<body>
  <main>
    {# When the status changes, the script fetches this page again and replaces only #view. #}
    <div id="view" data-status="{{ status.model_dump_json() if status else 'null' }}">
      {% block view %}{% endblock %}
    </div>
    <div id="map" role="region" aria-label="Map" data-tile-url="{{ tile_url or '' }}" data-tile-attribution="{{ tile_attribution }}" hidden></div>
    <p id="announcer" class="visually-hidden" aria-live="assertive"></p>
  </main>
  {% block dialog %}{% endblock %}
</body>
</html>
