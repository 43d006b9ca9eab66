import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  deliverTip,
  listPhotoFiles,
  listQueuedTips,
  openScreen,
  pressControl,
  submitRefusedTip,
  TIP_TEXT,
} from './tipActions';
import { NEW_TIP_DRAFT_KEY } from '../../src/store/tipStore';
import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  mountApp,
  pressButton,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

async function openList() {
  await mountApp();
  await openScreen({ name: 'Tips' });
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test('the list shows a skeleton until the first fetch ends', async () => {
  api.setFault('GET /me/summary', { kind: 'delay', delayMs: 1000 });
  await restartApp({ isHeadless: true });
  await openList();
  expect(screen.getByLabelText('Loading your tips')).toBeOnTheScreen();

  await advanceSeconds(1);

  expect(screen.getByText('No tips yet')).toBeOnTheScreen();
});

test('an offline list does not claim that there are no tips', async () => {
  await setOnline(false);
  await restartApp({ isHeadless: true });

  await openList();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('No tips yet')).toBeNull();
});

test('every page of named tips is fetched', async () => {
  for (let index = 0; index < 3; index += 1) await deliverTip();
  device.files.clear();
  await restartApp({ isHeadless: true });

  await openList();

  expect(screen.getAllByText(TIP_TEXT)).toHaveLength(3);
});

test('a named tip follows the server’s state', async () => {
  const tipId = await deliverTip();
  await openList();

  for (const [state, label] of [
    ['received', 'Received'],
    ['inReview', 'In review'],
    ['closed', 'Closed'],
  ] as const) {
    await runAction(() => api.tips.updateTip(tipId, { state }));
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

test('a late event does not restore an older state', async () => {
  const tipId = await deliverTip();
  const submittedTip = api.tips.listTips()[0]!;
  await advanceSeconds(1);
  await runAction(() => api.tips.updateTip(tipId, { state: 'closed' }));

  await runAction(() => api.emitEvent('tip:update', submittedTip));

  expect(getUserServices().tips.records.findTip(tipId)?.state).toBe('closed');
});

test('pull to refresh updates an anonymous tip', async () => {
  api.tips.updateTip(await deliverTip({ anonymous: true }), { state: 'inReview' });
  await openList();

  await runAction(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

  expect(screen.getByText('In review')).toBeOnTheScreen();
});

test('Home and the form count refused tips and unanswered questions', async () => {
  await deliverTip();
  api.tips.askQuestion(await deliverTip(), 'Which door?');
  await submitRefusedTip();
  await mountApp();

  await pressControl('Report Tip, 2 to check');

  expect(screen.getByLabelText('Your tips, 2 need your attention')).toBeOnTheScreen();
});

describe('a refused tip', () => {
  const position = { lat: 52.2, lng: 0.12 };

  beforeEach(async () => {
    await submitRefusedTip({ position, anonymous: true });
    await openList();
    await pressButton(/Not accepted/);
  });

  test('shows the reason', () => {
    expect(screen.getByText(/One of the photos couldn’t be read/)).toBeOnTheScreen();
  });

  test('is replaced by its edited version, with the original position', async () => {
    await pressControl('Edit tip');
    await pressControl('Remove photo 1');

    await pressControl('Submit tip');

    expect(api.tips.listTips()).toMatchObject([
      { text: TIP_TEXT, anonymous: true, photoUrls: [], ...position },
    ]);
    expect(listQueuedTips()).toEqual([]);
  });

  test('is edited without changing the draft of a new tip', async () => {
    const { drafts } = getUserServices().tips;
    drafts.updateDraft(NEW_TIP_DRAFT_KEY, { text: 'Another matter' });

    await pressControl('Edit tip');
    await pressControl('Submit tip');

    expect(drafts.getDraft(NEW_TIP_DRAFT_KEY).text).toBe('Another matter');
  });

  test('can be deleted, with its photos', async () => {
    await pressControl('Delete');
    await pressControl('Yes, delete it');

    expect(screen.getByText('No tips yet')).toBeOnTheScreen();
    expect(listPhotoFiles()).toEqual([]);
  });
});
