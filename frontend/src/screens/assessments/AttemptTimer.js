import { useIsFocused } from '@react-navigation/native';

import CountdownChip from '../../components/assessments/CountdownChip';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';

/** Holds the ticking state, so that a tick re-renders nothing else. */
export default function AttemptTimer({ deadlineAt, style }) {
  const remainingSeconds = useRemainingSeconds(deadlineAt);
  const isFocused = useIsFocused();

  // A chip on a covered screen would repeat the announcements of the visible one.
  return isFocused && <CountdownChip remainingSeconds={remainingSeconds} style={style} />;
}
