from uuid import uuid4


async def post_alert(publisher, **fields):
    defaults = {"id": str(uuid4()), "title": "Fire", "body": "Leave now.", "severity": "emergency"}
    return await publisher.post("/console/notifications", json=defaults | fields)


async def publish_alert(publisher, **fields):
    return (await post_alert(publisher, **fields)).raise_for_status().json()


async def post_update(publisher, alert, **fields):
    update = {"id": str(uuid4()), "body": "Use the east stairs.", **fields}
    return await publisher.post(f"/console/notifications/{alert['id']}/updates", json=update)


async def post_end(publisher, alert, **fields):
    return await publisher.post(f"/console/notifications/{alert['id']}/end", json=fields or None)


async def list_alerts(employee):
    return (await employee.get("/notifications")).raise_for_status().json()["items"]


def insert_roster_entry(database, name, email=None, org_user_id=None):
    entry_id = uuid4()
    database.execute(
        "INSERT INTO roster_entries (id, display_name, email, org_user_id) VALUES (%s, %s, %s, %s)",
        [entry_id, name, email, org_user_id],
    )
    return str(entry_id)


def insert_map_point(database, category="assembly"):
    point_id = uuid4()
    database.execute(
        "INSERT INTO map_points (id, name, category, lat, lng) VALUES (%s, 'North lawn', %s, 1, 1)",
        [point_id, category],
    )
    return str(point_id)
