import { act, renderHook } from '@testing-library/react-native';

import { createPoint } from './mapFixtures';
import { usePointSearch } from '../../src/hooks/usePointSearch';
import type { TabRoutes } from '../../src/types/navigation';

const aed = createPoint('Lobby AED', 'aed', 0, 0);
const assemblyPoint = createPoint('Assembly Point B', 'assembly', 40, 0);
const points = [aed, assemblyPoint];

function renderSearch(initialProps?: TabRoutes['Map']) {
  return renderHook((params: TabRoutes['Map']) => usePointSearch(points, params), { initialProps });
}

test('a pointId parameter clears the filters that would hide its point', () => {
  const { result, rerender } = renderSearch();
  act(() => result.current.changeCategory('aed'));
  act(() => result.current.changeQuery('lobby'));

  rerender({ pointId: assemblyPoint.id });

  expect(result.current).toMatchObject({
    selectedPointId: assemblyPoint.id,
    matchingPoints: points,
    isListOpen: false,
  });
});

test('navigating to the same pointId again selects it again', () => {
  const { result, rerender } = renderSearch({ pointId: assemblyPoint.id });
  act(() => result.current.selectPoint(aed));

  rerender({ pointId: assemblyPoint.id });

  expect(result.current.selectedPointId).toBe(assemblyPoint.id);
});

test('selecting a search result returns to the unfiltered map', () => {
  const { result } = renderSearch();
  act(() => result.current.changeQuery('lobby'));

  act(() => result.current.selectPoint(aed));

  expect(result.current).toMatchObject({ isListOpen: false, matchingPoints: points });
});
