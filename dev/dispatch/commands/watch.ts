import type { Command } from 'commander';
import type { Socket } from 'socket.io-client';

import { listAlerts } from './alerts';
import { listPanics } from './panics';
import { listThreads } from './threads';
import { listTips } from './tips';
import { listTimers, listWalks } from './walksAndTimers';
import { describeError } from '../errors';
import { EVENT_FORMATTERS } from '../formatEvents';
import { printLine, printLines } from '../output';
import { runWithSocket } from '../socketClient';

function printEventLine(line: string): void {
  printLine(`${new Date().toLocaleTimeString('en-GB')}  ${line}`);
}

async function printOpenRecords(): Promise<void> {
  const lines = [
    ...(await listPanics()).map(EVENT_FORMATTERS['panic:update']),
    ...(await listAlerts()).map(EVENT_FORMATTERS['alert:update']),
    ...(await listThreads()).map(EVENT_FORMATTERS['chat:thread']),
    ...(await listTimers()).map(EVENT_FORMATTERS['timer:update']),
    ...(await listWalks()).map(EVENT_FORMATTERS['walk:update']),
    ...(await listTips()).map(EVENT_FORMATTERS['tip:update']),
  ];
  printLines(lines, 'Nothing is open.');
  printEventLine('Watching for events. Press Ctrl+C to stop.');
}

function refreshOpenRecords(): void {
  printOpenRecords().catch((error: unknown) => {
    printEventLine(`Could not list what is open: ${describeError(error)}`);
  });
}

/** Rejects when the server ends or refuses the connection, after which Socket.IO stops retrying. */
function watchEvents(socket: Socket): Promise<void> {
  for (const [name, formatEvent] of Object.entries(EVENT_FORMATTERS)) {
    socket.on(name, (payload) => printEventLine(formatEvent(payload as never)));
  }
  socket.on('connect', refreshOpenRecords);
  socket.on('sync:required', refreshOpenRecords);
  socket.on('disconnect', (reason) => printEventLine(`DISCONNECTED (${reason})`));
  refreshOpenRecords();

  return new Promise((_resolve, reject) => {
    const rejectIfInactive = (reason: string): void => {
      if (!socket.active) {
        reject(new Error(`the server closed the connection: ${reason}`));
      }
    };
    socket.on('disconnect', rejectIfInactive);
    socket.on('connect_error', (error) => rejectIfInactive(error.message));
  });
}

export function addWatchCommand(program: Command): void {
  program
    .command('watch')
    .description('list what is open, then print each event (the default)')
    .action(() => runWithSocket(watchEvents));
}
