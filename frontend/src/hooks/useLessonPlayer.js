import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { getResumeIndex } from '../services/lessons/lessonProgress';
import { useSaveSlideProgress } from './lessons';
import { useLessonPreferences } from './useLessonPreferences';
import { useLessonPrefetch } from './useLessonPrefetch';
import { useSlidePlayback } from './useSlidePlayback';

/** The state and actions of the lesson player. `onComplete` follows the last slide. */
export function useLessonPlayer({ lesson, initialSlideId, onComplete }) {
  const { slides } = lesson;
  const saveProgress = useSaveSlideProgress(lesson);
  const [{ speed, areCaptionsEnabled }, updatePreferences] = useLessonPreferences();
  // An id, not an index, because a refetch may bring an edited lesson. Until a slide is selected,
  // the player follows the saved position, which may have changed on another device.
  const [selectedSlideId, setSelectedSlideId] = useState(initialSlideId);
  // Narration ignores the silent switch, so it never starts without a press.
  const [isPlaying, setIsPlaying] = useState(false);

  const selectedIndex = slides.findIndex(({ id }) => id === selectedSlideId);
  const slideIndex = selectedIndex === -1 ? getResumeIndex(lesson) : selectedIndex;
  const slide = slides[slideIndex];
  const isFirstSlide = slideIndex === 0;
  const isLastSlide = slideIndex === slides.length - 1;

  const pausePlayback = useCallback(() => setIsPlaying(false), []);

  function selectSlide(index) {
    setSelectedSlideId(slides[index].id);
    saveProgress({ slideIndex: index, isFinished: false });
  }

  function startPlayback() {
    selectSlide(slideIndex);
    setIsPlaying(true);
  }

  function showPreviousSlide() {
    if (!isFirstSlide) selectSlide(slideIndex - 1);
  }

  function finishSlide() {
    saveProgress({ slideIndex, isFinished: true });
    if (isLastSlide) onComplete();
    else setSelectedSlideId(slides[slideIndex + 1].id);
  }

  const playback = useSlidePlayback({
    slide,
    isPlaying,
    speed,
    onEnd: finishSlide,
    onInterrupt: pausePlayback,
  });
  useLessonPrefetch(slides, slideIndex);
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

  // Without sound, the captions are the only form of the narration.
  const areCaptionsRequired = !['loading', 'ready'].includes(playback.narrationStatus);

  return {
    ...playback,
    slide,
    slideNumber: slideIndex + 1,
    slideCount: slides.length,
    isFirstSlide,
    isLastSlide,
    isPlaying,
    speed,
    areCaptionsRequired,
    areCaptionsVisible: areCaptionsEnabled || areCaptionsRequired,
    togglePlayback: isPlaying ? pausePlayback : startPlayback,
    showPreviousSlide,
    finishSlide,
    setSpeed: (newSpeed) => updatePreferences({ speed: newSpeed }),
    toggleCaptions: () => updatePreferences({ areCaptionsEnabled: !areCaptionsEnabled }),
  };
}
