"""A plan is stored with every image that it shows, so that a phone can keep it offline."""

import hashlib
import io
from collections.abc import Sequence
from datetime import datetime

from PIL import Image, ImageOps
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.importers.markdown import list_image_references
from safety_alert.importers.records import InvalidFieldError
from safety_alert.models.content import PlanImageRow, PlanRow
from safety_alert.models.site import SiteRow
from safety_alert.schemas.plans import MAX_PLAN_IMAGE_COUNT, PlanDocumentInput, PlanImageInput
from safety_alert.services.content_type import ColumnChange, Columns, ContentType

IMAGE_FORMATS = ("PNG", "JPEG", "GIF", "WEBP")
MAX_IMAGE_MEGABYTE_COUNT = 5
MAX_IMAGE_MEGAPIXEL_COUNT = 25

# An image that the body shows is None here if the caller did not supply it.
ImagesByReference = dict[str, PlanImageRow | None]


class PlanType(ContentType[PlanDocumentInput, PlanRow]):
    row_class = PlanRow
    record_name = "plan"
    label_column = "title"
    identity_keys = (("source",), ("title", "body"), ("title",))
    revision_keys = (("body",),)

    def build_columns(self, value: PlanDocumentInput, site: SiteRow) -> Columns:
        images: ImagesByReference = dict.fromkeys(sorted(list_image_references(value.body)))
        if len(images) > MAX_PLAN_IMAGE_COUNT:
            raise InvalidFieldError("body", f"has more than {MAX_PLAN_IMAGE_COUNT} images")
        for image in value.images:
            if image.reference in images:
                images[image.reference] = _build_image_row(image)
        return dict(value, images=images)

    def complete_columns(self, columns: Columns, now: datetime) -> Columns:
        images = _resolve_images(columns["images"], stored_images=[])
        return dict(
            super().complete_columns(columns, now), images=images, version=1, updated_at=now
        )

    async def insert_rows(self, session: AsyncSession, rows: Sequence[Columns]) -> None:
        # The session also inserts the images.
        session.add_all(PlanRow(**columns) for columns in rows)

    def update_row(self, row: PlanRow, columns: Columns, now: datetime) -> list[ColumnChange]:
        images = _resolve_images(columns["images"], row.images)
        if set(images) == set(row.images):
            images = row.images
        changes = super().update_row(row, dict(columns, images=images), now)
        if changes:
            row.version += 1
            row.updated_at = now
        return changes


def _resolve_images(
    supplied_images: ImagesByReference, stored_images: Sequence[PlanImageRow]
) -> list[PlanImageRow]:
    """Use the stored image for each reference whose image is omitted or unchanged."""
    stored_images_by_reference = {image.reference: image for image in stored_images}
    images = []
    for reference, image in supplied_images.items():
        stored_image = stored_images_by_reference.get(reference)
        if stored_image is not None and (image is None or image.digest == stored_image.digest):
            images.append(stored_image)
        elif image is not None:
            images.append(image)
        else:
            raise InvalidFieldError(
                "images", f'must include "{reference}", or the plan would not work offline'
            )
    return images


def _build_image_row(image: PlanImageInput) -> PlanImageRow:
    size_error = InvalidFieldError(
        "images",
        f'"{image.reference}" exceeds {MAX_IMAGE_MEGABYTE_COUNT} MB '
        f"or {MAX_IMAGE_MEGAPIXEL_COUNT} megapixels",
    )
    if len(image.data) > MAX_IMAGE_MEGABYTE_COUNT * 1024 * 1024:
        raise size_error
    try:
        with Image.open(io.BytesIO(image.data), formats=IMAGE_FORMATS) as bitmap:
            if bitmap.width * bitmap.height > MAX_IMAGE_MEGAPIXEL_COUNT * 1_000_000:
                raise size_error
            # Decodes every pixel, which also detects a truncated file.
            ImageOps.exif_transpose(bitmap, in_place=True)
            width, height = bitmap.size
            # Pillow reports a phone camera's JPEG with an embedded preview as MPO.
            image_format = "JPEG" if bitmap.format == "MPO" else str(bitmap.format)
    except Image.DecompressionBombError:
        raise size_error from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidFieldError(
            "images", f'"{image.reference}" is not a complete PNG, JPEG, GIF or WebP image'
        ) from None
    return PlanImageRow(
        reference=image.reference,
        digest=hashlib.sha256(image.data).hexdigest(),
        media_type=Image.MIME[image_format],
        width=width,
        height=height,
        data=image.data,
    )
