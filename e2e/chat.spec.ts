import { expect, test } from './fixtures';
import { fillComposer, sendMessage, sendReply } from './support/chat';
import type { ChatHistoryPage, ChatMessage, ChatThread } from '../frontend/src/types/generated';

test('acceptance check 12: chat round trip', async ({ phone, dispatch }) => {
  const socket = await dispatch.connectSocket();
  await phone.launchSignedIn();
  await phone.pressButton('Chat');
  await sendMessage(phone, 'Someone is trying car doors.');
  const { id, threadId } = await socket.waitForEvent<ChatMessage>('chat:message');

  await socket.emitEvent('chat:read', { threadId, messageId: id });
  const reply = await sendReply(socket, threadId, 'An officer is on the way.');

  await expect(phone.getText('An officer is on the way.')).toBeInViewport();
  await expect(phone.getText('· Read')).toBeVisible();
  await expect
    .poll(() => socket.listEvents('chat:read'))
    .toContainEqual(expect.objectContaining({ messageId: reply.id, readerRole: 'user' }));
});

test('each side sees the other typing', async ({ phone, dispatch }) => {
  const socket = await dispatch.connectSocket();
  const { user } = await phone.launchSignedIn();
  const thread = await dispatch.post<ChatThread>('/console/threads', { userId: user.id });
  await phone.pressButton('Chat');

  await fillComposer(phone, 'I am');
  await socket.emitEvent('chat:typing', { threadId: thread.id });

  await expect(phone.getText('Dispatch is typing')).toBeVisible();
  expect(await socket.waitForEvent('chat:typing')).toMatchObject({ senderRole: 'user' });
});

test('an offline message offers Retry and is delivered once', async ({ phone }) => {
  const { api } = await phone.launchSignedIn();
  await phone.pressButton('Chat');
  await phone.setAirplaneMode(true);
  await phone.pressButton('I can’t talk');

  await phone.pressButton('Not sent. Retry');
  await phone.setAirplaneMode(false);

  await expect(phone.getText('· Sent')).toBeVisible();
  expect((await api.get<ChatHistoryPage>('/chat/messages')).items).toMatchObject([
    { text: 'I can’t talk' },
  ]);
});

test('a long chat pages back to its start, and returns to a new reply', async ({
  phone,
  page,
  dispatch,
}) => {
  const socket = await dispatch.connectSocket();
  const { user } = await phone.launchSignedIn();
  const thread = await dispatch.post<ChatThread>('/console/threads', { userId: user.id });
  await phone.setAirplaneMode(true);
  for (let index = 1; index <= 60; index += 1)
    await sendReply(socket, thread.id, `Reply ${index}.`);
  await phone.setAirplaneMode(false);
  await phone.pressButton(/^Chat.*60 unread/);
  await expect(phone.getText('Reply 60.')).toBeInViewport();

  await phone.getText('Reply 60.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(phone.getText('Reply 1.')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await sendReply(socket, thread.id, 'Are you still there?');

  await expect(phone.getText('Are you still there?')).toBeInViewport();
});
