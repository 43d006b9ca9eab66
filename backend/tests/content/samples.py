import io

from PIL import Image

SITE = {
    "name": "Test Works",
    "securityPhone": "01632 960100",
    "emergencyPhone": "999",
    "phoneRegion": "GB",
    "timeZone": "Europe/London",
    "lat": 52.2,
    "lng": 0.12,
}
SQUARE = {"type": "Polygon", "coordinates": [[[1, 1], [2, 1], [2, 2], [1, 2], [1, 1]]]}
# The centroid lies in the gap between the two arms.
U_SHAPE = {
    "type": "Polygon",
    "coordinates": [[[0, 0], [5, 0], [5, 5], [4, 5], [4, 1], [1, 1], [1, 5], [0, 5], [0, 0]]],
}
LINE = {"type": "LineString", "coordinates": [[0, 1], [2, 1]]}


def build_feature(geometry, **properties):
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_collection(*features):
    return {"type": "FeatureCollection", "features": list(features)}


def build_png(size=(4, 3)):
    output = io.BytesIO()
    Image.new("1", size).save(output, "PNG")
    return output.getvalue()


async def fetch_items(caller, path):
    return (await caller.get(path)).raise_for_status().json()["items"]
