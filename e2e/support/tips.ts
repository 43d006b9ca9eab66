import { expect } from '@playwright/test';

import type { Dispatch } from './Dispatch';
import type { Phone } from './Phone';
import type { ConsoleTip, ConsoleTipPage } from '../../frontend/src/types/generated';

export const TIP_TEXT = 'The fire door by loading bay 2 has been wedged open since Monday.';

interface TipFields {
  category?: string;
  text?: string;
  photoCount?: number;
  anonymous?: boolean;
}

/** Requires the tip form to be open and empty. */
export async function fillTipForm(
  phone: Phone,
  { category = 'Hazard', text = TIP_TEXT, photoCount = 0, anonymous = false }: TipFields = {},
): Promise<void> {
  await phone.page.getByRole('radio', { name: category }).click();
  await phone.page.getByRole('textbox', { name: 'Description' }).fill(text);
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber += 1) {
    await phone.pressButton('Add photo');
    await phone.pressButton('Choose from library');
    await expect(phone.getButton(`Remove photo ${photoNumber}`)).toBeVisible();
  }
  if (anonymous) await phone.page.getByRole('switch', { name: 'Send anonymously' }).click();
}

/** Ends on the tip list. */
export async function submitTip(phone: Phone, fields: TipFields = {}): Promise<void> {
  await fillTipForm(phone, fields);
  await phone.pressButton('Submit tip');
  await expect(phone.getButton('New tip')).toBeVisible();
}

export async function getNewestTip(dispatch: Dispatch): Promise<ConsoleTip> {
  const [tip] = (await dispatch.get<ConsoleTipPage>('/console/tips')).items;
  if (!tip) throw new Error('GET /console/tips returned no items.');
  return tip;
}

export async function askQuestion(dispatch: Dispatch, tipId: string, text: string): Promise<void> {
  await dispatch.post(`/console/tips/${tipId}/replies`, { id: crypto.randomUUID(), text });
}

export async function answerQuestion(phone: Phone, text: string): Promise<void> {
  await phone.page.getByRole('textbox', { name: 'Your reply' }).fill(text);
  await phone.pressButton('Send reply');
}
