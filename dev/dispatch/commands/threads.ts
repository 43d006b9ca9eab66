import type { Command } from 'commander';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Socket } from 'socket.io-client';

import { createListCommand } from './listCommand';
import type { ChatMessage, ConsoleChatThread } from '../../../frontend/src/types/generated';
import { formatMessage, formatThread } from '../formatRecords';
import { callConsole, fetchAllItems } from '../httpClient';
import { printLine } from '../output';
import { selectId } from '../selectRecord';
import { runWithSocket, sendCommand } from '../socketClient';

// Long enough for the app's typing indicator to be seen.
const TYPING_DURATION_MS = 1000;

export function listThreads(includeClosed = false): Promise<ConsoleChatThread[]> {
  return fetchAllItems('/threads', includeClosed ? {} : { state: 'open' });
}

async function selectThread(prefix?: string): Promise<ConsoleChatThread> {
  const threads = await listThreads(prefix !== undefined);
  const candidates = threads.map(({ id, user }) => ({ id, label: user.displayName }));
  const id = selectId(prefix ? 'thread' : 'open thread', candidates, prefix);
  return callConsole('GET', `/threads/${id}`);
}

/** Prints the messages before marking them, so that the employee's read receipt is true. */
async function readMessages(socket: Socket, thread: ConsoleChatThread): Promise<void> {
  const messages = (await fetchAllItems<ChatMessage>(`/threads/${thread.id}/messages`)).reverse();
  messages.forEach((message) => printLine(formatMessage(message, thread.user.displayName)));
  const lastMessage = messages.at(-1);
  if (lastMessage) {
    await sendCommand(socket, 'chat:read', { threadId: thread.id, messageId: lastMessage.id });
  }
}

export function sendReply(thread: ConsoleChatThread, text: string): Promise<void> {
  return runWithSocket(async (socket) => {
    await readMessages(socket, thread);
    await sendCommand(socket, 'chat:typing', { threadId: thread.id });
    await sleep(TYPING_DURATION_MS);
    await sendCommand(socket, 'chat:send', { id: randomUUID(), threadId: thread.id, text });
    printLine(`Sent to ${thread.user.displayName}: “${text}”`);
  });
}

async function showThread(prefix?: string): Promise<void> {
  const thread = await selectThread(prefix);
  printLine(formatThread(thread));
  await runWithSocket((socket) => readMessages(socket, thread));
}

async function closeThread(prefix?: string): Promise<void> {
  const { id } = await selectThread(prefix);
  printLine(formatThread(await callConsole('POST', `/threads/${id}/close`)));
}

export function addThreadCommands(program: Command): void {
  const threads = program.command('threads').description('list, answer and close chats');
  threads.addCommand(createListCommand('list', 'threads', listThreads, formatThread), {
    isDefault: true,
  });
  threads
    .command('show [id]')
    .description('print the messages and mark them read')
    .action(showThread);
  threads
    .command('reply [id]')
    .description('print the messages, mark them read, show typing, and reply')
    .requiredOption('-m, --message <text>', 'the reply')
    .action(async (prefix: string | undefined, { message }: { message: string }) =>
      sendReply(await selectThread(prefix), message),
    );
  threads.command('close [id]').description('close the thread').action(closeThread);
}
