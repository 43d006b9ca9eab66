import { screen } from '@testing-library/react-native';

import {
  listDeliveredTexts,
  listPhotoFiles,
  listQueuedTips,
  openScreen,
  restartOffline,
  skipSeconds,
  submitRefusedTip,
  submitTip,
  TIP_TEXT,
} from './tipActions';
import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  launchSignedIn,
  mountApp,
  raisePanic,
  restartApp,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

/** Returns a file whose stream yields one byte a second. */
function createSlowPhoto(byteCount: number) {
  async function* stream() {
    for (let index = 0; index < byteCount; index += 1) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      yield new Uint8Array(1);
    }
  }
  return Object.assign(new File([new Uint8Array(byteCount)], 'photo.jpg'), { stream });
}

beforeEach(() => launchSignedIn({ isHeadless: true }));

test('offline tips are sent in order, with their photos, after a restart', async () => {
  await setOnline(false);
  await submitTip({ text: 'The first tip', photoCount: 3 });
  await submitTip({ text: 'The second tip' });
  await restartOffline();

  await setOnline(true);

  expect(listDeliveredTexts()).toEqual(['The first tip', 'The second tip']);
  expect(api.tips.listTips()[0]!.photoUrls).toHaveLength(3);
});

test('a tip whose response is lost is stored once', async () => {
  api.setFault('POST /tips', { kind: 'dropResponse' });
  await submitTip({ anonymous: true });
  api.clearFault('POST /tips');

  await skipSeconds(10);

  expect(listQueuedTips()).toEqual([]);
  expect(listDeliveredTexts()).toEqual([TIP_TEXT]);
});

test('a queued tip that a sync returns is not uploaded again', async () => {
  api.setFault('POST /tips', { kind: 'dropResponse' });
  await submitTip();
  await runAction(() => getUserServices().tips.refreshAllTips());

  await skipSeconds(10);

  expect(listQueuedTips()).toEqual([]);
  expect(api.listRequests('POST /tips')).toHaveLength(1);
});

test('a missing photo file refuses its tip and blocks no later tip', async () => {
  await setOnline(false);
  await submitTip({ text: 'The first tip', photoCount: 1 });
  await submitTip({ text: 'The second tip' });
  device.files.clear();

  await setOnline(true);

  expect(listQueuedTips()).toMatchObject([{ refusal: { code: 'photo_missing' } }]);
  expect(listDeliveredTexts()).toEqual(['The second tip']);
});

describe('upload timeout', () => {
  test('a three-photo upload that takes over 40 s succeeds in one request', async () => {
    jest
      .spyOn(services.adapters.files, 'getJpegUploadPart')
      .mockImplementation(async () => createSlowPhoto(14));
    await submitTip({ photoCount: 3 });
    await advanceSeconds(40);
    expect(api.tips.listTips()).toEqual([]);

    await advanceSeconds(3);

    expect(api.listRequests('POST /tips')).toHaveLength(1);
    expect(api.tips.listTips().map(({ photoUrls }) => photoUrls.length)).toEqual([3]);
  });

  test('an upload is retried after 10 s without progress', async () => {
    api.setFault('POST /tips', { kind: 'stall' });
    await submitTip();
    await advanceSeconds(9);
    expect(api.listRequests('POST /tips')).toHaveLength(1);

    await advanceSeconds(3);

    expect(api.listRequests('POST /tips')).toHaveLength(2);
  });

  test('an upload whose send buffer takes 15 s to drain succeeds on the second attempt', async () => {
    api.setFault('POST /tips', { kind: 'delay', delayMs: 15_000 });
    await submitTip({ photoCount: 1 });

    await advanceSeconds(28);

    expect(api.listRequests('POST /tips')).toHaveLength(2);
    expect(listQueuedTips()).toEqual([]);
  });
});

describe('photo files', () => {
  test('are deleted after delivery', async () => {
    await setOnline(false);
    await submitTip({ photoCount: 2 });
    expect(listPhotoFiles()).toHaveLength(2);

    await setOnline(true);

    expect(listPhotoFiles()).toEqual([]);
  });

  test('without a draft or a queued tip are deleted at launch', async () => {
    await getUserServices().tips.photos.importUpload('data:image/jpeg;base64,AAAA');

    await restartApp({ isHeadless: true });

    expect(listPhotoFiles()).toEqual([]);
  });

  test('are kept when the queue cannot be read', async () => {
    await setOnline(false);
    await submitTip({ photoCount: 2 });
    const queueKey = `user.${getUserServices().scope.user.id}.tipQueue`;
    await services.adapters.storage.setItem(queueKey, 'invalid JSON');

    await restartApp({ isHeadless: true });

    expect(listQueuedTips()).toEqual([]);
    expect(listPhotoFiles()).toHaveLength(2);
  });
});

describe('when one queued tip is refused and the next stalls', () => {
  beforeEach(async () => {
    await submitRefusedTip({ text: 'The refused tip' });
    api.setFault('POST /tips', { kind: 'stall' });
    await submitTip({ text: 'The stalled tip' });
    await submitTip({ text: 'The last tip' });
  });

  test('a panic is sent at once', async () => {
    await raisePanic();

    expect(api.panics.events).toHaveLength(1);
  });

  test('the list shows the status of each tip', async () => {
    await mountApp();
    await openScreen({ name: 'Tips' });

    expect(screen.getByRole('button', { name: /refused tip/ })).toHaveTextContent(/Not accepted/);
    expect(screen.getByRole('button', { name: /stalled tip/ })).toHaveTextContent(/Sending/);
    expect(screen.getByRole('button', { name: /last tip/ })).toHaveTextContent(/Not sent yet/);
  });

  test('the later tips follow in order', async () => {
    api.clearFault('POST /tips');

    await advanceSeconds(12);

    expect(listDeliveredTexts()).toEqual(['The stalled tip', 'The last tip']);
  });
});
