import { api } from '../support/testApp';

export function buildPlan(title: string, body: string) {
  return { id: title, title, body, version: 1, updatedAt: '2030-02-14T12:00:00Z', images: [] };
}

/** Replaces the published plans. The bytes of the image are its digest. */
export function publishFirePlan(text: string, imageDigest = 'first') {
  const url = `/plan-images/${imageDigest}`;
  api.content.planImages = { [imageDigest]: Buffer.from(imageDigest) };
  api.content.plans = [
    {
      ...buildPlan('Fire plan', `${text}\n\n![Exit routes](exits.png)`),
      images: [{ reference: 'exits.png', url, mediaType: 'image/png', width: 1200, height: 800 }],
    },
  ];
}
