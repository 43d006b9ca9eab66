import {
  computeDistanceM,
  findNearestPoint,
  formatDirection,
  formatDistance,
} from '../../src/utils/geo';
import { createCoordinates, SITE_CENTER } from '../map/mapFixtures';

describe('computeDistanceM', () => {
  test.each([
    ['one degree of latitude', { lat: 10, lng: 20 }, { lat: 11, lng: 20 }, 111_195],
    [
      'one degree across the antimeridian',
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
      111_195,
    ],
    ['antipodes', { lat: 40, lng: 0 }, { lat: -40, lng: 180 }, 20_015_114],
    ['equal positions', SITE_CENTER, SITE_CENTER, 0],
  ])('measures %s', (_name, origin, target, expectedM) => {
    expect(computeDistanceM(origin, target)).toBeCloseTo(expectedM, 0);
  });
});

describe('formatDistance', () => {
  test.each([
    [84.6, '85 m'],
    [999.6, '1 km'],
    [1240, '1.2 km'],
    [48_400, '48 km'],
    [5_586_484, '5,586 km'],
  ])('formats %d as %s', (metres, expected) => {
    expect(formatDistance(metres)).toBe(expected);
  });
});

describe('formatDirection', () => {
  test.each([
    [-5, 100, 'north'],
    [100, 100, 'north-east'],
    [100, 0, 'east'],
    [0, -100, 'south'],
    [-100, -100, 'south-west'],
  ])('names %d m east and %d m north as %s', (eastM, northM, expected) => {
    expect(formatDirection(SITE_CENTER, createCoordinates(eastM, northM))).toBe(expected);
  });
});

describe('findNearestPoint', () => {
  test('returns the nearest point with its distance', () => {
    const points = [createCoordinates(200, 0), createCoordinates(30, 40), createCoordinates(0, 90)];

    expect(findNearestPoint(points, SITE_CENTER)).toEqual({
      point: points[1],
      distanceM: expect.closeTo(50, 1),
    });
  });

  test('returns null without points', () => {
    expect(findNearestPoint([], SITE_CENTER)).toBeNull();
  });
});
