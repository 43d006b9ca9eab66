import { screen } from '@testing-library/react-native';

import { addPhoto, enterText, listPhotoFiles, pressControl, TIP_TEXT } from './tipActions';
import { DEFAULT_POSITION } from '../../../dev/fakes/location';
import { MAX_PHOTO_BYTE_COUNT } from '../../src/config/tips';
import {
  advanceSeconds,
  api,
  device,
  launchSignedIn,
  raisePanic,
  restartApp,
  setOnline,
} from '../support/testApp';

async function fillForm() {
  await pressControl('Hazard');
  await enterText('Description', TIP_TEXT);
}

beforeEach(async () => {
  await launchSignedIn();
  await pressControl('Report Tip');
});

test('a submitted tip reaches the server and opens the tip list', async () => {
  await fillForm();

  await pressControl('Submit tip');

  expect(api.tips.listTips()).toMatchObject([
    { category: 'hazard', text: TIP_TEXT, anonymous: false, lat: null },
  ]);
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

test('an empty form shows the error of each field and sends nothing', async () => {
  await pressControl('Submit tip');

  expect(screen.getByText('Choose what your tip is about.')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  expect(api.listRequests('POST /tips')).toEqual([]);
});

test('correcting a field clears its error', async () => {
  await pressControl('Submit tip');

  await enterText('Description', TIP_TEXT);

  expect(screen.queryByText('Write at least 10 characters.')).toBeNull();
});

test('valid photos with invalid text are not uploaded and stay in the draft', async () => {
  await pressControl('Hazard');
  await enterText('Description', 'Too short');
  await addPhoto('Choose from library');

  await pressControl('Submit tip');

  expect(api.listRequests('POST /tips')).toEqual([]);
  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  await fillForm();
  await addPhoto('Choose from library');
  await pressControl('Send anonymously');

  await restartApp();
  await pressControl('Report Tip');
  await pressControl('Submit tip');

  expect(api.tips.listTips()).toMatchObject([
    { category: 'hazard', text: TIP_TEXT, anonymous: true, photoUrls: [expect.any(String)] },
  ]);
});

test('a tip that is neither stored nor sent is reported and keeps its draft', async () => {
  await fillForm();
  await setOnline(false);
  device.storage.setWritesFailing(true);

  await pressControl('Submit tip');

  expect(screen.getByText(/This phone couldn’t save it/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TIP_TEXT)).toBeOnTheScreen();
});

test('a submission that ends during a panic leaves the panic screen open', async () => {
  await fillForm();
  device.storage.setWritesFailing(true);
  api.setFault('POST /tips', { kind: 'delay', delayMs: 4000 });
  await pressControl('Submit tip');

  await raisePanic();
  await advanceSeconds(2);

  expect(api.tips.listTips()).toHaveLength(1);
  expect(screen.getByText('Security notified')).toBeOnTheScreen();
});

test('the form offers a call to security', async () => {
  await pressControl('Call security');

  expect(device.links.getOpenedLinks()).toMatchObject([{ kind: 'dialer' }]);
});

describe('photos', () => {
  test('a fourth photo cannot be added', async () => {
    device.photoPicker.setSelection(2);

    await addPhoto('Choose from library');
    await addPhoto('Choose from library');

    expect(listPhotoFiles()).toHaveLength(3);
    expect(screen.queryByLabelText('Add photo')).toBeNull();
    expect(screen.getByText(/Up to 3 photos/)).toBeOnTheScreen();
  });

  test('a photo above 5 MiB is refused', async () => {
    device.photoPicker.setSelection(1, MAX_PHOTO_BYTE_COUNT + 1);

    await addPhoto('Choose from library');

    expect(screen.getByText(/over 5 MB/)).toBeOnTheScreen();
    expect(listPhotoFiles()).toEqual([]);
  });

  test('a photo that cannot be copied is reported', async () => {
    device.files.setWritesFailing(true);

    await addPhoto('Choose from library');

    expect(screen.getByText(/The photo couldn’t be added/)).toBeOnTheScreen();
  });

  test('removing a photo deletes its file', async () => {
    await addPhoto('Take a photo');

    await pressControl('Remove photo 1');

    expect(listPhotoFiles()).toEqual([]);
  });

  test('a denied camera permission can be requested again', async () => {
    device.permissions.setNextAnswer('camera', 'requestable');
    await addPhoto('Take a photo');

    await pressControl('Allow camera');

    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  test('a blocked camera permission offers the system settings', async () => {
    device.permissions.setState('camera', 'blocked');
    await addPhoto('Take a photo');

    await pressControl('Open settings');

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
  });
});

describe('location', () => {
  test('the position is measured only while the toggle is on', async () => {
    expect(device.location.getWatcherCount()).toBe(0);
    await pressControl('Attach my location');
    expect(device.location.getWatcherCount()).toBe(1);
    await pressControl('Attach my location');
    expect(device.location.getWatcherCount()).toBe(0);
  });

  test('the measured position is sent', async () => {
    await fillForm();
    await pressControl('Attach my location');
    await advanceSeconds(1);

    await pressControl('Submit tip');

    expect(api.tips.listTips()).toMatchObject([DEFAULT_POSITION]);
  });

  test('a tip is not submitted while its requested position is unknown', async () => {
    device.location.setSignal(false);
    await fillForm();
    await pressControl('Attach my location');

    await pressControl('Submit tip');

    expect(screen.getByText(/There’s no location to attach yet/)).toBeOnTheScreen();
    expect(api.listRequests('POST /tips')).toEqual([]);
  });
});
