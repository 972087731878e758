import { getCaptionOffset } from './getCaptionOffset';

it.each([
  [0.9, 80, 0],
  [0.1, 400, 0],
  [0.5, 400, 150],
  [1, 400, 300],
])('at progress %d of %d points scrolls to %d', (progress, contentHeight, expectedOffset) => {
  expect(getCaptionOffset({ progress, contentHeight, frameHeight: 100 })).toBe(expectedOffset);
});
