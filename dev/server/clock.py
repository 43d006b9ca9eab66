from datetime import UTC, datetime, timedelta
from pathlib import Path


class AdjustableClock:
    """System time plus an offset. The offset is in a file, which the server and worker share."""

    def __init__(self, offset_file: Path) -> None:
        self._offset_file = offset_file

    def get_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._read_offset())

    def advance_time(self, seconds: float) -> None:
        self._write_offset(self._read_offset() + seconds)

    def reset_time(self) -> None:
        self._write_offset(0)

    def _read_offset(self) -> float:
        return float(self._offset_file.read_text())

    def _write_offset(self, seconds: float) -> None:
        # A rename is atomic, so the worker never reads a partial value.
        temporary_file = self._offset_file.with_suffix(".tmp")
        temporary_file.write_text(str(seconds))
        temporary_file.replace(self._offset_file)
