import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { listAccessibilityViolations } from './accessibility';
import { applyTextScale } from './textScale';
import { waitForRendering } from './waitForRendering';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';

export const SMALL_PHONE = { width: 320, height: 568 };
const STANDARD_PHONE = { width: 390, height: 844 };

/** Writes the current screen in both schemes and sizes and with doubled text, and runs axe on it. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  async function writeImage(variant: string): Promise<void> {
    await waitForRendering(page);
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${name}.${variant}.png`),
    });
  }

  // Each step changes one setting, since a change of scheme renders the whole app again.
  await page.setViewportSize(STANDARD_PHONE);
  await waitForRendering(page);
  // The error boundary would otherwise let a render error pass as a capture.
  await expect(page.getByText('This screen couldn’t be shown')).toHaveCount(0);
  expect.soft(await listAccessibilityViolations(page), `axe on ${name}`).toEqual([]);
  await writeImage(`${STANDARD_PHONE.width}.light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await writeImage(`${STANDARD_PHONE.width}.dark`);
  await page.setViewportSize(SMALL_PHONE);
  await writeImage(`${SMALL_PHONE.width}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await writeImage(`${SMALL_PHONE.width}.light`);
  await applyTextScale(page, 2);
  await writeImage(`${SMALL_PHONE.width}.large-text`);
  await applyTextScale(page, 1);
  await page.setViewportSize(STANDARD_PHONE);
}
