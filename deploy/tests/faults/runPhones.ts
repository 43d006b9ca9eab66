/**
 * Runs simulated phones against the server at the first argument. Each line of standard input is a
 * record to queue, and each line of standard output is the outcome of an attempt to send one.
 */
import { createInterface } from 'node:readline';

import type { Sender, WorkloadRecord } from './senders';
import { startPhone } from './startPhone';

async function runPhones(apiUrl: string): Promise<void> {
  const sendersByUserId = new Map<string, Sender>();
  for await (const line of createInterface({ input: process.stdin })) {
    const record: WorkloadRecord = JSON.parse(line);
    const sender = sendersByUserId.get(record.userId) ?? (await startPhone(apiUrl, record));
    sendersByUserId.set(record.userId, sender);
    await sender.queueRecord(record);
  }
  // The phones' sockets and timers would keep this process alive after its parent.
  process.exit();
}

void runPhones(String(process.argv[2]));
