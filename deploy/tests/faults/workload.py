"""The records that the phones send."""

from base64 import b64encode
from dataclasses import dataclass
from enum import StrEnum
from itertools import cycle
from uuid import uuid4

from tests.tips.tip_requests import encode_image

RECORD_COUNT = 1000
# Consecutive tips or messages share a phone, so they wait in one queue and could be reordered.
RECORDS_PER_QUEUE = 4


class Kind(StrEnum):
    """Each value is the name of the record's table."""

    TIP = "tips"
    CHAT_MESSAGE = "chat_messages"
    PANIC = "panics"


@dataclass(frozen=True)
class Record:
    id: str
    kind: Kind
    phone_name: str
    is_anonymous: bool
    text: str
    # Each photo in the workload has a different size, which identifies it after re-encoding.
    photo_sizes: list[tuple[int, int]]

    def serialize_fields(self):
        return {
            "id": self.id,
            "kind": self.kind,
            "text": self.text,
            "isAnonymous": self.is_anonymous,
            "photos": [b64encode(encode_image(size)).decode() for size in self.photo_sizes],
        }


def build_workload():
    return [
        build_record(kind, index // len(Kind))
        for index, kind in zip(range(RECORD_COUNT), cycle(Kind))
    ]


def build_record(kind, index):
    photo_count = index % 3 if kind is Kind.TIP else 0
    # A second panic from one phone would join the first, so each has its own phone.
    phone_index = index if kind is Kind.PANIC else index // RECORDS_PER_QUEUE
    return Record(
        id=str(uuid4()),
        kind=kind,
        phone_name=f"{kind}-{phone_index}",
        is_anonymous=phone_index % 2 == 1,
        text=f"Record {index} of {kind}",
        photo_sizes=[(1 + index, 1 + photo_index) for photo_index in range(photo_count)],
    )


def select_ids(records, kind):
    return {record.id for record in records if record.kind is kind}
