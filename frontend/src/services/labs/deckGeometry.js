/** A deck's position is a fractional card index: 1.5 is halfway from the second to the third. */

// A swipe changes the card when it would travel this fraction of the deck's width.
const SWIPE_THRESHOLD = 0.25;
// How long the finger's speed at release is assumed to last, so that a short flick counts.
const PROJECTION_SECONDS = 0.15;
const OVERSCROLL_RESISTANCE = 0.2;

export function clampPosition(position, cardCount) {
  'worklet';
  return Math.max(Math.min(position, cardCount - 1), 0);
}

/** Slows `position` beyond the first and the last card. */
export function resistOverscroll(position, cardCount) {
  'worklet';
  const clampedPosition = clampPosition(position, cardCount);
  return clampedPosition + (position - clampedPosition) * OVERSCROLL_RESISTANCE;
}

/** Returns the index at which the deck settles after a swipe that began at card `index`. */
export function getSwipeTargetIndex({ translationX, velocityX }, { index, cardCount, width }) {
  'worklet';
  const projectedFraction = (translationX + velocityX * PROJECTION_SECONDS) / width;
  // A flick against the drag takes the swipe back; it does not start the opposite one.
  const isCommitted = projectedFraction * Math.sign(translationX) > SWIPE_THRESHOLD;
  return isCommitted ? clampPosition(index - Math.sign(translationX), cardCount) : index;
}
