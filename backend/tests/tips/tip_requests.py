from io import BytesIO
from uuid import uuid4

from PIL import Image

LOOKUP_TOKEN = "h2Xq9vLm4RtZ8bNc1KdW7yFs3GpJ6aUe"
OTHER_LOOKUP_TOKEN = "Qw3eR5tY7uI9oP1aS2dF4gH6jK8lZ0xC"
ANONYMOUS = {"anonymous": True, "lookupToken": LOOKUP_TOKEN}
TIP_TEXT = "The fire door by the loading bay is wedged open."


def encode_image(size=(64, 48), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def post_tip(caller, photos=(), **fields):
    defaults = {"id": str(uuid4()), "category": "hazard", "text": TIP_TEXT, "anonymous": False}
    files = [("photos", ("Sam Carter.jpg", photo, "image/jpeg")) for photo in photos]
    return await caller.post("/tips", data=defaults | fields, files=files)


async def create_tip(caller, photos=(), **fields):
    response = await post_tip(caller, photos, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def post_question(dispatcher, tip, **fields):
    body = {"id": str(uuid4()), "text": "Which door?", **fields}
    return await dispatcher.post(f"/console/tips/{tip['id']}/replies", json=body)


async def post_answer(employee, tip, **fields):
    body = {"id": str(uuid4()), "text": "The north one.", **fields}
    return await employee.post(f"/tips/{tip['id']}/replies", json=body)


async def patch_state(dispatcher, tip, state):
    return await dispatcher.patch(f"/console/tips/{tip['id']}", json={"state": state})


def get_error(response):
    return response.status_code, response.json()["code"]


def list_stored_files(settings):
    return [path for path in settings.upload_directory.rglob("*") if path.is_file()]
