import { raw, type Request } from 'express';
import { randomUUID } from 'node:crypto';

import type {
  Tip,
  TipAnswer,
  TipCategory,
  TipPage,
  TipReply,
} from '../../../frontend/src/types/generated';
import { type FakeApiContext, sendRecord } from '../context';

const PAGE_SIZE = 2;

/** Node's FormData. React Native's global types hide these members. */
interface ParsedForm {
  has(fieldName: string): boolean;
  get(fieldName: string): string | null;
  getAll(fieldName: 'photos'): File[];
}

interface StoredTip {
  tip: Tip;
  lookupToken: string | undefined;
  photos: Buffer[];
}

export interface TipControls {
  /** In order of arrival. */
  listTips(): Tip[];
  getLookupToken(tipId: string): string | undefined;
  /** Acts as staff. Only the author of a named tip gets `tip:update`. */
  updateTip(tipId: string, changes: Partial<Tip>): void;
  askQuestion(tipId: string, text: string): void;
}

async function parseSubmission(request: Request, userId: string): Promise<StoredTip> {
  const headers = { 'Content-Type': String(request.get('Content-Type')) };
  const form = (await new Response(request.body, { headers }).formData()) as unknown as ParsedForm;
  const getField = (name: string): string | undefined => form.get(name) ?? undefined;
  const files = form.getAll('photos');
  const id = String(getField('id'));
  const anonymous = getField('anonymous') === 'true';
  const createdAt = new Date().toISOString();
  return {
    lookupToken: getField('lookupToken'),
    photos: await Promise.all(files.map(async (file) => Buffer.from(await file.arrayBuffer()))),
    tip: {
      id,
      anonymous,
      userId: anonymous ? null : userId,
      category: getField('category') as TipCategory,
      text: String(getField('text')),
      photoUrls: files.map((_, index) => `/tips/${id}/photos/${index}`),
      lat: form.has('lat') ? Number(getField('lat')) : null,
      lng: form.has('lng') ? Number(getField('lng')) : null,
      state: 'submitted',
      replies: [],
      createdAt,
      updatedAt: createdAt,
    },
  };
}

export function mountTipRoutes({ router, emitEvent, getUser }: FakeApiContext): TipControls {
  const storedTips = new Map<string, StoredTip>();

  function listTips(): Tip[] {
    return [...storedTips.values()].map(({ tip }) => tip);
  }

  function findOwnTip(tipId: string, lookupToken: unknown): StoredTip | undefined {
    const storedTip = storedTips.get(tipId);
    return storedTip?.lookupToken === lookupToken ? storedTip : undefined;
  }

  function updateTip(tipId: string, changes: Partial<Tip>): void {
    const storedTip = storedTips.get(tipId);
    if (!storedTip) throw new Error(`No tip has tipId ${tipId}.`);
    storedTip.tip = { ...storedTip.tip, updatedAt: new Date().toISOString(), ...changes };
    if (!storedTip.tip.anonymous) emitEvent('tip:update', storedTip.tip);
  }

  function appendReply(tipId: string, reply: Omit<TipReply, 'sentAt'>): void {
    const replies = storedTips.get(tipId)?.tip.replies ?? [];
    if (replies.some(({ id }) => id === reply.id)) return;
    updateTip(tipId, { replies: [...replies, { ...reply, sentAt: new Date().toISOString() }] });
  }

  router.post('/tips', raw({ type: 'multipart/*', limit: '21mb' }), async (request, response) => {
    const submission = await parseSubmission(request, getUser().id);
    const storedTip = storedTips.get(submission.tip.id) ?? submission;
    storedTips.set(storedTip.tip.id, storedTip);
    response.status(201).json(storedTip.tip);
  });

  router.get('/tips', (request, response) => {
    const namedTips = listTips().filter(({ userId }) => userId === getUser().id);
    const startIndex = Number(request.query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    const page: TipPage = {
      items: namedTips.reverse().slice(startIndex, endIndex),
      nextCursor: endIndex < namedTips.length ? String(endIndex) : null,
    };
    response.json(page);
  });

  router.post('/tips/lookup', (request, response) => {
    const tip = listTips().find(({ id }) => findOwnTip(id, request.body.lookupToken));
    sendRecord(response, tip);
  });

  router.post('/tips/:tipId/replies', (request, response) => {
    const { id, text, lookupToken }: TipAnswer = request.body;
    const storedTip = findOwnTip(request.params.tipId, lookupToken);
    if (storedTip) appendReply(storedTip.tip.id, { id, text, senderRole: 'user' });
    sendRecord(response, storedTip?.tip);
  });

  router.get('/tips/:tipId/photos/:index', (request, response) => {
    const storedTip = findOwnTip(request.params.tipId, request.get('X-Lookup-Token'));
    const photo = storedTip?.photos[Number(request.params.index)];
    if (photo) response.type('jpeg').send(photo);
    else sendRecord(response, undefined);
  });

  return {
    listTips,
    updateTip,
    getLookupToken: (tipId) => storedTips.get(tipId)?.lookupToken,
    askQuestion: (tipId, text) =>
      appendReply(tipId, { id: randomUUID(), senderRole: 'dispatcher', text }),
  };
}
