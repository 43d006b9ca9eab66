import { mock } from 'node:test';

import { printOutcomes } from './printOutcomes';
import { JPEG_URI_PREFIX } from '../../../dev/fakes/files';
import { createPanic } from '../../../frontend/src/services/api/panicApi';
import { ChatService } from '../../../frontend/src/services/chat/ChatService';
import { TipService } from '../../../frontend/src/services/tips/TipService';
import type { UserFeature } from '../../../frontend/src/services/user/UserFeature';
import type { UserScope } from '../../../frontend/src/services/user/UserScope';
import type { PanicCreateRequest } from '../../../frontend/src/types/generated';

export interface WorkloadRecord {
  id: string;
  kind: keyof typeof SENDER_FACTORIES;
  userId: string;
  refreshToken: string;
  text: string;
  isAnonymous: boolean;
  /** JPEG files in Base64. */
  photos: string[];
}

export interface Sender {
  features: UserFeature[];
  queueRecord(record: WorkloadRecord): Promise<void>;
}

export const SENDER_FACTORIES = {
  panics: createPanicSender,
  tips: createTipSender,
  chat_messages: createChatSender,
};

/** Omits PanicService, whose polling of hundreds of open panics would saturate a small machine. */
function createPanicSender(scope: UserScope): Sender {
  const queue = scope.createQueue<PanicCreateRequest>('panicQueue', {
    sendPayload: async (request) => void (await createPanic(scope.httpClient, request)),
    isOrdered: false,
  });
  printOutcomes(queue);
  return {
    features: [],
    async queueRecord({ id }) {
      const startedAt = new Date().toISOString();
      const location = { lat: 52.2, lng: 0.12, accuracyM: 5, at: startedAt };
      await queue.putEntry(id, { id, startedAt, location });
    },
  };
}

function createTipSender(scope: UserScope): Sender {
  const tips = new TipService(scope);
  printOutcomes(tips.outbox.tipQueue);
  return {
    features: [tips],
    async queueRecord({ id, text, isAnonymous, photos }) {
      const photoPaths = await Promise.all(
        photos.map((photo) => tips.photos.importUpload(JPEG_URI_PREFIX + photo)),
      );
      setNextUuid(scope, id);
      await tips.outbox.enqueueTip(
        { category: 'hazard', text, anonymous: isAnonymous, position: null },
        photoPaths,
      );
    },
  };
}

function createChatSender(scope: UserScope): Sender {
  const chat = new ChatService(scope);
  printOutcomes(chat.messageQueue);
  return {
    features: [chat],
    async queueRecord({ id, text }) {
      setNextUuid(scope, id);
      chat.sendMessage(text);
    },
  };
}

function setNextUuid(scope: UserScope, id: string): void {
  mock.method(scope.device.adapters.random, 'createUuid', () => id, { times: 1 });
}
