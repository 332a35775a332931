import type { Page } from '@playwright/test';
import { pressButton } from './app';

const KEY_NAMES = { '.': 'Decimal point', '+': 'Plus', '−': 'Minus', '×': 'Times' };

export async function typeOnKeypad(page: Page, text: string) {
  for (const character of text) await pressButton(page, KEY_NAMES[character] ?? character);
}

/** Returns the number of taps that the page receives during `work`, apart from the keys that type a number. */
export async function countTaps(page: Page, work: () => Promise<void>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    const countTap = (event) => /^[\d.+−×]$/.test(event.target.textContent) || state.tapCount++;
    document.addEventListener('pointerdown', countTap, { capture: true });
    return state;
  });
  await work();
  return counter.evaluate((state) => state.tapCount);
}
