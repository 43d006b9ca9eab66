groups:
  - name: safety-alert
    rules:
      - alert: ServerProcessDown
        expr: up{job="safety-alert"} == 0
        for: 1m
      - alert: DatabaseUnreachable
        expr: safety_alert_database_up == 0 or safety_alert_listener_up == 0
        for: 30s
      - alert: PanicNotAcknowledged
        expr: max(safety_alert_panics_oldest_age_seconds{state="sent"}) > 60
      - alert: NoDispatcherConnected
        expr: max(safety_alert_dispatch_online) == 0
        for: 2m
      - alert: DeliveriesDelayed
        expr: max by (channel) (safety_alert_deliveries_oldest_age_seconds{state="pending"}) > 120
      - alert: DeliveriesFailed
        expr: max by (channel) (delta(safety_alert_deliveries{state="failed"}[1h])) > 0
      - alert: ServerErrors
        expr: sum(rate(safety_alert_http_responses_total{status=~"5.."}[5m])) > 0.05
