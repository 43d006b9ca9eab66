import json
import logging
from uuid import uuid4

import httpx
import pytest
from pydantic import TypeAdapter
from sqlalchemy import text

from safety_alert.logs import RedactingJsonFormatter
from safety_alert.routers.dependencies import RequestTransaction

logger = logging.getLogger("safety_alert.test")

LINK_TOKEN = "Zk3-9aQ_x7LmN2pR5tUv8wYb1cDe4fGh"


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, "safety_alert")
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingJsonFormatter())
    yield caplog
    caplog.handler.setFormatter(original_formatter)


def parse_lines(log):
    return [json.loads(line) for line in log.text.splitlines()]


async def test_request_line_carries_the_request_id(employee, log):
    response = await employee.get("/me")

    [line] = parse_lines(log)
    assert (line["route"], line["status"]) == ("/me", 200)
    assert line["requestId"] == response.headers["X-Request-Id"]


async def test_request_line_omits_the_link_token(anonymous_caller, log):
    await anonymous_caller.get(f"/w/{LINK_TOKEN}/status")

    assert len(parse_lines(log)) == 1
    assert LINK_TOKEN not in log.text


async def test_tip_request_leaves_no_line(employee, log):
    await employee.post("/tips/lookup", json={"lookupToken": LINK_TOKEN})

    assert log.text == ""


async def test_database_error_names_the_constraint_and_omits_the_row(app, anonymous_caller, log):
    @app.get("/failure")
    async def violate_constraint(transaction: RequestTransaction):
        await transaction.session.execute(text("INSERT INTO site (id, name) VALUES (2, 'Secret')"))

    await anonymous_caller.get("/failure")

    assert "ck_site_single_row" in log.text
    assert "Secret" not in log.text


async def test_validation_error_names_the_function_and_omits_the_input(app, anonymous_caller, log):
    @app.get("/failure")
    async def parse_invalid_input():
        TypeAdapter(int).validate_python("I saw Sam take the laptop")

    await anonymous_caller.get("/failure")

    assert "in parse_invalid_input" in log.text
    assert "laptop" not in log.text


def test_connection_error_keeps_its_reason(log):
    logger.warning("failed: %r", httpx.ConnectError("connection refused"))

    assert "ConnectError: connection refused" in log.text


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("redis://user:p@ss@cache:6379/0 is down", "redis://cache:6379 is down"),
        ("GET 'https://example.com/hook?key=abc'", "GET 'https://example.com'"),
        (f"path /w/{LINK_TOKEN}", "path /w/[token]"),
        ("Bearer eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJhIjoxfQ.c2ln", "Bearer [token]"),
        ("at 51.50735, -0.12776.", "at [number], [number]."),
        ("refused <sam@example.com>", "refused <[address]>"),
        ("duplicate key\nDETAIL: Key (name)=(Sam)", "duplicate key"),
    ],
)
def test_sensitive_text_is_redacted(log, message, expected):
    logger.warning(message)

    assert parse_lines(log)[0]["message"] == expected


def test_record_id_and_server_address_are_kept(log):
    message = f"delivery {uuid4()} to 192.168.100.200:5432"

    logger.warning(message)

    assert parse_lines(log)[0]["message"] == message
