import type { Point } from '../../../src/types/geometry';
import type { Page } from '@playwright/test';

const STEP_COUNT = 12;

/** Moves one finger per entry of `paths` from its start to its end. */
async function moveFingers(page: Page, paths: [Point, Point][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const fraction = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export function dragFinger(page: Page, start: Point, end: Point) {
  return moveFingers(page, [[start, end]]);
}

/**
 * Changes the distance between two fingers by `scale`. A recognizer ignores
 * the movement before it activates, so the zoom changes by somewhat less.
 */
export function pinchFingers(
  page: Page,
  center: Point,
  scale: number,
  maxRadius = 170,
) {
  const startRadius = maxRadius / Math.max(scale, 1);
  return moveFingers(
    page,
    [-startRadius, startRadius].map((offset) => [
      { x: center.x + offset, y: center.y },
      { x: center.x + offset * scale, y: center.y },
    ]),
  );
}
