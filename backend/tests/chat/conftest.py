import pytest

from tests.chat.chat_requests import open_thread


@pytest.fixture
async def thread_id(dispatcher, employee):
    return await open_thread(dispatcher, employee)
