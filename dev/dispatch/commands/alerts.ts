import { type Command, Option } from 'commander';
import { randomUUID } from 'node:crypto';

import { createListCommand } from './listCommand';
import type {
  MapPoint,
  Notification,
  NotificationEndRequest,
  NotificationRequest,
  NotificationUpdateRequest,
  PlanDocument,
  Severity,
} from '../../../frontend/src/types/generated';
import { formatAlert, getAlertState } from '../formatRecords';
import { callConsole, fetchAllItems } from '../httpClient';
import { printLine } from '../output';
import { selectId, selectIdByName } from '../selectRecord';

const SEVERITIES: Severity[] = ['info', 'warning', 'emergency'];

interface UpdateOptions {
  message: string;
  severity?: Severity;
  instructions?: string;
}

interface SendOptions extends UpdateOptions {
  severity: Severity;
  silent?: boolean;
  drill?: boolean;
  checkIn?: boolean;
  plan?: string;
  assemblyPoint?: string;
}

export async function listAlerts(includeEnded = false): Promise<Notification[]> {
  const alerts = await fetchAllItems<Notification>('/notifications');
  return alerts.filter((alert) => includeEnded || getAlertState(alert) === 'active');
}

async function selectAlertId(prefix?: string): Promise<string> {
  const candidates = (await listAlerts()).map(({ id, title }) => ({ id, label: title }));
  return selectId('active alert', candidates, prefix);
}

async function selectPlanId(query: string): Promise<string> {
  const plans = await fetchAllItems<PlanDocument>('/plans');
  const candidates = plans.map(({ id, title }) => ({ id, label: title }));
  return selectIdByName('plan', candidates, query);
}

async function selectAssemblyPointId(query: string): Promise<string> {
  const candidates = (await fetchAllItems<MapPoint>('/map-points'))
    .filter(({ category }) => category === 'assembly')
    .map(({ id, name }) => ({ id, label: name }));
  return selectIdByName('assembly point', candidates, query);
}

async function sendAlert(title: string, options: SendOptions): Promise<void> {
  const { message, checkIn, plan, assemblyPoint, ...fields } = options;
  const data: NotificationRequest = {
    ...fields,
    id: randomUUID(),
    title,
    body: message,
    checkInRequested: checkIn,
    planId: plan && (await selectPlanId(plan)),
    assemblyPointId: assemblyPoint && (await selectAssemblyPointId(assemblyPoint)),
  };
  printLine(formatAlert(await callConsole('POST', '/notifications', { data })));
}

async function updateAlert(
  prefix: string | undefined,
  { message, ...fields }: UpdateOptions,
): Promise<void> {
  const data: NotificationUpdateRequest = { ...fields, id: randomUUID(), body: message };
  const id = await selectAlertId(prefix);
  printLine(formatAlert(await callConsole('POST', `/notifications/${id}/updates`, { data })));
}

async function endAlert(
  prefix: string | undefined,
  { message }: { message?: string },
): Promise<void> {
  const data: NotificationEndRequest = { allClearMessage: message };
  const id = await selectAlertId(prefix);
  printLine(formatAlert(await callConsole('POST', `/notifications/${id}/end`, { data })));
}

export function addAlertCommands(program: Command): void {
  const alerts = program.command('alerts').description('list, send, update and end alerts');
  alerts.addCommand(createListCommand('list', 'alerts', listAlerts, formatAlert), {
    isDefault: true,
  });
  alerts
    .command('send <title>')
    .description('send an alert to every employee')
    .requiredOption('-m, --message <text>', 'what is happening')
    .addOption(new Option('--severity <severity>').choices(SEVERITIES).makeOptionMandatory())
    .option('--instructions <text>', 'what employees should do')
    .option('--silent', 'make no sound on any phone, as in a lockdown')
    .option('--drill', 'label the alert as a drill')
    .option('--check-in', 'ask everyone whether they are safe')
    .option('--plan <title>', 'attach a plan, by id or by part of its title')
    .option('--assembly-point <name>', 'attach an assembly point, by id or by part of its name')
    .action(sendAlert);
  alerts
    .command('update [id]')
    .description('add an update to an active alert')
    .requiredOption('-m, --message <text>', 'what has changed')
    .addOption(new Option('--severity <severity>').choices(SEVERITIES))
    .option('--instructions <text>', 'replace the instructions')
    .action(updateAlert);
  alerts
    .command('end [id]')
    .description('give the all-clear')
    .option('-m, --message <text>', 'the all-clear message')
    .action(endAlert);
}
