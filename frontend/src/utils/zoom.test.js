import { IDENTITY_TRANSFORM, MAX_SCALE, moveTransform, scaleTransform } from './zoom';

const LAYOUT = { width: 400, height: 800 };
const FOCAL_POINT = { x: 300, y: 200 };

it('keeps the content under the focal point where it is', () => {
  const zoom = { factor: 2, focalPoint: FOCAL_POINT };

  expect(scaleTransform(IDENTITY_TRANSFORM, zoom, LAYOUT)).toEqual({ scale: 2, x: -100, y: 200 });
});

it('limits the scale', () => {
  const zoom = { factor: 100, focalPoint: FOCAL_POINT };

  expect(scaleTransform(IDENTITY_TRANSFORM, zoom, LAYOUT).scale).toBe(MAX_SCALE);
});

it('centres content that is zoomed out fully', () => {
  const zoom = { factor: 0.1, focalPoint: FOCAL_POINT };

  expect(scaleTransform({ scale: 3, x: 250, y: -90 }, zoom, LAYOUT)).toEqual(IDENTITY_TRANSFORM);
});

it.each([
  ['fills the frame', undefined, { x: 200, y: -400 }],
  ['is wide', 2, { x: 200, y: 0 }],
  ['is narrow', 0.25, { x: 0, y: -400 }],
])('stops a pan at the edge of content that %s', (_, aspectRatio, expectedOffset) => {
  const distance = { x: 5000, y: -5000 };

  const transform = moveTransform({ scale: 2, x: 0, y: 0 }, distance, { ...LAYOUT, aspectRatio });

  expect(transform).toMatchObject(expectedOffset);
});
