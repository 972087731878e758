/**
 * Returns the scroll offset that centres the line being spoken. Captions carry no timing, so the
 * narration is assumed to have a constant pace.
 */
export function getCaptionOffset({ progress, contentHeight, frameHeight }) {
  const centredOffset = progress * contentHeight - frameHeight / 2;
  return Math.round(Math.max(0, Math.min(centredOffset, contentHeight - frameHeight)));
}
