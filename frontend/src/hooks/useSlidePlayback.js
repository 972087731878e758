import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../context/ServicesProvider';
import { createNarrationTrack } from '../services/lessons/createNarrationTrack';
import { createTimerTrack } from '../services/lessons/createTimerTrack';
import { useNarration } from './useNarration';
import { usePlaybackClaim } from './usePlaybackClaim';

/**
 * Plays `slide` while `isPlaying`: its narration or, without one, a timer of its `durationSec`.
 * `onInterrupt` must set `isPlaying` to false.
 */
export function useSlidePlayback({ slide, isPlaying, speed, onEnd, onInterrupt }) {
  const { audio } = useServices();
  const claimPlayback = usePlaybackClaim(onInterrupt);
  const narration = useNarration({ narrationKey: slide.narrationKey, isPlaying });
  const trackRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const trackKey = narration.status === 'loading' ? null : `${slide.id} ${narration.uri}`;

  const handleEnd = useEffectEvent(onEnd);
  const handleInterrupt = useEffectEvent(onInterrupt);
  const createTrack = useEffectEvent(() => {
    const listeners = { onProgress: setProgress, onEnd: () => handleEnd() };
    if (!narration.uri) return createTimerTrack({ ...listeners, durationSec: slide.durationSec });
    return createNarrationTrack({
      ...listeners,
      audio,
      uri: narration.uri,
      onInterrupt: () => handleInterrupt(),
      onError: narration.reportPlaybackError,
    });
  });

  useEffect(() => {
    if (!trackKey) return undefined;
    trackRef.current = createTrack();
    return () => {
      trackRef.current.release();
      trackRef.current = null;
      setProgress(null);
    };
  }, [trackKey]);

  useEffect(() => {
    trackRef.current?.setSpeed(speed);
  }, [trackKey, speed]);

  useEffect(() => {
    if (!isPlaying) return undefined;
    let isCancelled = false;
    claimPlayback().then(() => {
      if (!isCancelled) trackRef.current?.play();
    });
    return () => {
      isCancelled = true;
      trackRef.current?.pause();
    };
  }, [trackKey, isPlaying, claimPlayback]);

  return {
    positionSec: progress?.positionSec ?? 0,
    durationSec: progress?.durationSec ?? slide.durationSec,
    seekTo: (positionSec) => trackRef.current?.seekTo(positionSec),
    narrationStatus: narration.status,
    retryNarration: narration.retry,
  };
}
