import asyncio
from uuid import uuid4

import pytest

from safety_alert.services import tip_replies
from tests.tips.tip_requests import (
    ANONYMOUS,
    LOOKUP_TOKEN,
    OTHER_LOOKUP_TOKEN,
    create_tip,
    get_error,
    patch_state,
    post_answer,
    post_question,
)


async def test_replies_are_embedded_oldest_first(employee, dispatcher):
    tip = await create_tip(employee)
    await post_question(dispatcher, tip, text="Where?")
    await post_answer(employee, tip, text="Bay 2")
    await post_question(dispatcher, tip, text="Thanks")

    [stored_tip] = (await employee.get("/tips")).json()["items"]

    replies = [(reply["senderRole"], reply["text"]) for reply in stored_tip["replies"]]
    assert replies == [("dispatcher", "Where?"), ("user", "Bay 2"), ("dispatcher", "Thanks")]


async def test_anonymous_answer_reaches_the_console(employee, console_socket):
    tip = await create_tip(employee, **ANONYMOUS)

    await post_answer(employee, tip, text="Bay 2", lookupToken=LOOKUP_TOKEN)

    event = await console_socket.receive_event("tip:update")
    assert (event["user"], event["replies"][0]["text"]) == (None, "Bay 2")


@pytest.mark.parametrize("lookup_token", [None, OTHER_LOOKUP_TOKEN])
async def test_anonymous_answer_needs_the_lookup_token(employee, lookup_token):
    tip = await create_tip(employee, **ANONYMOUS)

    assert (await post_answer(employee, tip, lookupToken=lookup_token)).status_code == 404


async def test_another_employee_cannot_answer(employee, other_employee):
    assert (await post_answer(other_employee, await create_tip(employee))).status_code == 404


async def test_concurrent_repeats_have_one_effect(employee, dispatcher, outbox):
    tip = await create_tip(employee)
    reply_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_question(dispatcher, tip, id=reply_id) for _ in range(4))
    )

    assert [len(response.json()["replies"]) for response in responses] == [1] * 4
    assert len(outbox.list_pushes()) == 1


async def test_reply_id_of_another_tip_is_refused(employee):
    reply_id = str(uuid4())
    await post_answer(employee, await create_tip(employee), id=reply_id)

    response = await post_answer(employee, await create_tip(employee), id=reply_id)

    assert get_error(response) == (409, "id_conflict")


async def test_question_on_a_named_tip_queues_a_push_without_its_text(employee, dispatcher, outbox):
    tip = await create_tip(employee)

    await post_question(dispatcher, tip, text="Was it your manager?")

    [push] = outbox.list_pushes()
    assert (push["userId"], push["data"]["id"]) == (employee.id, tip["id"])
    assert "manager" not in str(push)


async def test_question_on_an_anonymous_tip_queues_no_push(employee, dispatcher, outbox):
    response = await post_question(dispatcher, await create_tip(employee, **ANONYMOUS))

    assert response.status_code == 201
    assert outbox.list_pushes() == []


async def test_closed_tip_refuses_a_new_reply(employee, dispatcher):
    tip = await create_tip(employee)
    await patch_state(dispatcher, tip, "closed")

    assert get_error(await post_answer(employee, tip)) == (409, "tip_closed")


async def test_closed_tip_confirms_a_repeated_reply(employee, dispatcher):
    tip = await create_tip(employee)
    reply_id = str(uuid4())
    await post_answer(employee, tip, id=reply_id)
    await patch_state(dispatcher, tip, "closed")

    assert (await post_answer(employee, tip, id=reply_id)).status_code == 201


async def test_reply_count_is_limited(employee, monkeypatch):
    monkeypatch.setattr(tip_replies, "MAX_REPLY_COUNT", 1)
    tip = await create_tip(employee)
    await post_answer(employee, tip)

    assert get_error(await post_answer(employee, tip)) == (409, "too_many_replies")
