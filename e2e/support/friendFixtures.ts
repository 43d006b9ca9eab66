import type { Page } from '@playwright/test';

import { test as base } from '../fixtures';

export { expect } from '../fixtures';

export const test = base.extend<{ friendPage: Page }>({
  /** A page in its own browser context, so it shares no session with the app. */
  friendPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
