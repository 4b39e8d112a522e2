import type { Locator } from '@playwright/test';

const STEP_COUNT = 20;

/** Drags from the center of `target` with real touch input, which the browser may use to scroll. */
export async function dragFinger(target: Locator, offset: { x: number; y: number }): Promise<void> {
  const start = await target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const page = target.page();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    const point = { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
