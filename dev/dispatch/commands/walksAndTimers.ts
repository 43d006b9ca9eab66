import type { Command } from 'commander';

import { createListCommand } from './listCommand';
import type { ConsoleFriendWalk, ConsoleSafetyTimer } from '../../../frontend/src/types/generated';
import { formatTimer, formatWalk } from '../formatRecords';
import { fetchAllItems } from '../httpClient';

export function listWalks(includeEnded = false): Promise<ConsoleFriendWalk[]> {
  return fetchAllItems('/walks', { open: !includeEnded });
}

export function listTimers(includeEnded = false): Promise<ConsoleSafetyTimer[]> {
  return fetchAllItems('/safety-timers', { open: !includeEnded });
}

export function addWalkAndTimerCommands(program: Command): void {
  program.addCommand(createListCommand('walks', 'walks', listWalks, formatWalk));
  program.addCommand(createListCommand('timers', 'safety timers', listTimers, formatTimer));
}
