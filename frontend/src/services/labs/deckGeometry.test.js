import { getSwipeTargetIndex, resistOverscroll } from './deckGeometry';

it.each([
  ['a long drag to the left', 1, -150, 0, 2],
  ['a long drag to the right', 1, 150, 0, 0],
  ['a short drag', 1, -60, 0, 1],
  ['a short flick', 1, -30, -900, 2],
  ['a very fast flick', 0, -390, -9000, 1],
  ['a drag that is flicked back', 1, -150, 3000, 1],
  ['a drag before the first card', 0, 300, 0, 0],
  ['a drag past the last card', 3, -300, 0, 3],
])('settles after %s', (_, index, translationX, velocityX, expectedIndex) => {
  const deck = { index, cardCount: 4, width: 400 };

  expect(getSwipeTargetIndex({ translationX, velocityX }, deck)).toBe(expectedIndex);
});

it.each([
  [1.5, 1.5],
  [-1, -0.2],
  [4, 3.2],
])('resists the position %d only outside the deck', (position, expectedPosition) => {
  expect(resistOverscroll(position, 4)).toBeCloseTo(expectedPosition);
});
