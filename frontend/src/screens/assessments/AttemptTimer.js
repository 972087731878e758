import { useKeepAwake } from 'expo-keep-awake';

import CountdownChip from '../../components/assessments/CountdownChip';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';

/** Holds the ticking state, so that a tick re-renders nothing else, and keeps the screen awake. */
export default function AttemptTimer({ deadlineAt }) {
  // Android rejects the deactivation once the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return <CountdownChip remainingSeconds={useRemainingSeconds(deadlineAt)} />;
}
