"""Creates the records that an operation needs, and the values that its schema cannot describe.

Each factory receives the Phone of an administrator, who has every role.
"""

import re
from base64 import b64encode
from dataclasses import dataclass, field
from uuid import uuid4

from tests.cap.cap_messages import build_message
from tests.content.samples import SITE, SQUARE, build_collection, build_feature, build_png
from tests.notifications.alert_requests import publish_alert
from tests.tips.tip_requests import ANONYMOUS, LOOKUP_TOKEN, TIP_TEXT, create_tip, encode_image

FACTORIES = {}


@dataclass
class ValidValues:
    path: dict = field(default_factory=dict)
    # A dict replaces those fields of a generated body. Bytes replace the whole body.
    body: dict | bytes = field(default_factory=dict)


async def create_valid_values(operation, phone):
    """Run the first factory whose pattern matches the operation's method and path."""
    for pattern, factory in FACTORIES.items():
        if match := re.search(pattern, operation.label):
            return await factory(phone, **match.groupdict())
    return ValidValues()


def register_factory(pattern):
    return lambda factory: FACTORIES.setdefault(pattern, factory)


@register_factory(r"/panics|/pings")
async def prepare_panic(phone):
    panic = await phone.raise_panic(location=phone.build_ping())
    return ValidValues({"id": panic["id"]}, {"parentType": "panic", "parentId": panic["id"]})


@register_factory(r"POST /(walks|shares)$")
async def prepare_recipient(_phone):
    address = "alex@example.com"
    return ValidValues(body={"channel": "email", "friendContact": address, "recipient": address})


@register_factory(r"/w/.*/(accept|decline)")
async def prepare_invitation(phone):
    return ValidValues({"token": (await phone.create_walk())["token"]})


@register_factory(r"/walks/.*/start")
async def prepare_accepted_walk(phone):
    walk = await phone.create_walk()
    await phone.post_json(f"{walk['url']}/accept")
    return ValidValues({"id": walk["id"]})


@register_factory(r"/walks|/w/")
async def prepare_started_walk(phone):
    walk = await phone.start_walk()
    await phone.send_next_ping("walk", walk)
    return ValidValues({"id": walk["id"], "token": walk["token"]})


@register_factory(r"/shares|/s/")
async def prepare_share(phone):
    share = await phone.create_share()
    return ValidValues({"id": share["id"], "token": share["token"]})


@register_factory(r"/safety-timers/|GET /console/safety-timers")
async def prepare_timer(phone):
    return ValidValues({"id": (await phone.start_timer())["id"]})


@register_factory(r"POST /tips$")
async def prepare_tip_form(_phone):
    return ValidValues(body={"text": TIP_TEXT, "photos": [encode_image()], "lat": 1, "lng": 1})


@register_factory(r"/tips/lookup")
async def prepare_anonymous_tip(phone):
    lookup = {"lookupToken": LOOKUP_TOKEN + phone.caller.id}
    await create_tip(phone.caller, **ANONYMOUS | lookup)
    return ValidValues(body=lookup)


@register_factory(r"/tips")
async def prepare_tip(phone):
    tip = await create_tip(phone.caller, [encode_image()])
    await phone.post_with_id(f"/console/tips/{tip['id']}/replies", text="Which door?")
    path = {"tip_id": tip["id"], "photo_id": tip["photoUrls"][0].split("/")[-1]}
    return ValidValues(path, {"state": "closed"})


@register_factory(r"/threads|/chat")
async def prepare_thread(phone):
    body = {"userId": phone.caller.id}
    thread = await phone.post_json("/console/threads", body)
    return ValidValues({"thread_id": thread["id"]}, body)


@register_factory(r"/notifications|/check-ins")
async def prepare_alert(phone):
    alert = await publish_alert(phone.caller, checkInRequested=True)
    await phone.caller.put(f"/notifications/{alert['id']}/check-in", json={"status": "safe"})
    return ValidValues({"notification_id": alert["id"], "person_id": phone.caller.id})


@register_factory(r"/cap")
async def prepare_cap_message(_phone):
    return ValidValues(body=build_message().encode())


@register_factory(r"/site-plan")
async def prepare_site_plan(phone):
    body = build_collection(build_feature(SQUARE, kind="building"))
    await phone.caller.put("/console/site-plan", json=body)
    return ValidValues(body=body)


@register_factory(r"/site")
async def prepare_site(phone):
    await phone.caller.put("/console/site", json=SITE)
    return ValidValues(body=SITE)


@register_factory(r"/plans|/plan-images")
async def prepare_plan(phone):
    image = {"reference": "exit.png", "data": b64encode(build_png()).decode()}
    body = {"title": uuid4().hex, "body": "![Exit](exit.png)", "images": [image]}
    plan = await phone.post_json("/console/plans", body)
    return ValidValues({"id": plan["id"], "digest": plan["images"][0]["url"].split("/")[-1]})


@register_factory(r"/(?P<collection>contacts|map-points|resources|roster)")
async def prepare_content(phone, collection):
    name = uuid4().hex
    record = {
        "contacts": {"name": name, "phone": "+441632960100", "kind": "emergency"},
        "map-points": {"name": name, "category": "assembly", "lat": 1, "lng": 1},
        "resources": {"title": name, "kind": "link", "url": "https://example.com"},
        "roster": {"displayName": name, "orgUserId": name},
    }[collection]
    path = {"id": (await phone.post_json(f"/console/{collection}", record))["id"]}
    body = {"phone": "+441632960101", "url": "https://example.com", "orgUserId": uuid4().hex}
    return ValidValues(path, body)


@register_factory(r"/webhooks")
async def prepare_webhook(phone):
    """No worker runs in these tests, so no webhook URL is ever contacted."""
    body = {"url": "https://receiver.invalid", "eventTypes": ["panic.created"]}
    for webhook in (await phone.get_json("/console/webhooks"))["items"]:
        await phone.caller.delete(f"/console/webhooks/{webhook['id']}")
    webhook = await phone.post_json("/console/webhooks", body)
    return ValidValues({"id": webhook["id"]}, {"url": body["url"]})


@register_factory(r"/deliveries|/audit-events")
async def prepare_delivery(phone):
    await prepare_webhook(phone)
    await phone.raise_panic()
    return ValidValues({"id": (await phone.get_json("/console/deliveries"))["items"][0]["id"]})


@register_factory(r"/users")
async def prepare_other_user(phone):
    return ValidValues({"id": phone.friend.id})


@register_factory(r"/auth/(refresh|sign-out)")
async def prepare_session(phone):
    return ValidValues(body={"refreshToken": phone.caller.refresh_token})
