import { Fragment } from 'react';

import { useAttemptOutcomes } from '../hooks/attempts';
import { useBriefingPrefetch, useLiveLabUpdates } from '../hooks/labSync';
import { useAccountLanguageSync } from '../hooks/profile';
import { useQuestionResend } from '../hooks/questionOutbox';
import { useOfflineAnnouncement } from '../hooks/useOfflineAnnouncement';
import { useRefusedWriteMessages } from '../hooks/writeQueue';
import { useSession } from './SessionProvider';

/** Hooks that run for as long as a student is signed in, whichever screen is open. */
function StudentEffects() {
  useAccountLanguageSync();
  useRefusedWriteMessages();
  useBriefingPrefetch();
  useLiveLabUpdates();
  useQuestionResend();
  useAttemptOutcomes();
  useOfflineAnnouncement();
  return null;
}

/** Remounts `children` when the student changes, so no component state outlives a session. */
export default function StudentDataProvider({ children }) {
  const { studentId } = useSession();
  return (
    <Fragment key={studentId}>
      {studentId !== null && <StudentEffects />}
      {children}
    </Fragment>
  );
}
