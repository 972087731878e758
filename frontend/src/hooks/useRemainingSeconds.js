import { useEffect, useState } from 'react';

import { useStudentSession } from '../context/SessionProvider';

const SECOND_MS = 1000;

function getRemainingMs(deadlineAt, clock) {
  return Math.max(0, Date.parse(deadlineAt) - clock.getTime());
}

/** The seconds until `deadlineAt` on the server's clock, rounded up. Re-renders each second. */
export function useRemainingSeconds(deadlineAt) {
  const { clock } = useStudentSession().attemptStore;
  const [remainingMs, setRemainingMs] = useState(() => getRemainingMs(deadlineAt, clock));

  useEffect(() => {
    let timer;
    function updateRemainingTime() {
      const currentMs = getRemainingMs(deadlineAt, clock);
      setRemainingMs(currentMs);
      clearTimeout(timer);
      if (currentMs > 0)
        timer = setTimeout(updateRemainingTime, currentMs % SECOND_MS || SECOND_MS);
    }
    updateRemainingTime();
    const unsubscribe = clock.subscribe(updateRemainingTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [deadlineAt, clock]);

  return Math.ceil(remainingMs / SECOND_MS);
}
