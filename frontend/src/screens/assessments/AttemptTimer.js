import CountdownChip from '../../components/assessments/CountdownChip';
import WakeLock from '../../components/ui/WakeLock';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';

/** Holds the ticking state, so that a tick re-renders nothing else, and keeps the screen awake. */
export default function AttemptTimer({ deadlineAt }) {
  return (
    <>
      <WakeLock />
      <CountdownChip remainingSeconds={useRemainingSeconds(deadlineAt)} />
    </>
  );
}
