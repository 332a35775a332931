import type { Locator } from '@playwright/test';

const TAP_INTERVAL_MS = 120;

/** Taps the same point twice. Like a finger, the second tap does not wait until the page has handled the first. */
export async function doubleTap(target: Locator) {
  await target.hover();
  const page = target.page();
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const sendTap = () =>
    (['mousePressed', 'mouseReleased'] as const).map((type) =>
      session.send('Input.dispatchMouseEvent', {
        type,
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
      }),
    );

  const firstTap = sendTap();
  await new Promise((resolve) => setTimeout(resolve, TAP_INTERVAL_MS));
  await Promise.all([...firstTap, ...sendTap()]);
  await session.detach();
}
