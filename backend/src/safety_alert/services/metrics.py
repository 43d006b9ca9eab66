"""Gauges of the whole site, read from the database, so every process reports the same values."""

from collections.abc import Mapping, Sequence
from itertools import product

from prometheus_client.core import GaugeMetricFamily

from safety_alert.models.deliveries import DeliveryChannel, DeliveryState
from safety_alert.models.panics import PanicState
from safety_alert.repositories.metrics import Backlog, summarize_deliveries, summarize_open_panics
from safety_alert.runtime import Transaction
from safety_alert.services.presence import get_dispatch_status

OPEN_PANIC_STATES = (PanicState.SENT, PanicState.ACKNOWLEDGED)
UNDELIVERED_STATES = (DeliveryState.PENDING, DeliveryState.FAILED)


async def collect_site_gauges(transaction: Transaction) -> list[GaugeMetricFamily]:
    dispatch_status = await get_dispatch_status(transaction)
    panics = await summarize_open_panics(transaction.session)
    deliveries = await summarize_deliveries(transaction.session, UNDELIVERED_STATES)
    return [
        GaugeMetricFamily(
            "safety_alert_dispatch_online", "1 if a dispatcher is connected", dispatch_status.online
        ),
        *_build_backlog_gauges(
            transaction,
            "panics",
            ["state"],
            {(state,): panics.get(state) for state in OPEN_PANIC_STATES},
        ),
        *_build_backlog_gauges(
            transaction,
            "deliveries",
            ["channel", "state"],
            {key: deliveries.get(key) for key in product(DeliveryChannel, UNDELIVERED_STATES)},
        ),
    ]


def _build_backlog_gauges(
    transaction: Transaction,
    record_name: str,
    label_names: Sequence[str],
    backlogs: Mapping[tuple[str, ...], Backlog | None],
) -> list[GaugeMetricFamily]:
    name = f"safety_alert_{record_name}"
    count_gauge = GaugeMetricFamily(name, f"Number of {record_name}", labels=label_names)
    age_gauge = GaugeMetricFamily(
        f"{name}_oldest_age_seconds", f"Age of the oldest of {name}", labels=label_names
    )
    for labels, backlog in backlogs.items():
        row_count, oldest_time = backlog or Backlog(0, transaction.now)
        count_gauge.add_metric(labels, row_count)
        age_gauge.add_metric(labels, (transaction.now - oldest_time).total_seconds())
    return [count_gauge, age_gauge]
