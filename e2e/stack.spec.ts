import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { test } from './support/stackFixtures';

const DAY_SECONDS = 86_400;

function buildPanic() {
  return { id: randomUUID(), startedAt: new Date().toISOString() };
}

test('restoring the snapshot removes the users of a test', async ({
  database,
  stack,
  signInOverHttp,
}) => {
  await signInOverHttp('sam');

  await database.restoreSnapshot();

  expect(await stack.queryDatabase('SELECT id FROM users')).toEqual([]);
});

test('restoring the snapshot brings back the sample site', async ({ database, stack }) => {
  await stack.queryDatabase("UPDATE site SET name = 'Renamed'");

  await database.restoreSnapshot();

  expect(await stack.anonymousClient.get('/site')).toMatchObject({ name: 'Northgate Works' });
});

test('advancing the clock runs the jobs that become due', async ({ stack, signInOverHttp }) => {
  await signInOverHttp('sam');

  await stack.advanceClock(91 * DAY_SECONDS);

  expect(await stack.queryDatabase('SELECT id FROM user_sessions')).toEqual([]);
});

test('a panic reaches the console socket', async ({ dispatch, signInOverHttp }) => {
  const socket = await dispatch.connectSocket();
  const { api } = await signInOverHttp('sam');
  const panic = buildPanic();

  await api.post('/panics', panic);

  expect(await socket.waitForEvent('panic:new')).toMatchObject({ id: panic.id });
});

test('the worker delivers on-call mail under an advanced clock', async ({
  stack,
  signInOverHttp,
}) => {
  await stack.startWorker();
  await stack.advanceClock(DAY_SECONDS);
  const { api } = await signInOverHttp('sam');

  await api.post('/panics', buildPanic());

  await expect
    .poll(() => stack.listMails())
    .toContainEqual(expect.objectContaining({ recipients: ['on-call@example.com'] }));
});
