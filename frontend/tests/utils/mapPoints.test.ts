import {
  formatRelativePosition,
  matchesQuery,
  omitLabelledBuildings,
  sortPoints,
} from '../../src/utils/mapPoints';
import {
  createBuilding,
  createFix,
  createPoint,
  createSitePlan,
  SITE_CENTER,
} from '../map/mapFixtures';

describe('matchesQuery', () => {
  test.each(['CAFE', 'aed café', "visitors' ", ''])('matches "%s"', (query) => {
    expect(matchesQuery('Visitors’ Café AED', query)).toBe(true);
  });

  test('requires every word', () => {
    expect(matchesQuery('Visitors’ Café AED', 'cafe gate')).toBe(false);
  });
});

describe('sortPoints', () => {
  const nearGate = createPoint('Gate 10', 'gate', 10, 0);
  const farGate = createPoint('Gate 2', 'gate', 90, 0);

  test('sorts by distance from the origin', () => {
    expect(sortPoints([farGate, nearGate], SITE_CENTER)).toEqual([nearGate, farGate]);
  });

  test('sorts by name without an origin', () => {
    expect(sortPoints([nearGate, farGate], null)).toEqual([farGate, nearGate]);
  });
});

describe('omitLabelledBuildings', () => {
  const sitePlan = createSitePlan(createBuilding('Canteen', 0, 0));
  const canteen = createPoint('Canteen', 'building', 0, 0);

  test('removes only buildings that the plan labels', () => {
    const others = [createPoint('Canteen', 'aed', 0, 0), createPoint('Annex', 'building', 90, 0)];

    expect(omitLabelledBuildings([canteen, ...others], sitePlan, null)).toEqual(others);
  });

  test('keeps the selected building', () => {
    expect(omitLabelledBuildings([canteen], sitePlan, canteen.id)).toEqual([canteen]);
  });
});

test('formatRelativePosition gives no direction within the accuracy of the fix', () => {
  expect(formatRelativePosition(createFix(5, 0), SITE_CENTER)).toEqual({
    distance: '5 m',
    direction: 'nearby',
  });
});
