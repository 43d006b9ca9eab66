import pytest


@pytest.fixture
async def source(create_api_caller):
    caller = await create_api_caller("alertSource")
    caller.headers["Content-Type"] = "application/xml"
    return caller


@pytest.fixture
def send_cap(source):
    async def send_cap(document):
        return (await source.post("/console/cap", content=document)).raise_for_status().json()

    return send_cap
