"""Points the settings at local receivers. Imported by each directory's conftest."""

from contextlib import AsyncExitStack

import pytest

from tests.deliveries.receivers import (
    MailServer,
    PushGateway,
    WebhookReceiver,
    serve_http,
    serve_smtp,
)


@pytest.fixture
async def mail_server():
    async with serve_smtp(MailServer()) as server:
        yield server


@pytest.fixture
async def gateway():
    async with serve_http(PushGateway()) as server:
        yield server


@pytest.fixture
def extra_variables():
    return {}


@pytest.fixture
def environment_overrides(mail_server, gateway, extra_variables):
    return {
        "SMTP_URL": f"smtp://127.0.0.1:{mail_server.port}",
        "PUSH_GATEWAY_URL": gateway.url,
        **extra_variables,
    }


@pytest.fixture
async def create_receiver(administrator):
    async with AsyncExitStack() as stack:

        async def create_receiver(*event_types):
            receiver = await stack.enter_async_context(serve_http(WebhookReceiver()))
            await receiver.register_webhook(administrator, *event_types)
            return receiver

        yield create_receiver


@pytest.fixture
async def receiver(create_receiver):
    return await create_receiver("alert.published")
