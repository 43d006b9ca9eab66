import { fireEvent, screen } from '@testing-library/react-native';

import { NEW_TIP_DRAFT_KEY, type TipContent } from '../../src/store/tipStore';
import type { ScreenRequest } from '../../src/types/navigation';
import {
  advanceSeconds,
  api,
  device,
  getUserServices,
  pressButton,
  restartApp,
  runAction,
} from '../support/testApp';

export const TIP_TEXT = 'The fire door in bay 2 is wedged open.';

type TipOptions = Partial<TipContent> & { photoCount?: number };

/** Submits through the service, so it also works headless. */
export async function submitTip({ photoCount = 0, ...overrides }: TipOptions = {}) {
  const { tips } = getUserServices();
  const content = { category: 'hazard', text: TIP_TEXT, position: null, anonymous: false } as const;
  device.photoPicker.setSelection(photoCount);
  await runAction(async () => {
    await tips.drafts.addPhotos(NEW_TIP_DRAFT_KEY, 'library');
    await tips.submitTip(NEW_TIP_DRAFT_KEY, { ...content, ...overrides });
  });
}

/** Resolves to the id of the tip. */
export async function deliverTip(options: TipOptions = {}) {
  await submitTip(options);
  return api.tips.listTips().at(-1)!.id;
}

/** Resolves to the id of the tip. */
export async function submitRefusedTip(options: TipOptions = {}) {
  api.setFault('POST /tips', { kind: 'error', status: 422, code: 'photo_not_jpeg' });
  await submitTip({ photoCount: 1, ...options });
  api.clearFault('POST /tips');
  return listQueuedTips().at(-1)!.id;
}

export function listQueuedTips() {
  return getUserServices().tips.outbox.tipQueue.getEntries();
}

export function listDeliveredTexts() {
  return api.tips.listTips().map(({ text }) => text);
}

export function listPhotoFiles() {
  return device.files.listPaths().filter((path) => path.startsWith('tips/'));
}

/** A new fake device reports a connection unless it is told otherwise. */
export async function restartOffline() {
  await restartApp({ isHeadless: true, beforeStart: ({ network }) => network.setConnected(false) });
}

/** Moves the clock without running the timers in between, then runs one deadline check. */
export async function skipSeconds(seconds: number) {
  jest.setSystemTime(Date.now() + (seconds - 1) * 1000);
  await advanceSeconds(1);
}

export async function openScreen(request: ScreenRequest) {
  await runAction(() => getUserServices().scope.openScreen(request));
}

export async function enterText(label: string, text: string) {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function pressControl(label: string) {
  await runAction(() => fireEvent.press(screen.getByLabelText(label)));
}

export async function addPhoto(source: 'Take a photo' | 'Choose from library') {
  await pressControl('Add photo');
  await pressButton(source);
}
