import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Approximates a phone's text-size setting, which react-native-web ignores, for the text that is
 * on the page now. The returned function restores the sizes.
 */
export async function enlargeText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const restoreHandle = await page.evaluateHandle((scale) => {
    // The scaling props do not reach the DOM, so they are read from the element's React fiber.
    function getMaxScale(element: Element): number {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      for (; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.allowFontScaling === false) return 1;
        if (fiber.memoizedProps?.maxFontSizeMultiplier) {
          return fiber.memoizedProps.maxFontSizeMultiplier;
        }
      }
      return Infinity;
    }

    const selector = '[dir=auto], [dir=auto] span, input, textarea';
    const texts = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const inlineSizes = {
        fontSize: element.style.fontSize,
        lineHeight: element.style.lineHeight,
      };
      return { element, fontSize, lineHeight, inlineSizes };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      const factor = Math.min(scale, getMaxScale(element));
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
    return () =>
      texts.forEach(({ element, inlineSizes }) => Object.assign(element.style, inlineSizes));
  }, fontScale);
  return () => restoreHandle.evaluate((restoreSizes) => restoreSizes());
}
