import csv
from datetime import datetime
from io import StringIO
from uuid import UUID

from safety_alert.repositories.roll_call import fetch_roll_call_json, stream_roll_call
from safety_alert.runtime import Transaction
from safety_alert.schemas.check_ins import RollCallStatus
from safety_alert.services.audit import record_audit_event
from safety_alert.services.notifications import get_notification
from safety_alert.services.principals import Principal

# The event loop serves other requests between batches.
EXPORT_BATCH_SIZE = 500
CSV_HEADERS_BY_FIELD = {
    "displayName": "Name",
    "status": "Status",
    "email": "Email",
    "phone": "Phone",
    "department": "Department",
    "answeredAt": "Answered at",
    "recordedBy": "Recorded by",
}
FORMULA_PREFIXES = ("=", "+", "-", "@")


async def get_roll_call_json(
    transaction: Transaction, notification_id: UUID, status: RollCallStatus | None
) -> str:
    notification = await get_notification(transaction, notification_id, load_updates=False)
    return await fetch_roll_call_json(transaction.session, notification.id, status)


async def export_roll_call_csv(
    transaction: Transaction, dispatcher: Principal, notification_id: UUID
) -> bytes:
    notification = await get_notification(transaction, notification_id, load_updates=False)
    output = StringIO()
    # Unquoted, a semicolon in a name would start a new cell in some spreadsheet locales.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(CSV_HEADERS_BY_FIELD.values())
    batches = stream_roll_call(
        transaction.session, notification.id, CSV_HEADERS_BY_FIELD, EXPORT_BATCH_SIZE
    )
    async for rows in batches:
        writer.writerows(map(_format_cell, row) for row in rows)
    record_audit_event(transaction, dispatcher, "checkin.exported", notification.id)
    # Excel reads UTF-8 only after a byte-order mark.
    return output.getvalue().encode("utf-8-sig")


def _format_cell(value: str | datetime | None) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return value.isoformat(timespec="seconds")
    return f"'{value}" if value.lstrip().startswith(FORMULA_PREFIXES) else value
