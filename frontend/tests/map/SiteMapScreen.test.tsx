import { fireEvent, screen } from '@testing-library/react-native';

import {
  createBuilding,
  createCoordinates,
  createPoint,
  createSitePlan,
  layOutMap,
} from './mapFixtures';
import {
  advanceSeconds,
  api,
  device,
  launchSignedIn,
  openTab,
  pressButton,
  restartApp,
  runAction,
  services,
  setOnline,
} from '../support/testApp';

const laboratoryAed = {
  ...createPoint('Laboratory AED', 'aed', 60, 60),
  floor: 'Ground floor',
  description: 'Beside the reception desk',
};

beforeEach(() => {
  api.content.sitePlan = createSitePlan(createBuilding('Laboratory', 60, 60));
  api.content.mapPoints = [
    createPoint('Café Gate', 'gate', 0, -120),
    laboratoryAed,
    createPoint('Assembly Point B', 'assembly', 40, 0),
  ];
});

async function openMap(options?: Parameters<typeof launchSignedIn>[0]) {
  await launchSignedIn(options);
  await openTab('Map');
  await advanceSeconds(1);
}

function searchFor(query: string) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText('Search the site'), query));
}

function getListedNames() {
  return screen
    .queryAllByText(/^(Café Gate|Laboratory AED|Assembly Point B)$/)
    .map(({ props }) => props.children);
}

describe('card', () => {
  test('shows the nearest point until one is selected', async () => {
    await openMap();

    expect(screen.getByText('Nearest')).toBeOnTheScreen();
    expect(screen.getByText('Assembly Point B')).toBeOnTheScreen();
  });

  test('shows the floor, description, distance and direction of a pressed marker', async () => {
    await openMap();
    layOutMap();

    await pressButton(/Laboratory AED/);

    expect(screen.getByText('Ground floor · Beside the reception desk')).toBeOnTheScreen();
    expect(screen.getByText('85 m')).toBeOnTheScreen();
    expect(screen.getByText('north-east')).toBeOnTheScreen();
  });

  test('updates the distance as the user moves', async () => {
    await openMap();

    device.location.setPosition(createCoordinates(15, 0));
    await advanceSeconds(1);

    expect(screen.getByText('25 m')).toBeOnTheScreen();
  });
});

describe('search and filter', () => {
  test('a category hides the markers of the others', async () => {
    await openMap();
    layOutMap();

    await runAction(() => fireEvent.press(screen.getByRole('radio', { name: 'AEDs' })));

    expect(screen.getByLabelText(/Laboratory AED/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Assembly Point B/)).toBeNull();
  });

  test('the list is sorted by distance', async () => {
    await openMap();

    await pressButton('Show list');

    expect(getListedNames()).toEqual(['Assembly Point B', 'Laboratory AED', 'Café Gate']);
  });

  test.each([
    ['cafe', 'Café Gate'],
    ['defib', 'Laboratory AED'],
  ])('"%s" finds %s', async (query, expectedName) => {
    await openMap();

    await searchFor(query);

    expect(getListedNames()).toEqual([expectedName]);
  });

  test('a search without matches says so', async () => {
    await openMap();

    await searchFor('helipad');

    expect(screen.getByText('No places found')).toBeOnTheScreen();
  });
});

describe('position', () => {
  test('is watched only while the tab is focused', async () => {
    await openMap();
    expect(device.location.getWatcherCount()).toBe(1);

    await openTab('Home');

    expect(device.location.getWatcherCount()).toBe(0);
  });

  test('appears once the user allows location', async () => {
    await openMap({ permissions: { location: 'requestable' } });

    await pressButton('Allow');
    await advanceSeconds(1);

    expect(screen.getByText('40 m')).toBeOnTheScreen();
  });

  test('Allow opens the system settings when location is blocked', async () => {
    await openMap({ permissions: { location: 'blocked' } });

    await pressButton('Allow');

    expect(device.permissions.getSettingsOpenCount()).toBe(1);
  });

  test('a coarse fix names no nearest point', async () => {
    await openMap();

    device.location.setPosition({ ...createCoordinates(0, 0), accuracyM: 800 });
    await advanceSeconds(1);

    expect(screen.getByText(/too weak to show distances/)).toBeOnTheScreen();
    expect(screen.queryByText('Nearest')).toBeNull();
  });
});

describe('states', () => {
  test('the saved map opens after a restart without a network', async () => {
    await launchSignedIn();
    await advanceSeconds(2);
    api.setReachable(false);
    await restartApp();
    await setOnline(false);

    await openTab('Map');
    await advanceSeconds(1);

    expect(screen.getByText('Offline. Showing the saved map.')).toBeOnTheScreen();
    expect(screen.getByText('Assembly Point B')).toBeOnTheScreen();
  });

  test('a map that could not be written is not called saved', async () => {
    await launchSignedIn();
    device.files.setWritesFailing(true);
    await runAction(() => services.content.queryClient.invalidateQueries());
    await advanceSeconds(2);
    await setOnline(false);

    await openTab('Map');
    await advanceSeconds(1);

    expect(screen.getByText(/Couldn’t save the map/)).toBeOnTheScreen();
  });

  test('a skeleton shows during the first download', async () => {
    api.setFault('GET /map-points', { kind: 'stall' });

    await openMap();

    expect(screen.getByLabelText('Loading map')).toBeOnTheScreen();
  });

  test('Try again recovers from a failed first download', async () => {
    api.setFault('GET /map-points', { kind: 'error', status: 503 });
    await openMap();
    api.clearFault('GET /map-points');

    await pressButton('Try again');

    expect(screen.getByLabelText('Search the site')).toBeOnTheScreen();
  });

  test('the points stay usable when the site plan fails to load', async () => {
    api.setFault('GET /site-plan', { kind: 'error', status: 503 });

    await openMap();

    expect(screen.getByText('Couldn’t load the buildings and roads.')).toBeOnTheScreen();
    expect(screen.getByText('Assembly Point B')).toBeOnTheScreen();
  });

  test('a site without a map says so', async () => {
    api.content.mapPoints = [];
    api.content.sitePlan = createSitePlan();

    await openMap();

    expect(screen.getByText('No map yet')).toBeOnTheScreen();
  });
});

test('the floating button raises a panic', async () => {
  await openMap();

  await pressButton('Panic');
  await advanceSeconds(3);

  expect(api.listRequests('POST /panics')).toHaveLength(1);
});
