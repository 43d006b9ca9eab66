import { createFakeDevice, type FakeDeviceOptions } from '../../../dev/fakes/createFakeDevice';

const MESSAGE = { title: 'Fire', body: 'Leave now', data: { kind: 'alert', id: '1' } } as const;

async function startTracking(options: FakeDeviceOptions = {}) {
  const { adapters, controls } = createFakeDevice({
    permissions: { location: 'granted' },
    ...options,
  });
  const handleFixes = jest.fn();
  adapters.location.defineTrackingTask(handleFixes);
  await adapters.location.startTrackingTask();
  return { adapters, controls, handleFixes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('files survive a restart', async () => {
  const { adapters, controls } = createFakeDevice();
  await adapters.files.writeFile('plans/fire.md', 'Don’t use the lifts');

  const restarted = createFakeDevice({ disk: controls.disk });

  expect(await restarted.adapters.files.readText('plans/fire.md')).toBe('Don’t use the lifts');
});

test('a killed process cannot write', () => {
  const { adapters, controls } = createFakeDevice();
  controls.dispose();

  void adapters.storage.setItem('panic', 'queued');

  expect(controls.storage.getEntries()).toEqual({});
});

test('a picked photo uploads as a JPEG of its reported size', async () => {
  const { adapters } = createFakeDevice();
  const [photo] = await adapters.photoPicker.pickPhotos('library', 3);
  await adapters.files.importFile(photo!.uri, 'tips/0.jpg');

  const part = await adapters.files.getJpegUploadPart('tips/0.jpg');

  expect([part.type, part.size]).toEqual(['image/jpeg', photo!.byteCount]);
});

test('tracking emits a fix each second until the process is killed', async () => {
  const { controls, handleFixes } = await startTracking();

  jest.advanceTimersByTime(3000);
  controls.dispose();
  jest.advanceTimersByTime(3000);

  expect(handleFixes).toHaveBeenCalledTimes(3);
});

test('withheld fixes arrive as one batch', async () => {
  const { controls, handleFixes } = await startTracking();
  controls.location.startBatching();
  jest.advanceTimersByTime(3000);

  await controls.location.flushBatch();

  expect(handleFixes.mock.calls.map(([fixes]) => fixes.length)).toEqual([3]);
});

test('the task registration survives a restart', async () => {
  const { controls } = await startTracking();
  controls.dispose();

  const restarted = createFakeDevice({ disk: controls.disk });

  expect(await restarted.adapters.location.isTrackingTaskRunning()).toBe(true);
});

test('Android rejects starting the task in the background', async () => {
  const { adapters, controls } = await startTracking({ platform: 'android' });

  controls.lifecycle.setForeground(false);

  await expect(adapters.location.startTrackingTask()).rejects.toThrow('background');
});

test('a push runs no listener in the background', () => {
  const { adapters, controls } = createFakeDevice();
  const listener = jest.fn();
  adapters.push.onMessage(listener);
  controls.lifecycle.setForeground(false);

  controls.push.deliverMessage(MESSAGE);

  expect(listener).not.toHaveBeenCalled();
});

test('a tap on a closed app reaches the next launch', () => {
  const { controls } = createFakeDevice();
  const listener = jest.fn();
  controls.dispose();
  controls.push.tapNotification(MESSAGE);

  createFakeDevice({ disk: controls.disk }).adapters.push.onOpen(listener);

  expect(listener).toHaveBeenCalledWith(MESSAGE);
});
