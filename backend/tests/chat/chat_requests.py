from uuid import uuid4


async def send_message(socket, text="I can’t talk", **fields):
    return await socket.call("chat:send", {"id": str(uuid4()), "text": text, **fields})


async def open_thread(dispatcher, employee):
    response = await dispatcher.post("/console/threads", json={"userId": employee.id})
    assert response.status_code == 201, response.text
    return response.json()["id"]


async def close_thread(dispatcher, thread_id):
    response = await dispatcher.post(f"/console/threads/{thread_id}/close")
    assert response.status_code == 200, response.text
    return response.json()


async def get_history(employee, **query):
    return (await employee.get("/chat/messages", params=query)).json()


async def list_threads(dispatcher, **query):
    return (await dispatcher.get("/console/threads", params=query)).json()["items"]
