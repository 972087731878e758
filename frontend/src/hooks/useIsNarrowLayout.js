import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** Whether a small phone or large text leaves a row too little width for its optional parts. */
export function useIsNarrowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
