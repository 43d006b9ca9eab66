import { expect, test } from './fixtures';
import { startTimer } from './support/timer';

test('an extended timer outlasts its first deadline, and a stopped one raises no panic', async ({
  phone,
  page,
  stack,
}) => {
  await phone.launchSignedIn();
  await startTimer(phone, 'Plant room B');

  await phone.pressButton('Extend by 15 min');
  await expect(page.getByRole('timer', { name: '44 min left' })).toBeVisible();
  await stack.advanceClock(35 * 60);
  await phone.pressButton('I’m done');
  await expect(phone.getText('Timer stopped')).toBeVisible();
  await stack.advanceClock(15 * 60);

  expect(await stack.queryDatabase('SELECT id FROM panics')).toEqual([]);
});

test('a timer that expires while the phone is off raises a panic with its note', async ({
  phone,
  page,
  stack,
  dispatch,
}) => {
  const socket = await dispatch.connectSocket();
  await phone.launchSignedIn();
  await startTimer(phone, 'Plant room B');
  await expect(phone.getButton('I’m done')).toBeVisible();

  await page.goto('about:blank');
  await stack.advanceClock(30 * 60);

  expect(await socket.waitForEvent('panic:new')).toMatchObject({
    lastLat: null,
    triggers: [{ source: 'timer', note: 'Plant room B' }],
  });
  await page.goto('/');
  await expect(phone.getText('Sent by your safety timer')).toBeVisible();
});
