from unittest.mock import Mock

from PIL import Image

from tests.tips.tip_requests import encode_image, get_error, post_tip


async def test_photo_that_exhausts_memory_gets_a_retryable_error(employee, monkeypatch):
    """The app never resends a tip after a 422."""
    monkeypatch.setattr(Image.Image, "thumbnail", Mock(side_effect=MemoryError))

    assert get_error(await post_tip(employee, [encode_image()])) == (503, "unavailable")
