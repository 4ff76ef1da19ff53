// Puts real fingers on the screen through the DevTools protocol, as Playwright itself only taps.
import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEPS = 10;
const STEP_SECONDS = 0.016;

export async function boxOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element is not drawn.');
  const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  return { ...box, right: box.x + box.width, bottom: box.y + box.height, centre };
}

export const shifted = ({ x, y }: Point, right: number): Point => ({ x: x + right, y });

export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  let held: Point[] = [];
  // Each event states its own time, so that a swipe has the same speed on a slow machine.
  let timestamp = 0;

  async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    held = points;
    timestamp = Math.max(timestamp + STEP_SECONDS, type === 'touchStart' ? Date.now() / 1000 : 0);
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }
  const press = (...points: Point[]) => send('touchStart', points);
  const lift = () => send('touchEnd', []);

  /** Moves each finger to the right by its own distance. */
  async function slide(...distances: number[]) {
    const from = held;
    for (let step = 1; step <= STEPS; step++) {
      await send(
        'touchMove',
        from.map((point, finger) => shifted(point, (distances[finger]! * step) / STEPS)),
      );
    }
  }

  return {
    press,
    slide,
    lift,
    async swipe(from: Point, distance: number) {
      await press(from);
      await slide(distance);
      await lift();
    },
    async pinchOpen(centre: Point) {
      await press(shifted(centre, -30), shifted(centre, 30));
      await slide(-100, 100);
      await lift();
    },
    /** Sent without waiting in between, so that a slow machine cannot make it two single taps. */
    async doubleTap(point: Point) {
      await Promise.all([press(point), lift(), press(point), lift()]);
    },
  };
}
