import type { ChatMessage } from '../../frontend/src/types/generated';
import { expect, test } from '../fixtures';
import { fillComposer, sendMessage, sendReply } from '../support/chat';

test('a conversation', async ({ phone, page, dispatch, captureScreen }) => {
  const socket = await dispatch.connectSocket();
  await phone.launchSignedIn();
  await phone.pressButton('Chat');
  await captureScreen('chat-empty');

  await sendMessage(phone, 'Someone is trying car doors in the south car park.');
  const { threadId } = await socket.waitForEvent<ChatMessage>('chat:message');
  await sendReply(socket, threadId, 'Thanks, Sam. Are you somewhere safe?');
  await sendMessage(phone, 'Yes, in the Warehouse lobby.');
  await expect(phone.getText('· Sent')).toHaveCount(2);
  const reply = await sendReply(
    socket,
    threadId,
    'An officer is two minutes away. Please stay inside.',
  );
  await socket.emitEvent('chat:read', { threadId, messageId: reply.id });
  await socket.emitEvent('chat:typing', { threadId });
  await captureScreen('chat-typing');

  await phone.setAirplaneMode(true);
  await sendMessage(phone, 'He’s heading for the South Gate.');
  await captureScreen('chat-not-sent');

  await phone.setAirplaneMode(false);
  await expect(phone.getText('· Sent')).toBeVisible();
  await fillComposer(phone, 'He is wearing a grey coat. '.repeat(38));
  await captureScreen('chat-too-long');

  await fillComposer(phone, '');
  await dispatch.post(`/console/threads/${threadId}/close`);
  await expect(phone.getText('Chat closed')).toBeVisible();
  await captureScreen('chat-closed');

  await sendMessage(phone, 'Thank you\0');
  await expect(page.getByRole('button', { name: /Can’t be sent/ })).toBeVisible();
  await captureScreen('chat-refused');
});

test('a chat that nobody can answer', async ({ phone, page, captureScreen }) => {
  await phone.launchSignedIn();
  await phone.pressButton('Chat');
  await captureScreen('chat-no-dispatcher');

  await page.route('**/chat/messages*', () => undefined);
  await phone.restartApp();
  await phone.pressButton('Chat');
  await captureScreen('chat-loading');

  await phone.setAirplaneMode(true);
  await expect(phone.getText('Couldn’t load your messages')).toBeVisible();
  await captureScreen('chat-offline');
});
