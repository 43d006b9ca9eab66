import asyncio
from uuid import uuid4

from tests.chat.chat_requests import (
    close_thread,
    get_history,
    list_threads,
    open_thread,
    send_message,
)


async def test_user_has_one_open_thread(employee, dispatcher, connect_socket):
    sockets = [await connect_socket(employee) for _ in range(3)]

    thread_id, *messages = await asyncio.gather(
        open_thread(dispatcher, employee), *map(send_message, sockets)
    )

    assert {message["threadId"] for message in messages} == {thread_id}


async def test_employee_is_told_when_dispatch_opens(employee, dispatcher, employee_socket):
    await open_thread(dispatcher, employee)

    assert (await employee_socket.receive_event("chat:thread"))["state"] == "open"


async def test_employee_is_told_when_dispatch_closes(employee, dispatcher, employee_socket):
    thread_id = await open_thread(dispatcher, employee)
    await employee_socket.receive_event("chat:thread")

    await close_thread(dispatcher, thread_id)

    assert (await employee_socket.receive_event("chat:thread"))["state"] == "closed"


async def test_thread_with_an_unknown_user_is_refused(dispatcher):
    response = await dispatcher.post("/console/threads", json={"userId": str(uuid4())})

    assert response.status_code == 404


async def test_unread_reply_outlives_its_thread(employee, dispatcher, console_socket, thread_id):
    reply = await send_message(console_socket, threadId=thread_id)

    await close_thread(dispatcher, thread_id)

    history = await get_history(employee)
    assert (history["items"], history["unreadCount"], history["openThreadId"]) == ([reply], 1, None)


async def test_message_after_closing_opens_a_new_thread(dispatcher, employee_socket, thread_id):
    await close_thread(dispatcher, thread_id)

    message = await send_message(employee_socket)

    [thread] = await list_threads(dispatcher, state="open")
    assert thread["id"] == message["threadId"] != thread_id


async def test_repeat_after_closing_opens_no_thread(dispatcher, employee_socket):
    message = await send_message(employee_socket)
    await close_thread(dispatcher, message["threadId"])

    assert await send_message(employee_socket, id=message["id"]) == message
    assert await list_threads(dispatcher, state="open") == []


async def test_closed_thread_refuses_a_reply(dispatcher, console_socket, thread_id):
    await close_thread(dispatcher, thread_id)

    assert (await send_message(console_socket, threadId=thread_id))["code"] == "thread_closed"


async def test_closing_twice_keeps_the_first_time(dispatcher, thread_id, clock):
    expected = await close_thread(dispatcher, thread_id)
    clock.advance_time(minutes=1)

    assert await close_thread(dispatcher, thread_id) == expected


async def test_list_summarises_threads_by_latest_message(
    dispatcher, employee_socket, other_employee, connect_socket, clock
):
    await send_message(employee_socket, "first")
    await send_message(await connect_socket(other_employee), "second")
    clock.advance_time(seconds=1)
    await send_message(employee_socket, "third")

    summaries = [
        (thread["user"]["displayName"], thread["lastMessage"]["text"], thread["unreadCount"])
        for thread in await list_threads(dispatcher)
    ]

    assert summaries == [("Sam Carter", "third", 2), ("Priya Nair", "second", 1)]


async def test_console_reads_the_messages_of_one_thread(dispatcher, employee_socket, thread_id):
    message = await send_message(employee_socket)
    await close_thread(dispatcher, thread_id)
    await send_message(employee_socket)

    response = await dispatcher.get(f"/console/threads/{thread_id}/messages")

    assert response.json()["items"] == [message]
