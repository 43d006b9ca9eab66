import {
  createBuilding,
  createCoordinates,
  createPoint,
  createSitePlan,
  SITE_CENTER,
} from './mapFixtures';
import {
  MAX_SCALE,
  panCamera,
  toScreenOffset,
  zoomCamera,
} from '../../src/components/map/geometry/camera';
import { clusterPoints } from '../../src/components/map/geometry/clusters';
import { projectFeatures } from '../../src/components/map/geometry/features';
import { layOutLabels } from '../../src/components/map/geometry/labels';
import {
  projectCoordinates,
  projectLength,
  unprojectPosition,
} from '../../src/components/map/geometry/projection';

const center = projectCoordinates(SITE_CENTER);
const camera = { ...center, scale: 1 };

describe('projection', () => {
  test('unprojectPosition inverts projectCoordinates', () => {
    expect(unprojectPosition(center)).toEqual({
      lat: expect.closeTo(SITE_CENTER.lat, 9),
      lng: expect.closeTo(SITE_CENTER.lng, 9),
    });
  });

  test('projectLength agrees with projected positions', () => {
    const east = projectCoordinates(createCoordinates(50, 0));

    expect(projectLength(50, center)).toBeCloseTo(east.x - center.x, 2);
  });
});

describe('zoomCamera', () => {
  test('keeps the ground under the focal point in place', () => {
    const focalOffset = { x: 80, y: -120 };
    const ground = panCamera(camera, focalOffset);

    expect(toScreenOffset(zoomCamera(camera, 3, focalOffset), ground)).toEqual({
      x: expect.closeTo(80),
      y: expect.closeTo(-120),
    });
  });

  test('limits the scale', () => {
    expect(zoomCamera(camera, 1000, { x: 0, y: 0 }).scale).toBe(MAX_SCALE);
  });
});

describe('clusterPoints', () => {
  const gate = createPoint('Gate', 'gate', 0, 0);
  const aed = createPoint('AED', 'aed', 5, 0);

  test('draws the point of the more urgent category', () => {
    expect(clusterPoints([gate, aed], 1)).toMatchObject([{ point: aed, hiddenPoints: [gate] }]);
  });

  test('never hides the selected point', () => {
    expect(clusterPoints([gate, aed], 1, gate.id)).toMatchObject([{ point: gate }]);
  });

  test('assigns each of 1,000 points to exactly one cluster', () => {
    const points = Array.from({ length: 1000 }, (_, index) =>
      createPoint(`AED ${index}`, 'aed', (index * 37) % 600, (index * 91) % 401),
    );

    const members = clusterPoints(points, 1).flatMap(({ point, hiddenPoints }) => [
      point,
      ...hiddenPoints,
    ]);

    expect(members.map(({ id }) => id).sort()).toEqual(points.map(({ id }) => id).sort());
  });
});

describe('layOutLabels', () => {
  const features = projectFeatures(createSitePlan(createBuilding('Warehouse', 0, 0)));

  test('moves a label clear of a marker', () => {
    expect(layOutLabels(features, [center], camera)).toMatchObject([{ offsetY: 28 }]);
  });

  test('omits a label that is much wider than its feature', () => {
    expect(layOutLabels(features, [], { ...camera, scale: 0.2 })).toEqual([]);
  });

  test('separates labels that would overlap', () => {
    const sitePlan = createSitePlan(
      createBuilding('Store A', 0, 0),
      createBuilding('Store B', 9, 0),
    );

    expect(layOutLabels(projectFeatures(sitePlan), [], camera)).toMatchObject([
      { offsetY: 0 },
      { offsetY: 14 },
    ]);
  });
});

test('projectFeatures winds a hole against its outer ring', () => {
  const building = createBuilding('Cloister', 0, 0);
  const ring = building.geometry.coordinates[0] as [number, number][];

  const [feature] = projectFeatures(
    createSitePlan({ ...building, geometry: { type: 'Polygon', coordinates: [ring, ring] } }),
  );

  expect(feature!.holes).toEqual([[...feature!.outline].reverse()]);
});
