import pytest
from aiohttp import web

from tests.deliveries.receivers import serve_http


class DiscoveryServer:
    async def handle_request(self, _request):
        names = ("issuer", "authorization_endpoint", "token_endpoint", "jwks_uri")
        return web.json_response(dict.fromkeys(names, self.url))


@pytest.fixture
async def extra_variables():
    async with serve_http(DiscoveryServer()) as provider:
        yield {"OIDC_ISSUER": provider.url, "CELERY_BROKER_URL": ""}


@pytest.fixture(autouse=True)
def configured_site(database):
    database.execute(
        "UPDATE site SET security_phone = '+442079460000', on_call_emails = '{desk@example.com}'"
    )


async def test_working_site_passes_every_check(run_command, receiver):
    result = await run_command("check-config")

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        "ok       database",
        "ok       upload directory",
        "ok       identity provider",
        "ok       broker",
        "ok       SMTP server",
        "ok       push gateway",
        f"ok       webhook {receiver.url}",
    ]


async def test_no_event_is_sent(run_command, receiver, mail_server, gateway):
    await run_command("check-config")

    assert (receiver.requests, mail_server.messages, gateway.delivered) == ([], [], {})


@pytest.mark.parametrize(
    ("variable", "url_prefix", "check_name"),
    [
        ("DATABASE_URL", "postgresql://user:hunter2@", "database"),
        ("OIDC_ISSUER", "http://", "identity provider"),
        ("CELERY_BROKER_URL", "redis://:hunter2@", "broker"),
        ("CELERY_BROKER_URL", "sqla+postgresql+psycopg://user:hunter2@", "broker"),
        ("SMTP_URL", "smtp://user:hunter2@", "SMTP server"),
        ("PUSH_GATEWAY_URL", "http://user:hunter2@", "push gateway"),
    ],
)
async def test_unreachable_system_is_named_without_its_password(
    run_command, monkeypatch, closed_port, variable, url_prefix, check_name
):
    monkeypatch.setenv(variable, f"{url_prefix}127.0.0.1:{closed_port}")

    result = await run_command("check-config")

    assert result.exit_code == 1
    assert f"error    {check_name}: " in result.stdout
    assert "hunter2" not in result.output


async def test_unreachable_webhook_fails(run_command, administrator, closed_port):
    url = f"http://127.0.0.1:{closed_port}"
    await administrator.post("/console/webhooks", json={"url": url, "eventTypes": ["tip.created"]})

    assert f"error    webhook {url}: " in (await run_command("check-config")).stdout


async def test_outdated_schema_fails(run_command, monkeypatch, unmigrated_database_url):
    monkeypatch.setenv("DATABASE_URL", unmigrated_database_url)

    assert "run `safety-alert migrate`" in (await run_command("check-config")).stdout


async def test_unwritable_upload_directory_fails(run_command, settings):
    settings.upload_directory.write_text("a file, not a directory")

    assert "error    upload directory: " in (await run_command("check-config")).stdout


async def test_gateway_that_masks_tokens_fails(run_command, gateway):
    gateway.is_hiding_tokens = True

    assert "log.hide_token must be false" in (await run_command("check-config")).stdout


@pytest.mark.parametrize(
    ("assignment", "expected_warning"),
    [
        ("security_phone = NULL", "warning  securityPhone is not set"),
        ("on_call_emails = '{}'", "warning  an unacknowledged panic escalates to nobody"),
    ],
)
async def test_incomplete_site_gets_a_warning(run_command, database, assignment, expected_warning):
    database.execute(f"UPDATE site SET {assignment}")

    result = await run_command("check-config")

    assert result.exit_code == 0
    assert expected_warning in result.stdout


@pytest.mark.parametrize(
    "variable", ["SMTP_URL", "PUSH_GATEWAY_URL", "CELERY_BROKER_URL", "MAIL_FROM"]
)
async def test_malformed_setting_is_named(run_command, monkeypatch, variable):
    monkeypatch.setenv(variable, "mail.example.com:25")

    assert (await run_command("check-config")).stderr.startswith(f"error: {variable}: ")
