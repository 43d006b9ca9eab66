import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Path } from 'react-native-svg';

import {
  createBuilding,
  createCoordinates,
  createFix,
  createPoint,
  createSitePlan,
  layOutMap,
  MAP_SIZE,
  ROAD,
  SITE_CENTER,
} from './mapFixtures';
import type { SiteMapProps } from '../../src/adapters/siteMap';
import { FeatureLabelText } from '../../src/components/map/FeatureLabelText';
import { MarkerIcon } from '../../src/components/map/MarkerIcon';
import { SitePlanView } from '../../src/components/map/SitePlanView';

const sitePlan = createSitePlan(ROAD, createBuilding('Warehouse', -60, 0));
const aed = createPoint('Lobby AED', 'aed', 60, 60);
const gate = createPoint('South Gate', 'gate', 0, -100);
const points = [aed, gate];

function renderMap(props: SiteMapProps = {}) {
  render(<SitePlanView sitePlan={sitePlan} points={points} {...props} />);
  layOutMap();
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function fireGesture(testId: string, events: Record<string, number>[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await jest.runOnlyPendingTimersAsync();
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a marker is a button that reports its point', () => {
  const onPointPress = jest.fn();
  renderMap({ onPointPress });

  pressButton('Lobby AED, Defibrillator');

  expect(onPointPress.mock.calls).toEqual([[aed]]);
});

test('a press on a cluster zooms in until its points separate', () => {
  renderMap({ points: [aed, createPoint('Side Gate', 'gate', 75, 60)] });

  pressButton('Lobby AED, Defibrillator, and 1 more nearby');

  expect(screen.getByRole('button', { name: 'Side Gate, Gate' })).toBeOnTheScreen();
});

test('a press on the selected marker selects the next point at the same position', () => {
  const upstairsAed = createPoint('Upstairs AED', 'aed', 60, 60);
  const onPointPress = jest.fn();
  renderMap({ points: [aed, upstairsAed], selectedPointId: aed.id, onPointPress });

  pressButton(/Lobby AED/);

  expect(onPointPress.mock.calls).toEqual([[upstairsAed]]);
});

test('1,000 points mount fewer than 100 markers', () => {
  renderMap({
    points: Array.from({ length: 1000 }, (_, index) =>
      createPoint(`AED ${index}`, 'aed', (index % 25) * 20, Math.floor(index / 25) * 20),
    ),
  });

  expect(screen.UNSAFE_getAllByType(MarkerIcon).length).toBeLessThan(100);
});

test('a new fix re-renders no shape, label or point marker', () => {
  const getRenderedProps = () =>
    [Path, FeatureLabelText, MarkerIcon].flatMap((type) =>
      screen.root.findAllByType(type).map(({ props }) => props),
    );
  renderMap({ userFix: createFix(0, 0) });
  const previousProps = getRenderedProps();

  screen.rerender(<SitePlanView sitePlan={sitePlan} points={points} userFix={createFix(9, 9)} />);

  expect(getRenderedProps().filter((props) => previousProps.includes(props))).toHaveLength(5);
});

test('a label moves out from under the position dot', () => {
  renderMap({
    sitePlan: createSitePlan(createBuilding('Warehouse', 0, 0)),
    points: [],
    userFix: createFix(0, 0),
  });

  const { offsetY } = screen.UNSAFE_getByType(FeatureLabelText).props.label;

  expect(Math.abs(offsetY)).toBeGreaterThan(20);
});

test('a tap reports the coordinates under the finger, also with an empty site plan', async () => {
  const onMapPress = jest.fn();
  renderMap({ sitePlan: createSitePlan(), points: [], siteCenter: SITE_CENTER, onMapPress });

  await fireGesture('map-tap', [
    { state: State.ACTIVE, x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 },
  ]);

  expect(onMapPress.mock.calls).toEqual([
    [{ lat: expect.closeTo(SITE_CENTER.lat, 6), lng: expect.closeTo(SITE_CENTER.lng, 6) }],
  ]);
});

test('a drag unmounts the markers that leave the view', async () => {
  renderMap();

  await fireGesture('map-pan', [{ translationX: 0 }, { translationX: 10 }, { translationX: 900 }]);

  expect(screen.queryByRole('button', { name: /South Gate/ })).toBeNull();
});

test('a pinch out merges the markers', async () => {
  renderMap();

  await fireGesture('map-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 0.05 }]);

  expect(screen.getByRole('button', { name: /and 1 more nearby/ })).toBeOnTheScreen();
});

test('a destination has a flag and an arrival circle', () => {
  renderMap({ destination: createCoordinates(0, 50) });

  expect(screen.getByLabelText('Destination')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Circle).props.r).toBeGreaterThan(0);
});

test('a map that is not interactive has no controls', () => {
  renderMap({ points: [], interactive: false });

  expect(screen.queryAllByRole('button')).toEqual([]);
});
