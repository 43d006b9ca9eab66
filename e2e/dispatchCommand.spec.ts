import { expect } from '@playwright/test';
import { type ChildProcess, execFile, type PromiseWithChild } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { test as base } from './support/stackFixtures';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import type {
  MapPointList,
  NotificationList,
  PlanDocumentList,
} from '../frontend/src/types/generated';

type RunDispatch = (...args: string[]) => PromiseWithChild<{ stdout: string }>;

const test = base.extend<{ runDispatch: RunDispatch }>({
  runDispatch: async ({ dispatch }, provide) => {
    const children: ChildProcess[] = [];
    await provide((...args) => {
      const execution = promisify(execFile)(
        process.execPath,
        ['--import', 'tsx', 'dev/dispatch/main.ts', ...args],
        {
          cwd: ROOT_DIRECTORY,
          env: {
            ...process.env,
            DISPATCH_API_URL: dispatch.apiUrl,
            DISPATCH_API_KEY: dispatch.token,
          },
        },
      );
      children.push(execution.child);
      return execution;
    });
    children.forEach((child) => child.kill());
  },
});

test('watching prints a new panic with the command that answers it', async ({
  runDispatch,
  signInOverHttp,
}) => {
  const { api } = await signInOverHttp('sam');
  const execution = runDispatch();
  let output = '';
  execution.child.stdout?.on('data', (chunk) => (output += chunk));
  execution.catch((error) => (output += error));
  await expect.poll(() => output).toContain('Watching for events');

  await api.post('/panics', { id: randomUUID() });

  await expect.poll(() => output).toMatch(/PANIC (\w+) sent · Sam Carter .* panics acknowledge \1/);
});

test('an id is required when two panics are open', async ({ runDispatch, signInOverHttp }) => {
  const sam = await signInOverHttp('sam');
  const priya = await signInOverHttp('priya');
  const id = randomUUID();
  await sam.api.post('/panics', { id });
  await priya.api.post('/panics', { id: randomUUID() });

  await expect(runDispatch('panics', 'acknowledge')).rejects.toThrow('more than one open panic');

  const { stdout } = await runDispatch('panics', 'acknowledge', id.slice(0, 8));
  expect(stdout).toContain('acknowledged · Sam Carter');
});

test('a chat message reaches the employee in a panic', async ({ runDispatch, signInOverHttp }) => {
  const { api } = await signInOverHttp('sam');
  await api.post('/panics', { id: randomUUID() });

  await runDispatch('panics', 'chat', '-m', 'Stay where you are');

  expect(await api.get('/chat/messages')).toMatchObject({
    items: [{ senderRole: 'dispatcher', text: 'Stay where you are' }],
  });
});

test('triage changes the state that an anonymous author sees', async ({
  runDispatch,
  signInOverHttp,
  request,
}) => {
  const { api } = await signInOverHttp('sam');
  const lookupToken = randomUUID();
  await request.post(`${api.apiUrl}/tips`, {
    headers: { Authorization: `Bearer ${api.token}` },
    multipart: {
      id: randomUUID(),
      category: 'hazard',
      text: 'Oil on the stairs',
      anonymous: true,
      lookupToken,
    },
  });

  await runDispatch('tips', 'triage', '--state=inReview');

  expect(await api.post('/tips/lookup', { lookupToken })).toMatchObject({ state: 'inReview' });
});

test('an alert takes its plan and assembly point by name', async ({ runDispatch, dispatch }) => {
  const [plan] = (await dispatch.get<PlanDocumentList>('/console/plans')).items;
  const { items: points } = await dispatch.get<MapPointList>('/console/map-points');
  const point = points.find(({ category }) => category === 'assembly');
  const attachments = [`--plan=${plan?.title}`, `--assembly-point=${point?.name}`];

  await runDispatch('alerts', 'send', 'Fire', '-m', 'Leave', '--severity=warning', ...attachments);

  const { items } = await dispatch.get<NotificationList>('/console/notifications');
  expect(items).toMatchObject([{ title: 'Fire', planId: plan?.id, assemblyPointId: point?.id }]);
});

test('the roll call lists someone checked in as needing help', async ({ runDispatch }) => {
  await runDispatch('alerts', 'send', 'Fire', '-m', 'Leave', '--severity=emergency', '--check-in');

  await runDispatch('roll-call', 'check-in', '--person=priya nair', '--status=needHelp');

  expect((await runDispatch('roll-call')).stdout).toContain('NEEDS HELP · Priya Nair');
});

test('a refusal names the invalid field', async ({ runDispatch }) => {
  const execution = runDispatch('alerts', 'send', ' ', '-m', 'Leave', '--severity=info');

  await expect(execution).rejects.toThrow('the server refused the request: title:');
});
