import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { listAccessibilityViolations } from './accessibility';
import { applyTextScale } from './textScale';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export const SMALL_PHONE = { width: 320, height: 568 };
const STANDARD_PHONE = { width: 390, height: 844 };
/** Lets a transition or a layout pass finish. */
const SETTLE_TIME_MS = 250;

/** Writes the current screen in both schemes and sizes and with doubled text, and runs axe on it. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  async function writeImage(variant: string): Promise<void> {
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${variant}.png`),
    });
  }

  for (const viewport of [STANDARD_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await writeImage(`${viewport.width}.${colorScheme}`);
    }
  }
  await applyTextScale(page, 2);
  await writeImage(`${SMALL_PHONE.width}.large-text`);
  await applyTextScale(page, 1);
  await page.setViewportSize(STANDARD_PHONE);
  expect.soft(await listAccessibilityViolations(page), `axe on ${name}`).toEqual([]);
}
