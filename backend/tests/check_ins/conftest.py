import pytest

from tests.notifications.alert_requests import publish_alert


@pytest.fixture
async def alert(dispatcher):
    return await publish_alert(dispatcher, severity="warning", checkInRequested=True)


@pytest.fixture
def put_check_in(alert):
    return lambda employee, status, **fields: employee.put(
        f"/notifications/{alert['id']}/check-in", json={"status": status, **fields}
    )


@pytest.fixture
def put_person_check_in(alert, dispatcher):
    return lambda person_id, status: dispatcher.put(
        f"/console/notifications/{alert['id']}/check-ins/{person_id}", json={"status": status}
    )
