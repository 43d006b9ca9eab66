import { expect, type Page } from '@playwright/test';

import type { Phone } from './Phone';

export const SOUTH_GATE = { lat: 52.203187, lng: 0.1218 };
/** 135 m north of the South Gate. The phone starts 235 m north of it. */
export const MIDWAY_POSITION = { lat: 52.2044, lng: 0.1218 };

/** Resolves to the link in the latest SMS that the app composed. */
async function readComposedLink({ page }: Phone): Promise<string> {
  const link = await page.waitForFunction(() => {
    const message = device.links.getOpenedLinks().at(-1);
    return message?.kind === 'sms' ? message.body.slice(message.body.indexOf('http')) : '';
  });
  return link.jsonValue();
}

export function fillMobileNumber({ page }: Phone, text = '07700 900123'): Promise<void> {
  return page.getByRole('textbox', { name: 'Mobile number' }).fill(text);
}

/** Submits the invitation form and resolves to the friend's link. */
export async function submitInvitation(phone: Phone): Promise<string> {
  await phone.pressButton('Send invitation');
  await expect(phone.getText('Waiting for your friend')).toBeVisible();
  return readComposedLink(phone);
}

/** Starts on Home and resolves to the friend's link. */
export async function inviteFriend(phone: Phone): Promise<string> {
  await phone.pressButton('Friend Walk');
  await fillMobileNumber(phone);
  return submitInvitation(phone);
}

export async function answerInvitation(
  friendPage: Page,
  link: string,
  answer: 'Accept' | 'Decline',
): Promise<void> {
  await friendPage.goto(link);
  await friendPage.getByRole('button', { name: answer }).click();
}

/** Starts on Home and ends with the friend watching a walk to the South Gate. */
export async function startWatchedWalk(phone: Phone, friendPage: Page): Promise<void> {
  await answerInvitation(friendPage, await inviteFriend(phone), 'Accept');
  await phone.page.getByRole('radio', { name: 'South Gate' }).click();
  await phone.pressButton('Start walk');
  await expect(friendPage.locator('#distance-left')).toHaveText('235 m');
}

export async function alertSecurity(friendPage: Page): Promise<void> {
  await friendPage.getByRole('button', { name: 'Alert security' }).click();
  await friendPage.getByRole('button', { name: 'Yes, send alert' }).click();
}

/** Starts on Home, shares for 15 minutes and resolves to the recipient's link. */
export async function shareLocation(phone: Phone): Promise<string> {
  await phone.pressButton('Share Location');
  await fillMobileNumber(phone);
  await phone.page.getByRole('radio', { name: '15 min' }).click();
  await phone.pressButton('Send link');
  return readComposedLink(phone);
}
