import { Command } from 'commander';

import { printLines } from '../output';

/** `listRecords` returns the open records, or all of them when its argument is true. */
export function createListCommand<Item>(
  name: string,
  pluralKind: string,
  listRecords: (includeEnded: boolean) => Promise<Item[]>,
  formatRecord: (record: Item) => string,
): Command {
  return new Command(name)
    .description(`list open ${pluralKind}`)
    .option('--all', 'include those that have ended', false)
    .action(async ({ all }: { all: boolean }) => {
      const records = await listRecords(all);
      printLines(records.map(formatRecord), all ? `No ${pluralKind}.` : `No open ${pluralKind}.`);
    });
}
