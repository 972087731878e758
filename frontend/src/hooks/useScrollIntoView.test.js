import { renderHook } from '@testing-library/react-native';

import { useScrollIntoView } from './useScrollIntoView';

function createView(top, height) {
  return { measureInWindow: (callback) => callback(0, top, 390, height), scrollTo: jest.fn() };
}

/** The viewport spans y = 100 to 700, at scroll offset 1000. */
async function scrollToView(view, options) {
  const scrollView = createView(100, 600);
  const scrollRef = { current: { getNativeScrollRef: () => scrollView } };
  const { result } = renderHook(() => useScrollIntoView(scrollRef, options));
  result.current.handleScroll({ nativeEvent: { contentOffset: { y: 1000 } } });
  await result.current.scrollIntoView(view);
  return scrollView;
}

it.each([
  { position: 'below the viewport', top: 750, height: 50, expectedOffset: 1124 },
  { position: 'above the viewport', top: 0, height: 50, expectedOffset: 876 },
  { position: 'taller than the viewport', top: 400, height: 900, expectedOffset: 1276 },
  {
    position: 'below an inverted list',
    top: 750,
    height: 50,
    isInverted: true,
    expectedOffset: 876,
  },
])('scrolls to a view $position', async ({ top, height, isInverted, expectedOffset }) => {
  const scrollView = await scrollToView(createView(top, height), { isInverted });

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: true });
});

it('does not scroll to a view that is visible', async () => {
  const scrollView = await scrollToView(createView(300, 50));

  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
