import { fireEvent, screen } from '@testing-library/react-native';

import {
  launchAcceptedWalk,
  layOutMap,
  mountScreen,
  selectChip,
  SOUTH_GATE,
  typeText,
} from './walkFlows';
import { SitePlanView } from '../../src/components/map/SitePlanView';
import {
  advanceSeconds,
  api,
  device,
  pressButton,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

function dropPin(lat: number, lng: number) {
  return runAction(() => fireEvent(screen.getByTestId('site-map'), 'mapPress', { lat, lng }));
}

async function searchPlace(query: string) {
  await typeText('Search for a place', query);
  await advanceSeconds(0.5);
}

beforeEach(async () => {
  await launchAcceptedWalk();
  await mountScreen('FriendWalk');
});

test('a walk is completed on SitePlanView, the map of a build without a map key', async () => {
  await layOutMap();
  await pressButton(/^South Gate/);
  await pressButton('Start walk');
  await layOutMap();
  await advanceSeconds(1);
  expect(screen.UNSAFE_getByType(SitePlanView).props.userFix).toMatchObject({ lat: 52.2053 });

  await pressButton('Arrived');

  expect(api.walks.walks).toMatchObject([{ state: 'arrived', destLabel: 'South Gate' }]);
  expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
});

test('typing searches the server once the user pauses', async () => {
  api.content.mapPoints.push({ ...SOUTH_GATE, id: 'bus-stop', name: 'Bus stop' });
  await typeText('Search for a place', 'b');
  await searchPlace('bus');

  expect(screen.getByRole('button', { name: /Bus stop/ })).toBeOnTheScreen();
  expect(api.listRequests('GET /places').map(({ query }) => query.q)).toEqual(['bus']);
});

test('an offline search uses the stored map points', async () => {
  await setOnline(false);
  await searchPlace('south');

  expect(screen.getByText(/places saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /South Gate/ })).toBeOnTheScreen();
});

test('a dropped pin is the destination', async () => {
  await dropPin(52.21, 0.13);
  await pressButton('Start walk');

  expect(api.walks.walks).toMatchObject([{ state: 'active', destLat: 52.21, destLng: 0.13 }]);
});

test('a destination within 50 m gets a warning before Start', async () => {
  await dropPin(52.2057, 0.1218);
  await advanceSeconds(1);

  expect(screen.getByText(/already within 50 m/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start anyway' })).toBeEnabled();
});

test('Start is disabled until location is allowed', async () => {
  device.permissions.setState('location', 'requestable');
  await runAction(() => services.permissions.refreshPermissions());
  await selectChip('South Gate');
  expect(screen.getByRole('button', { name: 'Start walk' })).toBeDisabled();

  await pressButton('Allow location');

  expect(screen.getByRole('button', { name: 'Start walk' })).toBeEnabled();
});

test('a start that fails offline says so and keeps the destination', async () => {
  await selectChip('South Gate');
  await setOnline(false);
  await pressButton('Start walk');

  expect(screen.getByText('Couldn’t start.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'South Gate' })).toBeChecked();
  expect(device.location.isTracking()).toBe(false);
});
