from tests.chat.chat_requests import close_thread, get_history, list_threads, send_message


async def test_employee_typing_reaches_the_console(employee_socket, console_socket, thread_id):
    await employee_socket.call("chat:typing")

    expected = {"threadId": thread_id, "senderRole": "user"}
    assert await console_socket.receive_event("chat:typing") == expected


async def test_dispatcher_typing_reaches_the_employee(employee_socket, console_socket, thread_id):
    await console_socket.call("chat:typing", {"threadId": thread_id})

    expected = {"threadId": thread_id, "senderRole": "dispatcher"}
    assert await employee_socket.receive_event("chat:typing") == expected


async def test_typing_opens_no_thread(employee_socket, dispatcher):
    assert await employee_socket.call("chat:typing", {}) == {}
    assert await list_threads(dispatcher) == []


async def test_read_marks_the_other_side_up_to_the_message(
    employee, employee_socket, console_socket, thread_id
):
    await send_message(employee_socket, "own")
    replies = [await send_message(console_socket, text, threadId=thread_id) for text in "abc"]

    await employee_socket.call("chat:read", {"messageId": replies[1]["id"]})

    history = await get_history(employee)
    assert [item["text"] for item in history["items"] if item["readAt"]] == ["b", "a"]
    assert history["unreadCount"] == 1


async def test_console_receives_the_employee_receipt(employee_socket, console_socket, thread_id):
    reply = await send_message(console_socket, threadId=thread_id)

    await employee_socket.call("chat:read", {"messageId": reply["id"]})

    receipt = await console_socket.receive_event("chat:read")
    assert (receipt["messageId"], receipt["readerRole"]) == (reply["id"], "user")


async def test_employee_receives_the_dispatcher_receipt(employee_socket, console_socket, thread_id):
    message = await send_message(employee_socket)

    await console_socket.call("chat:read", {"threadId": thread_id, "messageId": message["id"]})

    receipt = await employee_socket.receive_event("chat:read")
    assert (receipt["messageId"], receipt["readerRole"]) == (message["id"], "dispatcher")


async def test_repeated_read_keeps_the_first_time(
    employee, employee_socket, console_socket, thread_id, clock
):
    reply = await send_message(console_socket, threadId=thread_id)
    await employee_socket.call("chat:read", {"messageId": reply["id"]})
    expected = await get_history(employee)

    clock.advance_time(minutes=1)
    await employee_socket.call("chat:read", {"messageId": reply["id"]})

    assert await get_history(employee) == expected


async def test_employee_read_covers_closed_threads(
    employee, dispatcher, employee_socket, console_socket, thread_id
):
    await send_message(console_socket, threadId=thread_id)
    await close_thread(dispatcher, thread_id)
    message = await send_message(employee_socket)

    await employee_socket.call("chat:read", {"messageId": message["id"]})

    assert (await get_history(employee))["unreadCount"] == 0


async def test_message_of_another_user_cannot_be_marked_read(
    other_employee, connect_socket, console_socket, thread_id
):
    reply = await send_message(console_socket, threadId=thread_id)
    other_socket = await connect_socket(other_employee)

    assert (await other_socket.call("chat:read", {"messageId": reply["id"]}))["code"] == "not_found"
