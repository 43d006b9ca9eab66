import type { Page } from '@playwright/test';

import { waitForRendering } from './waitForRendering';

interface ReactFiber {
  stateNode: unknown;
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

/** Resizes the text on screen as a phone's text size setting would. A scale of 1 undoes it. */
export async function applyTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((fontScale) => globalThis.device?.fontScale.setScale(fontScale), scale);
  await waitForRendering(page);
  await page.evaluate((fontScale) => {
    // The friend pages size their text in rem.
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
    for (const animation of document.getAnimations()) {
      if (animation.id === 'textScale') animation.cancel();
    }
    if (fontScale === 1) return;

    // react-native-web leaves the scaling props of Text out of the DOM. Nested text inherits them.
    function getFactor(element: Element): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      const container = element.closest('[dir=auto]')?.parentElement;
      let props: ReactFiber['memoizedProps'] = {};
      for (
        let fiber: ReactFiber | null = fiberEntry?.[1];
        fiber && fiber.stateNode !== container;
        fiber = fiber.return
      ) {
        props = { ...fiber.memoizedProps, ...props };
      }
      if (props.allowFontScaling === false) return 1;
      return Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
    }

    // Every size is read before any is changed, or an inherited size would be scaled twice.
    const elements = [...document.querySelectorAll('#root [dir=auto], #root [dir=auto] *')];
    const keyframes = elements.map((element) => {
      const factor = getFactor(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string): string =>
        length.replace(/[\d.]+/, (value) => String(Number(value) * factor));
      return { element, fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    // Unlike an inline style, an animation overrides React's styles without replacing them.
    for (const { element, ...keyframe } of keyframes) {
      element.animate(keyframe, { id: 'textScale', fill: 'forwards' });
    }
  }, scale);
}
