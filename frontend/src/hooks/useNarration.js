import { useState } from 'react';

import { useMediaFile } from './media';
import { useIsOnline } from './useIsOnline';

/**
 * The narration file of a slide. `status` is 'none', 'loading', 'ready', 'notDownloaded' or
 * 'failed', and `uri` is null unless it is 'ready'.
 *
 * A failure holds while the slide plays: the download's automatic retries would otherwise restart
 * the slide each time.
 */
export function useNarration({ narrationKey, isPlaying }) {
  const isOnline = useIsOnline();
  const file = useMediaFile(narrationKey);
  const [failure, setFailure] = useState(null);

  const hasRecovered = failure?.cause === 'download' && file.uri && !isPlaying;
  if (failure && (failure.narrationKey !== narrationKey || hasRecovered)) setFailure(null);
  if (!failure && file.error) setFailure({ narrationKey, cause: 'download' });

  function getStatus() {
    if (!narrationKey) return 'none';
    if (failure) return failure.cause === 'download' && !isOnline ? 'notDownloaded' : 'failed';
    return file.uri ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    uri: failure ? null : file.uri,
    reportPlaybackError: () => setFailure({ narrationKey, cause: 'playback' }),
    async retry() {
      await file.retry();
      setFailure(null);
    },
  };
}
