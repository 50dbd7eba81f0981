import { setTimeout } from 'node:timers/promises';

const DEFAULT_STEP_COUNT = 12;

// Chromium treats a touch that ends in motion as a fling, and suppresses the next tap.
const RELEASE_DELAY_MS = 150;

// Long enough for the effect of a tap to show, where a test expects none.
const SETTLE_DELAY_MS = 300;

function waitForFrame(page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Returns the point at fractions `x` and `y` of `locator`, once it is at rest. */
export async function getPoint(locator, { x = 0.5, y = 0.5 } = {}) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Starts a touch at `startPoint` and returns `{ moveTo, release }`. */
export async function startTouch(page, startPoint) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let currentPoint = startPoint;
  await dispatchTouch('touchStart', [startPoint]);

  return {
    async moveTo(endPoint, { stepCount = DEFAULT_STEP_COUNT } = {}) {
      const { x, y } = currentPoint;
      for (let step = 1; step <= stepCount; step += 1) {
        const fraction = step / stepCount;
        currentPoint = {
          x: x + (endPoint.x - x) * fraction,
          y: y + (endPoint.y - y) * fraction,
        };
        await dispatchTouch('touchMove', [currentPoint]);
      }
      await waitForFrame(page);
    },
    async release() {
      await setTimeout(RELEASE_DELAY_MS);
      await dispatchTouch('touchEnd', []);
      await waitForFrame(page);
    },
  };
}

/**
 * Taps twice with event times 250 ms apart. The second tap is delivered once
 * `revealedLocator` is at rest, so the machine's speed does not decide what it hits.
 */
export async function doubleTap(page, point, revealedLocator) {
  const session = await page.context().newCDPSession(page);
  const startSec = Date.now() / 1000;
  async function dispatchTap(touchPoint, timestamp) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [touchPoint],
      timestamp,
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.05,
    });
    await setTimeout(SETTLE_DELAY_MS);
    await waitForFrame(page);
  }
  await dispatchTap(point, startSec);
  await revealedLocator.scrollIntoViewIfNeeded();
  await dispatchTap({ x: point.x + 3, y: point.y }, startSec + 0.25);
}

export async function dragTouch(page, { from, to, stepCount }) {
  const touch = await startTouch(page, from);
  await touch.moveTo(to, { stepCount });
  await touch.release();
}

/** Drags from the centre of `locator` by `x` and `y` pixels. */
export async function dragTouchBy(locator, { x = 0, y = 0, ...options }) {
  const from = await getPoint(locator);
  const to = { x: from.x + x, y: from.y + y };
  await dragTouch(locator.page(), { from, to, ...options });
}
