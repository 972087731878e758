import { useEffect, useEffectEvent } from 'react';

import { useStudentSession } from '../context/SessionProvider';

/**
 * Calls `handler(event)` for each `/ws` event of `type`. Events sent while disconnected are lost;
 * `ready` follows every connection, so handle it to refetch.
 */
export function useServerEvent(type, handler) {
  const { serverEvents } = useStudentSession();
  const handleEvent = useEffectEvent((event) => {
    if (event.type === type) {
      handler(event);
    }
  });
  useEffect(() => serverEvents.subscribe((event) => handleEvent(event)), [serverEvents]);
}
