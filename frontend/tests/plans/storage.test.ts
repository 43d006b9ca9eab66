import { publishFirePlan } from './planFixtures';
import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  restartApp,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

const OLD_COPY = { texts: ['Old text'], imageNames: ['first'] };
const NEW_COPY = { texts: ['New text'], imageNames: ['second'] };

function getCopy() {
  const { plans, imageNames } = services.plans.store.getState();
  return { texts: plans?.map(({ body }) => body.split('\n')[0]), imageNames };
}

async function refreshPlans() {
  const { httpClient } = getUserServices().scope;
  await runAction(() => Promise.allSettled([services.plans.refreshPlans(httpClient)]));
}

async function restartOffline() {
  await setOnline(false);
  await restartApp({ isHeadless: true });
}

beforeEach(async () => {
  publishFirePlan('Old text', 'first');
  await launchSignedIn({ isHeadless: true });
  publishFirePlan('New text', 'second');
});

test('a launch stores the new copy and removes the unused image', async () => {
  await restartApp({ isHeadless: true });
  await restartOffline();

  expect(getCopy()).toEqual(NEW_COPY);
});

test('a withdrawn plan is removed with its image', async () => {
  api.content.plans = [];

  await refreshPlans();
  await restartOffline();

  expect(getCopy()).toEqual({ texts: [], imageNames: [] });
});

test('a stored image is not downloaded again', async () => {
  publishFirePlan('New text', 'first');

  await restartApp({ isHeadless: true });

  expect(api.listRequests('GET /plan-images/first')).toHaveLength(1);
});

test.each([
  { kind: 'error', status: 500 },
  { kind: 'captivePortal' },
  { kind: 'dropResponse' },
] as const)('a refresh that fails with $kind keeps the old copy', async (fault) => {
  api.setFault('GET /plans', fault);

  await refreshPlans();
  await restartOffline();

  expect(getCopy()).toEqual(OLD_COPY);
});

test('a refresh that is interrupted during an image download keeps the old copy', async () => {
  api.setFault('GET /plan-images/second', { kind: 'stall' });
  await refreshPlans();
  api.setFault('GET /plans', { kind: 'disconnect' });

  await restartApp({ isHeadless: true });

  expect(getCopy()).toEqual(OLD_COPY);
});

test('a stalled image delays newer text by at most 5 s', async () => {
  api.setFault('GET /plan-images/second', { kind: 'stall' });

  await refreshPlans();
  await advanceSeconds(5);

  expect(getCopy().texts).toEqual(NEW_COPY.texts);
});

test('the page of a captive portal is not stored as an image', async () => {
  api.setFault('GET /plan-images/second', { kind: 'captivePortal' });

  await refreshPlans();

  expect(getCopy()).toEqual({ texts: NEW_COPY.texts, imageNames: [] });
});

test('an image that the server lacks does not mark the app offline', async () => {
  api.content.planImages = {};

  await refreshPlans();

  expect(services.connectivity.getState().isOnline).toBe(true);
});

test('a failed image is retried in the background', async () => {
  api.setFault('GET /plan-images/second', { kind: 'error', status: 500 });
  await restartApp({ isHeadless: true });
  api.clearFault('GET /plan-images/second');

  jest.setSystemTime(Date.now() + 20_000);
  await advanceSeconds(1);

  expect(getCopy()).toEqual(NEW_COPY);
});

test('a failed write keeps the old copy on disk', async () => {
  device.files.setWritesFailing(true);

  await refreshPlans();
  await restartOffline();

  expect(getCopy()).toEqual(OLD_COPY);
});

test('a failed write is repeated although the server reports no change', async () => {
  device.files.setWritesFailing(true);
  await refreshPlans();
  device.files.setWritesFailing(false);

  await refreshPlans();
  await restartOffline();

  expect(getCopy()).toEqual(NEW_COPY);
});

test('a corrupt file is replaced by the next download', async () => {
  await services.adapters.files.writeFile('plans/plans.json', '{"body":');

  await restartApp({ isHeadless: true });
  await restartOffline();

  expect(getCopy()).toEqual(NEW_COPY);
});
