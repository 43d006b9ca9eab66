import { screen } from '@testing-library/react-native';

import { emitWalkState, launchInvitedWalk, mountScreen, skipMinutes } from './walkFlows';
import { api, device, pressButton, runAction } from '../support/testApp';

beforeEach(async () => {
  await launchInvitedWalk();
  await mountScreen('FriendWalk');
});

test('the time left counts down', async () => {
  await skipMinutes(5);

  expect(screen.getByText('9:59 left')).toBeOnTheScreen();
});

test('Send again and Share link pass on the same link', async () => {
  await pressButton('Send again');
  await pressButton('Share link');

  const body = expect.stringContaining(api.walks.walks[0].url);
  expect(device.links.getOpenedLinks()).toMatchObject([
    { kind: 'sms', body },
    { kind: 'share', body },
  ]);
});

test('tapping the push for an acceptance opens the destination screen', async () => {
  await pressButton('Back');
  await emitWalkState('accepted');
  const data = { kind: 'walk', id: api.walks.walks[0].id } as const;

  await runAction(() => device.push.tapNotification({ title: 'Accepted', body: '', data }));

  expect(screen.getByRole('button', { name: /Start walk/ })).toBeOnTheScreen();
});

test('Cancel walk ends the invitation', async () => {
  await pressButton('Cancel walk');

  expect(api.walks.walks).toMatchObject([{ state: 'ended' }]);
  expect(screen.getByText('Walk cancelled')).toBeOnTheScreen();
});

test.each([
  { state: 'declined', title: 'Declined' },
  { state: 'expired', title: 'Expired' },
] as const)('$title offers Retry with the same friend', async ({ state, title }) => {
  await emitWalkState(state);
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressButton('Retry');
  await pressButton('Send invitation');

  expect(api.walks.walks).toMatchObject([
    { state },
    { state: 'invited', friendContact: '+447700900123' },
  ]);
});
