import type { Page } from '@playwright/test';

/** One frame delivers the resize or media event, and the others the `onLayout` passes after it. */
const FRAME_COUNT = 5;

/** Waits for rendered frames, because a fixed delay can pass without any on a busy machine. */
export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      // Unlike requestAnimationFrame, an observer also reports while `page.clock` is paused.
      await new Promise<void>((resolve) => {
        new IntersectionObserver((_entries, observer) => {
          observer.disconnect();
          resolve();
        }).observe(document.documentElement);
      });
    }
  }, FRAME_COUNT);
}
