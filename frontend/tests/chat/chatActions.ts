import { fireEvent, screen } from '@testing-library/react-native';

import { api, getUserServices, launchSignedIn, pressButton, runAction } from '../support/testApp';

export async function launchChat() {
  await launchSignedIn();
  await pressButton(/^Chat/);
}

export function getComposer() {
  return screen.getByLabelText('Message dispatch');
}

export function typeDraft(text: string) {
  return runAction(() => fireEvent.changeText(getComposer(), text));
}

/** Works without a screen. */
export function sendMessages(...texts: string[]) {
  return runAction(() => texts.forEach((text) => getUserServices().chat.sendMessage(text)));
}

/** Stores replies named "Reply 1" and so on, without telling the app. */
export function storeReplies(replyCount: number) {
  for (let index = 0; index < replyCount; index += 1)
    api.chat.addMessage('dispatcher', `Reply ${api.chat.messages.length + 1}`);
}

export function listServerTexts() {
  return api.chat.messages.map(({ text }) => text);
}

export function listLoadedTexts() {
  return getUserServices()
    .chat.store.getState()
    .history.messages.map(({ text }) => text);
}
