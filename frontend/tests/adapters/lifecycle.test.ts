import { AppState, type AppStateStatus } from 'react-native';

import { lifecycleAdapter } from '../../src/adapters/expo/lifecycle';

function collectChanges(states: AppStateStatus[]) {
  AppState.currentState = 'active';
  const changes: boolean[] = [];
  lifecycleAdapter.onForegroundChange((isForeground) => changes.push(isForeground));
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  states.forEach((state) => emitState(state));
  return changes;
}

test('a system dialog does not count as leaving the app', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  expect(collectChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});
