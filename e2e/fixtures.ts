import type { Page } from '@playwright/test';

import { captureScreen } from './support/captureScreen';
import { Phone } from './support/Phone';
import { test as base } from './support/stackFixtures';

export { expect } from '@playwright/test';

interface AppFixtures {
  phone: Phone;
  /** Captures the app, or another page such as a friend's. */
  captureScreen: (name: string, page?: Page) => Promise<void>;
}

export const test = base.extend<AppFixtures>({
  phone: ({ page, stack }, provide) => provide(new Phone(page, stack)),
  captureScreen: ({ page }, provide) =>
    provide((name, target = page) => captureScreen(target, name)),
  // Endless animations would keep a processor core busy for the whole run.
  contextOptions: { reducedMotion: 'reduce' },
});
