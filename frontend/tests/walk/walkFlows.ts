import { fireEvent, screen } from '@testing-library/react-native';

import type { MapPoint, WalkState } from '../../src/types/generated';
import type { Recipient } from '../../src/types/recipient';
import {
  advanceSeconds,
  api,
  getUserServices,
  launchSignedIn,
  mountApp,
  runAction,
} from '../support/testApp';

export const ALEX: Recipient = { channel: 'sms', address: '+447700900123', name: 'Alex' };

/** 235 m south of the phone's initial position. */
export const SOUTH_GATE: MapPoint = {
  id: 'south-gate',
  name: 'South Gate',
  category: 'gate',
  lat: 52.203187,
  lng: 0.1218,
  description: null,
  floor: null,
};

export async function launchInvitedWalk() {
  api.content.mapPoints = [SOUTH_GATE];
  await launchSignedIn({ isHeadless: true });
  await runAction(() => getUserServices().walk.inviteFriend(ALEX));
}

export async function launchAcceptedWalk() {
  await launchInvitedWalk();
  await emitWalkState('accepted');
}

export async function launchActiveWalk() {
  await launchAcceptedWalk();
  const destination = { ...SOUTH_GATE, label: SOUTH_GATE.name, pointId: SOUTH_GATE.id };
  await runAction(() => getUserServices().walk.startWalk(getWalkId(), destination));
  await advanceSeconds(2);
}

export function getWalkId() {
  return api.walks.walks[0].id;
}

export function emitWalkState(state: WalkState) {
  return runAction(() => api.emitEvent('walk:update', api.walks.setState(state)));
}

/** Mounts a headless app on the given screen. */
export async function mountScreen(name: 'FriendWalk' | 'ShareLocation') {
  getUserServices().scope.openScreen({ name });
  await mountApp();
}

export function typeText(label: string, text: string) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function selectChip(name: string) {
  return runAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

export function layOutMap() {
  const nativeEvent = { layout: { width: 390, height: 700 } };
  return runAction(() => fireEvent(screen.getByTestId('site-map'), 'layout', { nativeEvent }));
}

export async function skipMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await advanceSeconds(1);
}
