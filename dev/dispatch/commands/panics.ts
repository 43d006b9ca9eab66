import type { Command } from 'commander';

import { createListCommand } from './listCommand';
import { sendReply } from './threads';
import type {
  ChatThreadRequest,
  ConsoleChatThread,
  ConsolePanicEvent,
} from '../../../frontend/src/types/generated';
import { formatPanic } from '../formatRecords';
import { callConsole, fetchAllItems } from '../httpClient';
import { printLine } from '../output';
import { selectId } from '../selectRecord';

export function listPanics(includeEnded = false): Promise<ConsolePanicEvent[]> {
  return fetchAllItems('/panics', { open: !includeEnded });
}

async function selectPanicId(prefix?: string): Promise<string> {
  const candidates = (await listPanics()).map(({ id, user }) => ({ id, label: user.displayName }));
  return selectId('open panic', candidates, prefix);
}

async function changePanic(action: 'acknowledge' | 'resolve', prefix?: string): Promise<void> {
  const id = await selectPanicId(prefix);
  printLine(formatPanic(await callConsole('POST', `/panics/${id}/${action}`)));
}

async function messagePanicUser(
  prefix: string | undefined,
  { message }: { message: string },
): Promise<void> {
  const panic = await callConsole<ConsolePanicEvent>(
    'GET',
    `/panics/${await selectPanicId(prefix)}`,
  );
  const data: ChatThreadRequest = { userId: panic.userId };
  await sendReply(await callConsole<ConsoleChatThread>('POST', '/threads', { data }), message);
}

export function addPanicCommands(program: Command): void {
  const panics = program.command('panics').description('list, acknowledge and resolve panics');
  panics.addCommand(createListCommand('list', 'panics', listPanics, formatPanic), {
    isDefault: true,
  });
  panics
    .command('acknowledge [id]')
    .alias('ack')
    .description('tell the employee that dispatch has seen the panic')
    .action((prefix?: string) => changePanic('acknowledge', prefix));
  panics
    .command('resolve [id]')
    .description('end the panic')
    .action((prefix?: string) => changePanic('resolve', prefix));
  panics
    .command('chat [id]')
    .description('write to the employee, opening a thread if there is none')
    .requiredOption('-m, --message <text>', 'the message')
    .action(messagePanicUser);
}
