{% import "parts.html" as parts %}
<dialog id="alert-dialog" aria-labelledby="alert-title" aria-describedby="alert-description">
  <div class="message">
    <span class="badge badge-large tone-danger">{{ parts.icon("crisis_alert") }}</span>
    <h2 id="alert-title">Send an alert to security?</h2>
    <p id="alert-description" class="message-text">Site security will be told that {{ status.user_name }} needs help, where they were last seen and how to reach you.</p>
    <div role="alert">
      <p class="notice tone-danger" id="alert-error" hidden>
        {{ parts.icon("error") }}
        <span><strong>The alert didn’t go through.</strong> Try again, or call security or the emergency services.</span>
      </p>
    </div>
  </div>
  <div class="actions footer">
    <button id="confirm-alert-button" class="button button-danger" type="button">Yes, send alert</button>
    <div id="alert-fallback" hidden>{{ parts.call_button(site, "outlined") }}</div>
    <button id="cancel-alert-button" class="button button-text" type="button" autofocus>Cancel</button>
  </div>
</dialog>
