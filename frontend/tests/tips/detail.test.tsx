import { screen } from '@testing-library/react-native';

import { deliverTip, enterText, openScreen, pressControl, restartOffline } from './tipActions';
import {
  api,
  device,
  getUserServices,
  killApp,
  launchApp,
  launchSignedIn,
  mountApp,
  restartApp,
  runAction,
  setOnline,
} from '../support/testApp';

const QUESTION = 'Which side of the bay?';
const ANSWER = 'The north side.';

async function openDetail(tipId: string) {
  await mountApp();
  await openScreen({ name: 'TipDetail', params: { tipId } });
}

async function sendAnswer() {
  await enterText('Your reply', ANSWER);
  await pressControl('Send reply');
}

function listReplyTexts() {
  return api.tips.listTips()[0]!.replies.map(({ text }) => text);
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test('a tapped push opens the question from a cold start', async () => {
  const tipId = await deliverTip();
  await killApp();
  api.tips.askQuestion(tipId, QUESTION);
  device.push.tapNotification({ title: 'Tip', body: '', data: { kind: 'tip', id: tipId } });

  await launchApp({ disk: device.disk });

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('an unknown tipId shows that the tip is absent', async () => {
  await openDetail('unknown');

  expect(screen.getByText('This tip isn’t here')).toBeOnTheScreen();
});

describe('photos', () => {
  test('a failed download of an anonymous tip’s photo can be retried', async () => {
    const tipId = await deliverTip({ anonymous: true, photoCount: 1 });
    api.setFault(`GET /tips/${tipId}/photos/0`, { kind: 'disconnect' });
    await openDetail(tipId);
    api.clearFault(`GET /tips/${tipId}/photos/0`);

    await pressControl('Photo 1 couldn’t be loaded. Retry');

    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('a download refreshes an expired access token', async () => {
    const tipId = await deliverTip({ photoCount: 1 });
    api.accounts.expireAccessTokens();

    const photo = { origin: 'server', path: `/tips/${tipId}/photos/0` } as const;
    const uri = await getUserServices().tips.photos.loadPhoto(tipId, photo);

    expect(uri).toContain('base64,/9j/');
  });
});

describe('a question on an anonymous tip', () => {
  let tipId: string;

  beforeEach(async () => {
    tipId = await deliverTip({ anonymous: true });
    api.tips.askQuestion(tipId, QUESTION);
    await openDetail(tipId);
  });

  test('is answered through the lookup token', async () => {
    await sendAnswer();

    expect(listReplyTexts()).toEqual([QUESTION, ANSWER]);
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('');
  });

  test('an offline answer is queued and sent after a restart', async () => {
    await setOnline(false);
    await sendAnswer();
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();

    await restartOffline();
    await setOnline(true);

    expect(listReplyTexts()).toEqual([QUESTION, ANSWER]);
  });

  test('an answer clears the badge on Home', async () => {
    await sendAnswer();

    await pressControl('Back');

    expect(screen.getByLabelText('Report Tip')).toBeOnTheScreen();
  });

  test('a refused answer shows its reason until it is deleted', async () => {
    api.setFault(`POST /tips/${tipId}/replies`, { kind: 'error', status: 409, code: 'tip_closed' });
    await sendAnswer();
    expect(screen.getByText('Not sent. Security has closed this tip.')).toBeOnTheScreen();

    await pressControl('Delete reply');

    expect(screen.queryByText(ANSWER)).toBeNull();
  });

  test('an answer that is neither stored nor sent stays in the field', async () => {
    await setOnline(false);
    device.storage.setWritesFailing(true);

    await sendAnswer();

    expect(screen.getByText(/couldn’t save your reply/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(ANSWER);
  });

  test('the draft of an answer survives a restart', async () => {
    await enterText('Your reply', ANSWER);

    await restartApp({ isHeadless: true });
    await openDetail(tipId);

    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue(ANSWER);
  });

  test('cannot be answered once the tip is closed', async () => {
    await runAction(() => api.tips.updateTip(tipId, { state: 'closed' }));

    await pressControl('Check for replies');

    expect(screen.queryByLabelText('Your reply')).toBeNull();
  });
});
