const STEP_COUNT = 10;

/**
 * Drags one finger along each of `paths` (`[{from: [x, y], to: [x, y]}]`) at once, with the
 * browser's own touch input. Coordinates are fractions of the size of `locator`.
 */
export async function dragFingers(locator, paths) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);

  function getTouchPoints(progress) {
    return paths.map(({ from, to }, id) => ({
      id,
      x: x + width * (from[0] + (to[0] - from[0]) * progress),
      y: y + height * (from[1] + (to[1] - from[1]) * progress),
    }));
  }

  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function swipeLeft(locator) {
  return dragFingers(locator, [{ from: [0.8, 0.3], to: [0.2, 0.3] }]);
}
