from pathlib import Path

from safety_alert.errors import InvalidInputError

MAX_FILE_MEGABYTE_COUNT = 50


def read_file_bytes(path: Path) -> bytes:
    try:
        if path.stat().st_size > MAX_FILE_MEGABYTE_COUNT * 1024 * 1024:
            raise InvalidInputError(f"{path}: is larger than {MAX_FILE_MEGABYTE_COUNT} MB")
        return path.read_bytes()
    except OSError as error:
        raise InvalidInputError(f"{path}: {error.strerror}") from None


def read_file_text(path: Path) -> str:
    try:
        return read_file_bytes(path).decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidInputError(
            f'{path}: is not UTF-8 text; save it with the UTF-8 encoding ("CSV UTF-8" in Excel)'
        ) from None
