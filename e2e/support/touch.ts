import type { Locator, Page } from '@playwright/test';

const HOLD_DURATION_MS = 500;
const MOVE_STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

/** Returns the point at the given fractions of the element's width and height. */
export async function getPointIn(locator: Locator, xRatio: number, yRatio: number): Promise<Point> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width * xRatio, y: y + height * yRatio };
}

/** Puts a finger on each `from`, waits `holdMs`, moves each to its `to`, and lifts them. */
async function moveFingers(page: Page, fingers: { from: Point; to: Point }[], holdMs = 0) {
  // In a browser, Gesture Handler configures a view's gestures in a task after its mount.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove', progress: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: from.x + (to.x - from.x) * progress,
        y: from.y + (to.y - from.y) * progress,
      })),
    });

  // Without a hold, the first move follows at once: on a busy machine, awaiting the start would
  // take long enough to count as a hold.
  const touchStart = dispatchTouch('touchStart', 0);
  if (holdMs > 0) await touchStart.then(() => page.waitForTimeout(holdMs));
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await Promise.all([touchStart, dispatchTouch('touchMove', step / MOVE_STEP_COUNT)]);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function holdAndDrag(page: Page, from: Point, to = from) {
  return moveFingers(page, [{ from, to }], HOLD_DURATION_MS);
}

export function swipeBetween(page: Page, from: Point, to: Point) {
  return moveFingers(page, [{ from, to }]);
}

/** Moves two fingers horizontally from `startDistance` to `endDistance` apart. */
export function pinchAround(
  page: Page,
  { x, y }: Point,
  startDistance: number,
  endDistance: number,
) {
  const fingers = [-0.5, 0.5].map((side) => ({
    from: { x: x + side * startDistance, y },
    to: { x: x + side * endDistance, y },
  }));
  return moveFingers(page, fingers);
}
