import type { Page } from '@playwright/test';

interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

/** Resizes the text on screen as a phone's text size setting would. A scale of 1 undoes it. */
export async function applyTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((fontScale) => globalThis.device?.fontScale.setScale(fontScale), scale);
  await page.evaluate((fontScale) => {
    // The friend pages size their text in rem.
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
    for (const animation of document.getAnimations()) {
      if (animation.id === 'textScale') animation.cancel();
    }
    if (fontScale === 1) return;

    for (const element of document.querySelectorAll('#root [dir=auto]')) {
      // react-native-web leaves the scaling props of Text out of the DOM.
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let props: ReactFiber['memoizedProps'] = {};
      for (
        let fiber: ReactFiber | null = fiberEntry?.[1].return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        props = { ...fiber.memoizedProps, ...props };
      }
      if (props.allowFontScaling === false) continue;
      const factor = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length: string): string =>
        length.replace(/[\d.]+/, (value) => String(Number(value) * factor));
      // Unlike an inline style, an animation overrides React's styles without replacing them.
      element.animate(
        { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
        { id: 'textScale', fill: 'forwards' },
      );
    }
  }, scale);
}
