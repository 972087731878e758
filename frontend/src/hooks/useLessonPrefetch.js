import { useEffect, useEffectEvent } from 'react';

import { useMediaFile, usePrefetchMedia } from './media';
import { useIsOnline } from './useIsOnline';

/** Loads the next slide ahead, and downloads the rest in the background for offline use. */
export function useLessonPrefetch(slides, slideIndex) {
  const prefetchMedia = usePrefetchMedia();
  const isOnline = useIsOnline();
  const nextSlide = slides[slideIndex + 1];
  useMediaFile(nextSlide?.imageKey ?? null);
  useMediaFile(nextSlide?.narrationKey ?? null);

  const prefetchSlides = useEffectEvent(() => {
    const orderedSlides = [...slides.slice(slideIndex), ...slides.slice(0, slideIndex)];
    const keys = orderedSlides.flatMap((slide) => [slide.imageKey, slide.narrationKey]);
    prefetchMedia(keys.filter(Boolean));
  });

  useEffect(() => {
    if (isOnline) prefetchSlides();
  }, [slides, isOnline]);
}
