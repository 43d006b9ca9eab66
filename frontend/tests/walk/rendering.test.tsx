import { launchActiveWalk, mountScreen } from './walkFlows';
import { device, runAction } from '../support/testApp';

const mockRecordRender = jest.fn();

// Every part of the screen except the map contains an AppText, so its Profiler sees each re-render.
jest.mock('../../src/components/common/AppText', () => {
  const { Profiler } = jest.requireActual('react');
  const original = jest.requireActual('../../src/components/common/AppText');
  return {
    ...original,
    AppText: (props: { children: unknown }) => (
      <Profiler id="text" onRender={() => mockRecordRender(props.children)}>
        <original.AppText {...props} />
      </Profiler>
    ),
  };
});

test('a fix re-renders the distance and no other text', async () => {
  await launchActiveWalk();
  await mountScreen('FriendWalk');
  mockRecordRender.mockClear();

  const fix = { lat: 52.2044, lng: 0.1218, accuracyM: 8, at: new Date().toISOString() };
  await runAction(() => device.location.deliverFixes([fix]));

  expect(mockRecordRender.mock.calls.flat()).toEqual(['135 m', 'left']);
});
