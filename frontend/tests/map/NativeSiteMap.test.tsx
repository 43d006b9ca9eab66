import { fireEvent, render, screen } from '@testing-library/react-native';
import type { Region } from 'react-native-maps';

import {
  createBuilding,
  createCoordinates,
  createFix,
  createPoint,
  createSitePlan,
  layOutMap,
  ROAD,
} from './mapFixtures';
import { NativeSiteMap } from '../../src/adapters/expo/NativeSiteMap';
import type { SiteMapProps } from '../../src/adapters/siteMap';
import { lightColors } from '../../src/theme';
import type { Coordinates } from '../../src/types/geo';

const mockAnimateToRegion = jest.fn<void, [Region, number]>();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createMock = (testID: string) =>
    function MapMock({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createMock('map-view'),
    Circle: createMock('circle'),
    Marker: createMock('marker'),
    Polygon: createMock('polygon'),
    Polyline: createMock('polyline'),
  };
});

const sitePlan = createSitePlan(ROAD, createBuilding('Warehouse', -60, 0));
const points = [createPoint('Lobby AED', 'aed', 60, 60)];
const destination = createCoordinates(0, 100);

function createMap(props: SiteMapProps) {
  return <NativeSiteMap sitePlan={sitePlan} points={points} {...props} />;
}

function renderMap(props: SiteMapProps = {}) {
  render(createMap(props));
  layOutMap();
  const mapView = screen.getByTestId('map-view');
  fireEvent(mapView, 'mapReady');
  mockAnimateToRegion.mockClear();
  return mapView;
}

function createWalkProps(eastM: number, id = 'walk'): SiteMapProps {
  const userFix = createFix(eastM, 0);
  return { userFix, destination, cameraTarget: { id, positions: [userFix, destination] } };
}

/** Apple Maps reports a drag as a touch, then a region without `isGesture`. */
function dragMap() {
  const mapView = screen.getByTestId('map-view');
  fireEvent(mapView, 'touchStart');
  fireEvent(mapView, 'regionChangeComplete', { ...mapView.props.initialRegion, longitude: 1 }, {});
}

function isInLastRegion({ lat, lng }: Coordinates) {
  const [region] = mockAnimateToRegion.mock.lastCall!;
  return (
    Math.abs(lat - region.latitude) < region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) < region.longitudeDelta / 2
  );
}

describe('overlays', () => {
  test('the site plan is drawn in the theme colours, in its own order', () => {
    renderMap();

    expect(screen.getByTestId('polyline').props).toMatchObject({
      strokeColor: lightColors.map.road,
      zIndex: 0,
    });
    expect(screen.getByTestId('polygon').props).toMatchObject({
      fillColor: lightColors.map.building,
      zIndex: 1,
    });
  });

  test('the fix has a circle of its accuracy', () => {
    const userFix = createFix(10, 20);
    renderMap({ userFix });

    expect(screen.getByTestId('circle').props).toMatchObject({
      center: { latitude: userFix.lat, longitude: userFix.lng },
      radius: userFix.accuracyM,
    });
  });

  test('the destination has a circle of 50 m', () => {
    renderMap({ destination });

    expect(screen.getByTestId('circle').props.radius).toBe(50);
  });

  test('the trail is a line through its positions', () => {
    renderMap({
      sitePlan: undefined,
      trail: [
        { lat: 1, lng: 2 },
        { lat: 3, lng: 4 },
      ],
    });

    expect(screen.getByTestId('polyline').props.coordinates).toEqual([
      { latitude: 1, longitude: 2 },
      { latitude: 3, longitude: 4 },
    ]);
  });
});

describe('presses', () => {
  const coordinate = { latitude: 52.2, longitude: 0.12 };

  test('a marker is a button that reports its point', () => {
    const onPointPress = jest.fn();
    renderMap({ onPointPress });

    fireEvent.press(screen.getByRole('button', { name: 'Lobby AED, Defibrillator' }));

    expect(onPointPress.mock.calls).toEqual([points]);
  });

  test.each([
    ['press', [[{ lat: 52.2, lng: 0.12 }]]],
    ['marker-press', []],
  ])('the action %s calls onMapPress with %j', (action, expectedCalls) => {
    const onMapPress = jest.fn();

    fireEvent.press(renderMap({ onMapPress }), { nativeEvent: { action, coordinate } });

    expect(onMapPress.mock.calls).toEqual(expectedCalls);
  });

  test('a map that is not interactive neither scrolls nor zooms', () => {
    expect(renderMap({ interactive: false }).props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
    });
  });
});

describe('camera', () => {
  test('edgePadding becomes mapPadding', () => {
    const mapView = renderMap({ edgePadding: { top: 100, bottom: 200 } });

    expect(mapView.props.mapPadding).toEqual({ top: 100, bottom: 200, left: 0, right: 0 });
  });

  test('keeps the user and the destination in view far outside the site plan', () => {
    renderMap(createWalkProps(0));

    screen.rerender(createMap(createWalkProps(5000)));

    expect([createFix(5000, 0), destination].map(isInLastRegion)).toEqual([true, true]);
  });

  test('stays still for a fix that is already in view', () => {
    renderMap(createWalkProps(0));

    screen.rerender(createMap(createWalkProps(10)));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test('stops following after a drag', () => {
    renderMap(createWalkProps(0));
    dragMap();

    screen.rerender(createMap(createWalkProps(5000)));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test('Recentre resumes following', () => {
    renderMap(createWalkProps(0));
    dragMap();

    fireEvent.press(screen.getByRole('button', { name: 'Recentre the map' }));

    expect(isInLastRegion(destination)).toBe(true);
  });

  test('a new target id resumes following', () => {
    renderMap(createWalkProps(0));
    dragMap();

    screen.rerender(createMap(createWalkProps(0, 'second walk')));

    expect(isInLastRegion(destination)).toBe(true);
  });

  test.each([
    ['Zoom in', 0.5],
    ['Zoom out', 2],
  ])('%s multiplies the span by %d', (name, expectedRatio) => {
    const { initialRegion } = renderMap().props;

    fireEvent.press(screen.getByRole('button', { name }));

    const [region] = mockAnimateToRegion.mock.lastCall!;
    expect(region.longitudeDelta / initialRegion.longitudeDelta).toBeCloseTo(expectedRatio);
  });
});
