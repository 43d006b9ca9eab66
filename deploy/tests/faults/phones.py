"""Controls runPhones.ts, which sends records with the app's own code."""

import asyncio
import json
from asyncio.subprocess import PIPE
from collections import defaultdict
from contextlib import asynccontextmanager, suppress
from pathlib import Path

DRIVER_PATH = Path(__file__).with_name("runPhones.ts")


class Phones:
    def __init__(self, process, employees_by_phone_name):
        # The ids of the records for which an attempt was `confirmed`, `failed` or `refused`.
        self.ids_by_outcome = defaultdict(set)
        # The records that their phones will still send.
        self.pending_ids = set()
        self._process = process
        self._employees_by_phone_name = employees_by_phone_name

    async def queue_records(self, records):
        for record in records:
            self.pending_ids.add(record.id)
            employee = self._employees_by_phone_name[record.phone_name]
            sender = {"userId": employee.id, "refreshToken": employee.refresh_token}
            self._process.stdin.write(
                f"{json.dumps(record.serialize_fields() | sender)}\n".encode()
            )
        await self._process.stdin.drain()

    def have_attempted(self, record_ids):
        return record_ids <= set().union(*self.ids_by_outcome.values())

    async def read_outcomes(self):
        async for line in self._process.stdout:
            attempt = json.loads(line)
            self.ids_by_outcome[attempt["outcome"]].add(attempt["id"])
            if attempt["outcome"] != "failed":
                self.pending_ids.discard(attempt["id"])
        raise RuntimeError(f"{DRIVER_PATH.name} exited with status {await self._process.wait()}")


@asynccontextmanager
async def run_phones(api_url, employees_by_phone_name):
    command = ["node", "--import", "tsx", DRIVER_PATH, api_url]
    process = await asyncio.create_subprocess_exec(
        *command, cwd=DRIVER_PATH.parent, stdin=PIPE, stdout=PIPE
    )
    phones = Phones(process, employees_by_phone_name)
    try:
        async with asyncio.TaskGroup() as task_group:
            reader = task_group.create_task(phones.read_outcomes())
            yield phones
            reader.cancel()
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()
