from tests.deliveries.receivers import WebhookReceiver


class AnsweringReceiver(WebhookReceiver):
    """`answered_events` omits each request that hung, because that is not a delivery."""

    def __init__(self):
        super().__init__()
        self.answered_events = []

    async def handle_request(self, request):
        response = await super().handle_request(request)
        self.answered_events.append(await request.json())
        return response

    def count_hanging_requests(self):
        return len(self.events) - len(self.answered_events)
