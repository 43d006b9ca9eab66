import { type Command, Option } from 'commander';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createListCommand } from './listCommand';
import type {
  ConsoleTip,
  TipQuestion,
  TipState,
  TipStateChange,
} from '../../../frontend/src/types/generated';
import { formatMessage, formatPosition, formatTip, getTipAuthorName } from '../formatRecords';
import { callConsole, fetchAllItems } from '../httpClient';
import { printLine } from '../output';
import { selectId } from '../selectRecord';

const OPEN_STATES: TipState[] = ['submitted', 'received', 'inReview'];
const TARGET_STATES: TipState[] = ['received', 'inReview', 'closed'];

export function listTips(includeClosed = false): Promise<ConsoleTip[]> {
  return fetchAllItems('/tips', includeClosed ? {} : { state: OPEN_STATES });
}

async function selectTipId(prefix?: string): Promise<string> {
  const tips = await listTips(prefix !== undefined);
  const candidates = tips.map((tip) => ({ id: tip.id, label: formatTip(tip) }));
  return selectId(prefix ? 'tip' : 'open tip', candidates, prefix);
}

async function savePhotos(tip: ConsoleTip, outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const photoId of tip.photoUrls.map((url) => path.posix.basename(url))) {
    const content = await callConsole<Buffer>('GET', `/tips/${tip.id}/photos/${photoId}`, {
      responseType: 'arraybuffer',
    });
    const outputPath = path.resolve(outputDirectory, `${photoId}.jpg`);
    await writeFile(outputPath, content);
    printLine(`Photo: ${outputPath}`);
  }
}

async function showTip(
  prefix: string | undefined,
  options: { savePhotos?: string },
): Promise<void> {
  const tip = await callConsole<ConsoleTip>('GET', `/tips/${await selectTipId(prefix)}`);
  printLine(formatTip(tip));
  tip.text.split('\n').forEach((line) => printLine(`> ${line}`));
  printLine(`Position: ${formatPosition(tip.lat, tip.lng)}`);
  tip.replies.forEach((reply) => printLine(formatMessage(reply, getTipAuthorName(tip))));
  if (options.savePhotos) {
    await savePhotos(tip, options.savePhotos);
  }
}

async function triageTip(prefix: string | undefined, data: TipStateChange): Promise<void> {
  printLine(formatTip(await callConsole('PATCH', `/tips/${await selectTipId(prefix)}`, { data })));
}

async function askQuestion(
  prefix: string | undefined,
  { message }: { message: string },
): Promise<void> {
  const data: TipQuestion = { id: randomUUID(), text: message };
  const id = await selectTipId(prefix);
  printLine(formatTip(await callConsole('POST', `/tips/${id}/replies`, { data })));
}

export function addTipCommands(program: Command): void {
  const tips = program.command('tips').description('list, show, triage and ask about tips');
  tips.addCommand(createListCommand('list', 'tips', listTips, formatTip), { isDefault: true });
  tips
    .command('show [id]')
    .description('print the whole tip and its replies')
    .option('--save-photos <directory>', 'download the photos')
    .action(showTip);
  tips
    .command('triage [id]')
    .description('change the state')
    .addOption(new Option('--state <state>').choices(TARGET_STATES).makeOptionMandatory())
    .action(triageTip);
  tips
    .command('ask [id]')
    .description('ask the author a question, even an anonymous one')
    .requiredOption('-m, --message <text>', 'the question')
    .action(askQuestion);
}
