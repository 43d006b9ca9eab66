import { type Command, Option } from 'commander';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listAlerts } from './alerts';
import type {
  CheckInStatus,
  ConsoleCheckIn,
  ConsoleCheckInRequest,
  RollCall,
} from '../../../frontend/src/types/generated';
import { formatCheckIn, getAlertState } from '../formatRecords';
import { callConsole } from '../httpClient';
import { joinFields, printLine, printLines } from '../output';
import { selectId, selectIdByName } from '../selectRecord';

const STATUSES: CheckInStatus[] = ['safe', 'needHelp', 'offSite'];

/** A roll call outlives its alert, but an omitted id means an active alert if there is one. */
async function selectRollCallPath(prefix?: string): Promise<string> {
  const alerts = (await listAlerts(true)).filter((alert) => alert.checkInRequested);
  const activeAlerts = alerts.filter((alert) => getAlertState(alert) === 'active');
  const eligibleAlerts = prefix || activeAlerts.length === 0 ? alerts : activeAlerts;
  const candidates = eligibleAlerts.map(({ id, title }) => ({ id, label: title }));
  return `/notifications/${selectId('alert with a roll call', candidates, prefix)}/check-ins`;
}

async function showRollCall(prefix?: string): Promise<void> {
  const { counts, items } = await callConsole<RollCall>('GET', await selectRollCallPath(prefix));
  printLine(
    joinFields(
      `safe: ${counts.safe}`,
      `need help: ${counts.needHelp}`,
      `off site: ${counts.offSite}`,
      `no response: ${counts.noResponse}`,
    ),
  );
  const people = [
    ...items.filter(({ status }) => status === 'needHelp'),
    ...items.filter(({ status }) => status === 'noResponse'),
  ];
  printLines(people.map(formatCheckIn), 'Everyone is accounted for.');
}

async function exportRollCall(
  prefix: string | undefined,
  { output }: { output: string },
): Promise<void> {
  const csvPath = `${await selectRollCallPath(prefix)}.csv`;
  // Decoding it as text would remove the byte-order mark that spreadsheets need.
  const content = await callConsole<Buffer>('GET', csvPath, { responseType: 'arraybuffer' });
  await writeFile(output, content, { flag: 'wx' });
  printLine(`Saved ${path.resolve(output)}`);
}

async function recordCheckIn(
  prefix: string | undefined,
  { person, ...data }: ConsoleCheckInRequest & { person: string },
): Promise<void> {
  const rollCallPath = await selectRollCallPath(prefix);
  const { items } = await callConsole<RollCall>('GET', rollCallPath);
  const candidates = items.map((item) => ({ id: item.personId, label: item.displayName }));
  const personId = selectIdByName('person', candidates, person);
  const checkIn = await callConsole<ConsoleCheckIn>('PUT', `${rollCallPath}/${personId}`, { data });
  printLine(formatCheckIn(checkIn));
}

export function addRollCallCommands(program: Command): void {
  const rollCall = program.command('roll-call').description('see who has answered an alert');
  rollCall
    .command('show [alert-id]', { isDefault: true })
    .description('print the counts, who needs help and who has not answered')
    .action(showRollCall);
  rollCall
    .command('export [alert-id]')
    .description('save everyone’s status as CSV')
    .requiredOption('-o, --output <file>', 'the file to create')
    .action(exportRollCall);
  rollCall
    .command('check-in [alert-id]')
    .description('record an answer for someone')
    .requiredOption('--person <name>', 'an id or a part of the name')
    .addOption(new Option('--status <status>').choices(STATUSES).makeOptionMandatory())
    .action(recordCheckIn);
}
