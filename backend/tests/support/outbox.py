from uuid import uuid4

import pytest

from safety_alert.models.deliveries import WebhookEventType

ON_CALL_EMAIL = "on-call@example.com"


class Outbox:
    """Reads what the server queued for delivery, oldest first."""

    def __init__(self, database):
        self.database = database

    def list_webhooks(self, event_type):
        """Return the `data` of each queued webhook of `event_type`."""
        return [
            body["data"] for body in self._list_payloads("webhook") if body["type"] == event_type
        ]

    def list_mails(self):
        """Return `{recipient, subject, body}` for each recipient. A broadcast has none yet."""
        return [
            {"recipient": recipient, **payload["content"]}
            for payload in self._list_payloads("mail")
            for recipient in payload.get("recipients", [])
        ]

    def list_pushes(self):
        """Return `{userId, title, body, data, sound}`. `userId` is None for a broadcast."""
        return [
            {"userId": payload["userId"], **payload["content"]}
            for payload in self._list_payloads("push")
        ]

    def _list_payloads(self, channel):
        query = "SELECT payload FROM deliveries WHERE channel = %s ORDER BY xmin::text::bigint"
        return [row["payload"] for row in self.database.execute(query, [channel])]


@pytest.fixture
def outbox(database, closed_port):
    """Subscribes one webhook to every event type and sets one on-call address."""
    database.execute("UPDATE site SET on_call_emails = %s", [[ON_CALL_EMAIL]])
    database.execute(
        "INSERT INTO webhooks (id, url, event_types, secret, created_at)"
        " VALUES (%s, %s, %s, 'whsec_c2VjcmV0', now())",
        [uuid4(), f"http://127.0.0.1:{closed_port}", [member.value for member in WebhookEventType]],
    )
    return Outbox(database)
