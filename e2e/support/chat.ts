import { randomUUID } from 'node:crypto';

import type { Phone } from './Phone';
import type { RecordingSocket } from './RecordingSocket';
import type { ChatMessage } from '../../frontend/src/types/generated';

export function fillComposer(phone: Phone, text: string): Promise<void> {
  return phone.page.getByRole('textbox', { name: 'Message dispatch' }).fill(text);
}

export async function sendMessage(phone: Phone, text: string): Promise<void> {
  await fillComposer(phone, text);
  await phone.pressButton('Send');
}

export function sendReply(
  consoleSocket: RecordingSocket,
  threadId: string,
  text: string,
): Promise<ChatMessage> {
  return consoleSocket.emitEvent('chat:send', { id: randomUUID(), threadId, text });
}
