"""Connects the phones, the proxy and the webhook receiver to a stack, and runs the workload."""

from contextlib import aclosing
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple

import httpx

from deploy.tests.faults.answering_receiver import AnsweringReceiver
from deploy.tests.faults.fault_injector import TIMEOUT_SECONDS, FaultInjector
from deploy.tests.faults.lossy_proxy import LossyProxy
from deploy.tests.faults.phones import Phones, run_phones
from deploy.tests.faults.workload import Record, build_workload
from safety_alert.clock import SystemClock
from safety_alert.models.accounts import UserRow
from safety_alert.runtime import Runtime
from safety_alert.services.sessions import start_session
from safety_alert.services.tip_photos import ORPHAN_AGE, delete_orphaned_photos
from tests.deliveries.receivers import serve_http
from tests.support.application import ManualClock

# Shares no factor with the number of kinds, so every kind loses responses.
DROPPED_RESPONSE_STRIDE = 7


class Account(NamedTuple):
    id: str
    token: str
    refresh_token: str


@dataclass
class FaultRun:
    records: list[Record]
    phones: Phones
    proxy: LossyProxy
    receiver: AnsweringReceiver
    injector: FaultInjector


async def run_workload(cluster, stack, settings):
    records = build_workload()
    proxy = LossyProxy(
        stack.ports["nginx"], {record.id for record in records[::DROPPED_RESPONSE_STRIDE]}
    )
    [administrator] = (await create_accounts(settings, ["console"], ["administrator"])).values()
    employees = await create_accounts(settings, {record.phone_name for record in records}, [])
    headers = {"Authorization": f"Bearer {administrator.token}"}
    async with (
        httpx.AsyncClient(base_url=stack.url, headers=headers, timeout=TIMEOUT_SECONDS) as console,
        serve_http(AnsweringReceiver()) as receiver,
        proxy.serve_connections() as proxy_url,
        run_phones(proxy_url, employees) as phones,
    ):
        await receiver.register_webhook(console, "panic.created", "tip.created")
        injector = FaultInjector(cluster, stack, phones, receiver, administrator)
        await injector.send_with_faults(records)
    await run_photo_cleanup(settings)
    return FaultRun(records, phones, proxy, receiver, injector)


async def create_accounts(settings, names, roles):
    accounts = {}
    runtime = Runtime(settings, SystemClock())
    async with aclosing(runtime), runtime.begin_transaction() as transaction:
        for name in names:
            user = UserRow(
                issuer=settings.oidc_issuer,
                org_user_id=name,
                display_name=name,
                granted_roles=roles,
                created_at=transaction.now,
            )
            transaction.session.add(user)
            await transaction.session.flush()
            tokens = start_session(transaction, user.id)
            accounts[name] = Account(str(user.id), tokens.access_token, tokens.refresh_token)
    return accounts


async def run_photo_cleanup(settings):
    """Run the periodic job at the time when it may first touch every interrupted upload."""
    clock = ManualClock()
    clock.time = datetime.now(UTC) + ORPHAN_AGE
    runtime = Runtime(settings, clock)
    async with aclosing(runtime), runtime.begin_transaction() as transaction:
        await delete_orphaned_photos(transaction)
