import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildPlan, publishFirePlan } from './planFixtures';
import {
  api,
  device,
  launchSignedIn,
  mountApp,
  pressButton,
  restartApp,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

const THIRTY_DAYS_MS = 30 * 24 * 3_600_000;

async function openFirePlan() {
  await pressButton('Plans');
  await pressButton(/Fire plan/);
}

async function pullToRefresh() {
  await runAction(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
}

function expectCompletePlan() {
  expect(screen.getByText('Leave at once.')).toBeOnTheScreen();
  expect(screen.getByText('Updated 14 Feb 2030')).toBeOnTheScreen();
  expect(screen.getByLabelText('Exit routes').props.source.uri).toContain(btoa('first'));
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
}

beforeEach(() => publishFirePlan('Leave at once.'));

test('a plan opens after a cold start offline, 30 days after a refresh and after a failed one', async () => {
  await launchSignedIn({ isHeadless: true });
  api.setFault('GET /plans', { kind: 'error', status: 500 });
  await restartApp({ isHeadless: true });
  await setOnline(false);
  jest.setSystemTime(Date.now() + THIRTY_DAYS_MS);
  await restartApp();

  await openFirePlan();

  expectCompletePlan();
});

test('a plan opens after a cold start while signed out', async () => {
  await launchSignedIn({ isHeadless: true });
  await runAction(() => services.session.signOut());
  await restartApp();

  await openFirePlan();

  expectCompletePlan();
});

test.each(['GET /plans', 'GET /me/summary'])('a failed first %s can be retried', async (route) => {
  api.setFault(route, { kind: 'error', status: 500 });
  await launchSignedIn();
  await pressButton('Plans');
  api.clearFault(route);

  await pressButton('Try again');

  expect(screen.getByText('Fire plan')).toBeOnTheScreen();
});

test('search works offline', async () => {
  api.content.plans.push(buildPlan('Flood plan', 'Move upstairs.\n\nMeet in the café.'));
  await launchSignedIn({ isHeadless: true });
  await setOnline(false);
  await mountApp();
  await pressButton('Plans');

  await runAction(() => fireEvent.changeText(screen.getByPlaceholderText('Search plans'), 'CAFE'));

  expect(screen.getByText('Meet in the café.')).toBeOnTheScreen();
  expect(screen.queryByText('Fire plan')).toBeNull();
});

describe('pull to refresh on an open plan', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await openFirePlan();
  });

  test('shows newer text with a failed image marked as missing', async () => {
    publishFirePlan('Use the east stairs.', 'second');
    api.setFault('GET /plan-images/second', { kind: 'error', status: 500 });

    await pullToRefresh();

    expect(screen.getByText('Use the east stairs.')).toBeOnTheScreen();
    expect(screen.getByText('This picture isn’t on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Saved on this phone')).toBeNull();
  });

  test('does not call the plan saved after a failed write', async () => {
    publishFirePlan('Use the east stairs.');
    device.files.setWritesFailing(true);

    await pullToRefresh();
    await setOnline(false);
    await pullToRefresh();

    expect(screen.getByText(/Couldn’t save the latest plans/)).toBeOnTheScreen();
    expect(screen.queryByText(/saved on this phone/i)).toBeNull();
  });

  test('explains that the plan is withdrawn', async () => {
    api.content.plans = [];

    await pullToRefresh();

    expect(screen.getByText('This plan isn’t on this phone')).toBeOnTheScreen();
  });
});
