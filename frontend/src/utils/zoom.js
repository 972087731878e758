/**
 * The geometry of ZoomableView. A transform is `{scale, x, y}`: a scale about the centre of the
 * frame, then an offset. `layout` is the frame's `{width, height}` and its content's `aspectRatio`.
 */

export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

function clampOffset(offset, contentLength, frameLength) {
  'worklet';
  const maxOffset = (contentLength - frameLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Moves the content by `distance`, until its edge meets the edge of the frame. */
export function moveTransform({ scale, x, y }, distance, layout) {
  'worklet';
  const aspectRatio = layout.aspectRatio ?? layout.width / layout.height;
  const contentWidth = Math.min(layout.width, layout.height * aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x + distance.x, contentWidth, layout.width),
    y: clampOffset(y + distance.y, contentWidth / aspectRatio, layout.height),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` where it is. */
export function scaleTransform(transform, { factor, focalPoint }, layout) {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const distance = {
    x: (transform.x + layout.width / 2 - focalPoint.x) * growth,
    y: (transform.y + layout.height / 2 - focalPoint.y) * growth,
  };
  return moveTransform({ ...transform, scale }, distance, layout);
}
