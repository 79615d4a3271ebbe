import type { Page } from '@playwright/test';

/** Returns a function that reads the number of taps since this call. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => counter.tapCount++, true);
    return counter;
  });
  return () => counterHandle.evaluate(counter => counter.tapCount);
}
