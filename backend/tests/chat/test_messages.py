import asyncio
from uuid import uuid4

import pytest

from tests.chat.chat_requests import get_history, send_message


async def test_message_is_acknowledged_with_the_stored_record(employee, employee_socket):
    message = await send_message(employee_socket, " Help ")

    assert (message["text"], message["senderRole"], message["readAt"]) == ("Help", "user", None)
    assert (await get_history(employee))["items"] == [message]


async def test_message_reaches_a_console_on_another_server(
    employee_socket, dispatcher, connect_socket, start_server
):
    console_socket = await connect_socket(dispatcher, "/console/socket.io", await start_server())

    message = await send_message(employee_socket)

    assert await console_socket.receive_event("chat:message") == message


async def test_employee_receives_only_own_messages(
    employee_socket, other_employee, connect_socket, console_socket, thread_id
):
    await send_message(await connect_socket(other_employee))

    reply = await send_message(console_socket, threadId=thread_id)

    assert await employee_socket.receive_event("chat:message") == reply


async def test_history_omits_other_users(employee_socket, other_employee):
    await send_message(employee_socket)

    assert await get_history(other_employee) == {
        "items": [],
        "nextCursor": None,
        "openThreadId": None,
        "unreadCount": 0,
    }


async def test_concurrent_repeats_store_one_message(employee, connect_socket):
    sockets = [await connect_socket(employee) for _ in range(3)]
    message_id = str(uuid4())

    messages = await asyncio.gather(*(send_message(socket, id=message_id) for socket in sockets))

    assert messages == (await get_history(employee))["items"] * 3


async def test_id_of_another_sender_is_refused(employee_socket, other_employee, connect_socket):
    message = await send_message(employee_socket)

    error = await send_message(await connect_socket(other_employee), id=message["id"])

    assert error["code"] == "id_conflict"


async def test_longest_message_is_accepted(employee_socket):
    assert (await send_message(employee_socket, "🔥" * 1000))["text"] == "🔥" * 1000


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [(" \n", "text_too_short"), ("x" * 1001, "text_too_long"), ("a\x00b", "invalid_input")],
    ids=["blank", "long", "nul"],
)
async def test_invalid_text_is_refused(employee_socket, text, expected_code):
    assert (await send_message(employee_socket, text))["code"] == expected_code


@pytest.mark.parametrize("step_seconds", [0, -1], ids=["stopped clock", "clock set back"])
async def test_pages_keep_the_order_of_sending(employee, employee_socket, clock, step_seconds):
    for text in "abcdef":
        await send_message(employee_socket, text)
        clock.advance_time(seconds=step_seconds)

    first_page = await get_history(employee, limit=4)
    last_page = await get_history(employee, cursor=first_page["nextCursor"])

    assert [item["text"] for item in first_page["items"] + last_page["items"]] == list("fedcba")


async def test_reply_queues_a_push_without_its_text(employee, console_socket, thread_id, outbox):
    await send_message(console_socket, "Stay in the cupboard", threadId=thread_id)

    [push] = outbox.list_pushes()
    assert (push["userId"], push["data"]["kind"]) == (employee.id, "chat")
    assert "cupboard" not in str(push)


async def test_repeated_reply_queues_one_push(console_socket, thread_id, outbox):
    reply = await send_message(console_socket, threadId=thread_id)

    assert await send_message(console_socket, id=reply["id"], threadId=thread_id) == reply
    assert len(outbox.list_pushes()) == 1


async def test_reply_to_an_unknown_thread_is_refused(console_socket):
    assert (await send_message(console_socket, threadId=str(uuid4())))["code"] == "not_found"
