import ssl

import pytest
from aiosmtpd.smtp import AuthResult

from safety_alert.integrations import smtp
from safety_alert.schemas.outbox import MailContent
from safety_alert.services.outbox import enqueue_mail, enqueue_on_call_mail
from tests.deliveries.certificates import create_certificate
from tests.deliveries.receivers import MailServer, serve_smtp

CONTENT = MailContent(subject="Évacuation", body="Leave now. You’re not safe here.")
SAM, PRIYA = "sam@example.com", "priya@example.com"


@pytest.fixture
def send_mail(call_service, drain_outbox):
    async def send_mail(recipients, content=CONTENT):
        await call_service(enqueue_mail, recipients, content)
        await drain_outbox()

    return send_mail


@pytest.fixture
async def tls_mail_server(settings, tmp_path):
    """Requires TLS and the password `p@ss`. Its certificate is not trusted."""
    ssl_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    ssl_context.load_cert_chain(*create_certificate(tmp_path))
    options = {
        "auth_require_tls": False,
        "authenticator": lambda *arguments: AuthResult(success=arguments[-1].password == b"p@ss"),
    }
    async with serve_smtp(MailServer(), ssl_context, **options) as server:
        settings.smtp_url = f"smtps://alerts:p%40ss@127.0.0.1:{server.port}"
        yield server


async def test_mail_arrives_with_its_text(send_mail, mail_server):
    await send_mail([SAM])

    [message] = mail_server.messages
    assert (message["Subject"], message.get_content().strip()) == (CONTENT.subject, CONTENT.body)


@pytest.mark.parametrize(
    ("extra_variables", "expected_sender"),
    [
        ({}, "Safety Alert <safety-alert@safety.example.com>"),
        ({"MAIL_FROM": "Security <desk@example.com>"}, "Security <desk@example.com>"),
    ],
)
async def test_sender_follows_the_settings(send_mail, mail_server, expected_sender):
    await send_mail([SAM])

    assert mail_server.messages[0]["From"] == expected_sender


async def test_recipients_do_not_see_each_other(send_mail, mail_server):
    await send_mail([SAM, PRIYA])

    assert mail_server.recipients == [SAM, PRIYA]
    assert "@example.com" not in mail_server.messages[0].as_string()


@pytest.mark.parametrize(
    "subject", ["Fire\r\nX-Extra: 1", "Fire\u2028X-Extra: 1", "=?utf-8?q?Fire=0D=0AX-Extra:_1?="]
)
async def test_subject_cannot_add_a_header(send_mail, mail_server, subject):
    await send_mail([SAM], MailContent(subject=subject, body="Leave now."))

    [message] = mail_server.messages
    assert "X-Extra" not in message
    assert "X-Extra" in message["Subject"]


@pytest.mark.parametrize("address", ["unknown@example.com", "zoë@example.com", "a b\n@@"])
async def test_undeliverable_address_does_not_fail_the_others(send_mail, mail_server, address):
    mail_server.refusals[address] = "550 No such user"

    await send_mail([address, SAM])

    assert mail_server.recipients == [SAM]


async def test_permanent_refusal_fails_the_delivery(send_mail, mail_server, list_deliveries):
    mail_server.refusals[SAM] = f"550 {SAM} does not exist"

    await send_mail([SAM])

    [delivery] = await list_deliveries("mail", state="failed")
    assert delivery["lastError"] == "SMTP server refused 1 recipient(s) with code 550"


async def test_only_the_deferred_recipient_is_retried(send_mail, mail_server, drain_outbox, clock):
    mail_server.refusals[SAM] = "451 Try later"
    await send_mail([SAM, PRIYA])

    mail_server.refusals.clear()
    clock.advance_time(seconds=2)
    await drain_outbox()

    assert mail_server.recipients == [PRIYA, SAM]


async def test_every_recipient_of_a_mass_mail_gets_it_once(send_mail, mail_server):
    recipients = [f"user{index:03}@example.com" for index in range(520)]

    await send_mail(recipients * 2)

    assert sorted(mail_server.recipients) == recipients


async def test_mass_mail_does_not_delay_on_call_mail(
    call_service, lease_attempts, drain_outbox, mail_server, database
):
    database.execute("UPDATE site SET on_call_emails = %s", [[SAM]])
    await call_service(enqueue_mail, [f"user{index}@example.com" for index in range(5000)], CONTENT)
    await lease_attempts()

    await call_service(enqueue_on_call_mail, CONTENT)
    await drain_outbox()

    assert mail_server.recipients == [SAM]


async def test_remote_server_without_starttls_gets_no_mail(
    send_mail, mail_server, list_deliveries, monkeypatch
):
    monkeypatch.setattr(smtp, "LOOPBACK_HOSTS", frozenset())

    await send_mail([SAM])

    [delivery] = await list_deliveries("mail")
    assert mail_server.messages == []
    assert "STARTTLS" in delivery["lastError"]


async def test_mail_is_sent_over_tls_with_a_login(
    send_mail, tls_mail_server, tmp_path, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "fullchain.pem"))

    await send_mail([SAM])

    assert tls_mail_server.recipients == [SAM]


async def test_untrusted_certificate_is_refused(send_mail, tls_mail_server, list_deliveries):
    await send_mail([SAM])

    [delivery] = await list_deliveries("mail")
    assert "certificate verify failed" in delivery["lastError"]


async def test_worker_divides_an_emergency_mail_among_people_without_a_device(
    publish_alert, drain_outbox, list_deliveries
):
    await publish_alert(severity="emergency")
    [broadcast] = await list_deliveries("mail")

    await drain_outbox()

    [batch] = await list_deliveries("mail")
    assert (broadcast["kind"], batch["kind"], batch["state"]) == ("broadcast", "bulk", "delivered")
