import { screen } from '@testing-library/react-native';

import { publishAlert } from './alertActions';
import type { MapPoint } from '../../src/types/generated';
import { advanceSeconds, api, launchSignedIn } from '../support/testApp';

const POINT: MapPoint = {
  id: 'point-b',
  name: 'Assembly Point B',
  category: 'assembly',
  lat: 52.2062,
  lng: 0.1218,
  description: null,
  floor: null,
};
const PLAN = {
  id: 'fire',
  title: 'Fire evacuation plan',
  body: 'Leave at once.',
  version: 1,
  updatedAt: '2030-03-01T09:00:00Z',
  images: [],
};
const CONTENT_IDS = { assemblyPointId: POINT.id, planId: PLAN.id };

test('an assembly point that is not stored is downloaded, and shown with its distance', async () => {
  await launchSignedIn();
  api.content.mapPoints = [POINT];

  await publishAlert({ assemblyPointId: POINT.id });
  await advanceSeconds(1);

  expect(screen.getByRole('button', { name: /Assembly Point B/ })).toHaveTextContent(/100 m north/);
});

test('a plan that is not stored is downloaded', async () => {
  await launchSignedIn();
  api.content.plans = [PLAN];

  await publishAlert({ planId: PLAN.id });

  expect(screen.getByRole('button', { name: /Fire evacuation plan/ })).toHaveTextContent(
    /Saved on this phone/,
  );
});

test('stored content is not downloaded again for an alert', async () => {
  api.content.mapPoints = [POINT];
  api.content.plans = [PLAN];
  await launchSignedIn({ isHeadless: true });

  await publishAlert(CONTENT_IDS);

  expect(api.listRequests('GET /map-points')).toHaveLength(1);
});

test('a deleted plan and assembly point are shown as unavailable', async () => {
  await launchSignedIn();

  await publishAlert(CONTENT_IDS);

  expect(screen.getAllByText('Not available on this phone')).toHaveLength(2);
});
