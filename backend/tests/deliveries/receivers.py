"""Local servers that stand in for a webhook receiver, gorush and a mail server."""

import asyncio
import email
import email.policy
import json
from contextlib import asynccontextmanager

from aiohttp import web
from aiosmtpd.smtp import SMTP
from standardwebhooks import Webhook


@asynccontextmanager
async def serve_http(receiver):
    """Serve `receiver.handle_request` on a free loopback port, and set `receiver.url`."""
    runner = web.ServerRunner(web.Server(receiver.handle_request), shutdown_timeout=0.01)
    await runner.setup()
    await web.TCPSite(runner, "127.0.0.1", 0).start()
    receiver.url = f"http://127.0.0.1:{runner.addresses[0][1]}"
    try:
        yield receiver
    finally:
        await runner.cleanup()


class WebhookReceiver:
    """`events` holds the body of each request whose signature is valid."""

    def __init__(self):
        self.requests = []
        self.events = []
        self.status_code = 204
        self.is_hanging = False

    async def register_webhook(self, administrator, *event_types):
        body = {"url": self.url, "eventTypes": event_types}
        response = await administrator.post("/console/webhooks", json=body)
        self.webhook = response.raise_for_status().json()

    async def handle_request(self, request):
        self.requests.append(request)
        body = await request.read()
        self.events.append(Webhook(self.webhook["secret"]).verify(body, dict(request.headers)))
        if self.is_hanging:
            await asyncio.Future()
        return web.Response(status=self.status_code, headers={"Location": "/moved"})


class PushGateway:
    """Has the limits and failure replies of gorush 1.23 in sync mode."""

    def __init__(self):
        # The notifications that reached each token.
        self.delivered = {}
        self.token_errors = {}
        self.fcm_error = None
        self.enabled_platforms = {1, 2}
        self.is_hiding_tokens = False

    async def handle_request(self, request):
        if request.path == "/api/config":
            hide_token = json.dumps(self.is_hiding_tokens)
            return web.Response(text=f"core:\n  sync: true\nlog:\n  hide_token: {hide_token}\n")
        assert (request.method, request.path) == ("POST", "/api/push")
        notifications = (await request.json())["notifications"]
        if not 1 <= len(notifications) <= 100 or not all(item["tokens"] for item in notifications):
            return web.json_response({"code": 400, "message": "invalid notifications"}, status=400)
        enabled = [item for item in notifications if item["platform"] in self.enabled_platforms]
        logs = [log for item in enabled for log in self._send_notification(item)]
        token_count = sum(len(item["tokens"]) for item in enabled)
        return web.json_response({"success": "ok", "counts": token_count, "logs": logs})

    def _send_notification(self, notification):
        if notification["platform"] == 2 and self.fcm_error:
            return [self._build_log("", self.fcm_error)]
        notification_error = self._find_error(notification)
        logs = []
        for token in notification["tokens"]:
            if error := notification_error or self.token_errors.get(token):
                logs.append(self._build_log(token, error))
            else:
                self.delivered.setdefault(token, []).append(notification)
        return logs

    def _find_error(self, notification):
        fields = {name: notification.get(name) for name in ("title", "message", "data", "android")}
        payload = json.dumps(fields, ensure_ascii=False).replace("<", r"\u003c")
        if len(payload.encode()) > 4096:
            return "PayloadTooLarge"
        if notification["platform"] == 1 and "topic" not in notification:
            return "MissingTopic"
        if notification["platform"] == 2 and len(notification["tokens"]) > 500:
            return "you can specify up to 500 device registration tokens per invocation"
        return None

    def _build_log(self, token, error):
        visible_token = "*" * len(token) if self.is_hiding_tokens else token
        return {"type": "failed-push", "token": visible_token, "error": error}


class MailServer:
    def __init__(self):
        self.messages = []
        self.recipients = []
        # The SMTP reply to each address that is not accepted.
        self.refusals = {}

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@asynccontextmanager
async def serve_smtp(mail_server, ssl_context=None, **options):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mail_server, hostname="localhost", **options), "127.0.0.1", 0, ssl=ssl_context
    )
    mail_server.port = server.sockets[0].getsockname()[1]
    try:
        yield mail_server
    finally:
        server.close()
