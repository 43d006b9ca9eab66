"""Photo files in UPLOAD_DIRECTORY.

A file is written before its tip commits, so a marker in `pending/` records it until the outcome is
known. Only marked files are ever deleted: a wrong or restored database cannot erase older photos.
"""

import asyncio
import os
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

DIRECTORY_MODE = 0o700


@dataclass(frozen=True, order=True)
class PendingPhoto:
    tip_id: UUID
    photo_id: UUID
    upload_timestamp: int


class PhotoStorage:
    def __init__(self, upload_directory: Path) -> None:
        self._photo_directory = upload_directory / "photos"
        self._marker_directory = upload_directory / "pending"

    def get_photo_path(self, photo_id: UUID) -> Path:
        return self._photo_directory / f"{photo_id}.jpg"

    async def write_photo(self, photo: PendingPhoto, content: bytes) -> None:
        await _write_durable_file(self._get_marker_path(photo), b"")
        await _write_durable_file(self.get_photo_path(photo.photo_id), content)

    async def confirm_photo(self, photo: PendingPhoto) -> None:
        await _remove_file(self._get_marker_path(photo))

    async def discard_photo(self, photo: PendingPhoto) -> None:
        await _remove_file(self.get_photo_path(photo.photo_id))
        await _remove_file(self._get_marker_path(photo))

    async def list_pending_photos(self, uploaded_before: datetime) -> list[PendingPhoto]:
        paths = await asyncio.to_thread(lambda: list(self._marker_directory.glob("*_*_*.marker")))
        photos = map(_parse_marker_path, paths)
        return sorted(
            photo for photo in photos if photo.upload_timestamp < uploaded_before.timestamp()
        )

    def _get_marker_path(self, photo: PendingPhoto) -> Path:
        name = f"{photo.tip_id}_{photo.photo_id}_{photo.upload_timestamp}.marker"
        return self._marker_directory / name


def _parse_marker_path(path: Path) -> PendingPhoto:
    tip_id, photo_id, upload_timestamp = path.stem.split("_")
    return PendingPhoto(UUID(tip_id), UUID(photo_id), int(upload_timestamp))


async def _write_durable_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, DIRECTORY_MODE, exist_ok=True)
    async with aiofiles.open(path, "xb") as file:
        await file.write(content)
        await file.flush()
        await asyncio.to_thread(os.fsync, file.fileno())
    # A new name survives a power failure only after its directory is synchronised too.
    for directory in path.parents[:2]:
        await asyncio.to_thread(_sync_directory, directory)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def _remove_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)
