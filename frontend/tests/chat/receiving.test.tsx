import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { launchChat, sendMessages, storeReplies, typeDraft } from './chatActions';
import {
  advanceSeconds,
  api,
  device,
  launchSignedIn,
  pressButton,
  raisePanic,
  runAction,
  setOnline,
} from '../support/testApp';

const receiveReply = (text: string) => runAction(() => api.chat.sendReply(text));
const receiveTyping = () =>
  runAction(() => api.emitEvent('chat:typing', { threadId: 'thread', senderRole: 'dispatcher' }));
const listReadStates = () => api.chat.messages.map(({ readAt }) => readAt !== null);

/** FlashList positions its rows absolutely, so their order in the tree is arbitrary. */
function getRowTop(element: ReturnType<typeof screen.getByText>): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent!);
}

describe('on Home', () => {
  beforeEach(() => launchSignedIn());

  test('replies count as unread until the chat is opened', async () => {
    await receiveReply('First');
    await receiveReply('Second');
    expect(listReadStates()).toEqual([false, false]);

    await pressButton('Chat, 2 unread');

    expect(listReadStates()).toEqual([true, true]);
  });

  test('a tapped push opens the chat with the reply', async () => {
    storeReplies(1);

    await runAction(() =>
      device.push.tapNotification({ title: '', body: '', data: { kind: 'chat', id: 'thread' } }),
    );

    expect(screen.getByText('Reply 1')).toBeOnTheScreen();
  });
});

describe('in the chat', () => {
  beforeEach(launchChat);

  test('a reply appears without sound or vibration', async () => {
    await receiveReply('Stay inside');

    expect(screen.getByText('Stay inside')).toBeOnTheScreen();
    expect(device.haptics.getPlayedPatterns()).toEqual([]);
    expect(device.alarm.getStartCount()).toBe(0);
  });

  test('a reply in the background is read only on return', async () => {
    await runAction(() => device.lifecycle.setForeground(false));
    await receiveReply('Stay inside');
    expect(listReadStates()).toEqual([false]);

    await runAction(() => device.lifecycle.setForeground(true));

    expect(listReadStates()).toEqual([true]);
  });

  test('a reply stays unread while the panic screen covers the chat', async () => {
    await raisePanic();

    await receiveReply('Stay inside');

    expect(screen.getByRole('button', { name: 'Chat · 1 new' })).toBeOnTheScreen();
    expect(listReadStates()).toEqual([false]);
  });

  test('a missed reply is not marked read before it is loaded', async () => {
    api.setFault('GET /chat/messages', { kind: 'error', status: 503 });
    storeReplies(1);

    await receiveReply('Did you see that?');

    expect(listReadStates()).toEqual([false, false]);
  });

  test('a receipt from dispatch shows "Read"', async () => {
    await sendMessages('Door open');

    await runAction(() => api.chat.markReadByDispatch());

    expect(screen.getByText(/· Read/)).toBeOnTheScreen();
  });

  test('three replies sent while offline with an expired token appear in order', async () => {
    await setOnline(false);
    api.accounts.expireAccessTokens();
    storeReplies(3);

    await setOnline(true);

    const replies = screen
      .getAllByText(/^Reply/)
      .sort((left, right) => getRowTop(left) - getRowTop(right));
    expect(replies.map(({ props }) => props.children)).toEqual(['Reply 1', 'Reply 2', 'Reply 3']);
  });

  test('the typing indicator expires', async () => {
    await receiveTyping();
    expect(screen.getByText('Dispatch is typing')).toBeOnTheScreen();

    await advanceSeconds(6);

    expect(screen.queryByText('Dispatch is typing')).toBeNull();
  });

  test('a reply ends the typing indicator', async () => {
    await receiveTyping();

    await receiveReply('Stay inside');

    expect(screen.queryByText('Dispatch is typing')).toBeNull();
  });

  test('typing is reported at most every 3 s', async () => {
    await typeDraft('H');
    await typeDraft('He');
    await advanceSeconds(3);
    await typeDraft('Hel');

    expect(api.chat.getTypingCount()).toBe(2);
  });

  test('a closed thread is labelled', async () => {
    await receiveReply('All done');

    await runAction(() => api.chat.closeThread());

    expect(screen.getByText(/Chat closed/)).toBeOnTheScreen();
  });

  test('without a dispatcher, the header says so and offers a call', async () => {
    await runAction(() => api.dispatch.setOnline(false));

    await pressButton('Urgent? Call security');

    expect(screen.getByText('No dispatcher online')).toBeOnTheScreen();
    expect(device.links.getOpenedLinks()).toMatchObject([{ kind: 'dialer' }]);
  });

  test('the header stops saying "Online" when the connection is lost', async () => {
    expect(screen.getByText('Online')).toBeOnTheScreen();

    await setOnline(false);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });
});
