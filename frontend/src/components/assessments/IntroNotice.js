import { useTranslation } from 'react-i18next';

import { getAssessmentStatus } from '../../services/assessments/assessmentStatus';
import Notice from '../ui/Notice';

const APPEARANCES = {
  submissionPending: { tone: 'warning', icon: 'cloud-upload-outline' },
  timedInProgress: { tone: 'warning', icon: 'time-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  notOpen: { tone: 'neutral', icon: 'lock-closed-outline' },
  closed: { tone: 'neutral', icon: 'lock-closed-outline' },
  noAttemptsLeft: { tone: 'neutral' },
};

function getNoticeName({ assessment, isSubmitting, isOnline }) {
  const status = getAssessmentStatus(assessment);
  const isTimed = assessment.timeLimitMin !== null;
  if (isSubmitting) return 'submissionPending';
  if (status === 'inProgress') return isTimed ? 'timedInProgress' : 'untimedInProgress';
  if (status !== 'open') return status;
  if (!isOnline) return 'offline';
  if (isTimed) return 'timed';
  return assessment.closesAt ? 'untimedWithDeadline' : 'untimed';
}

/** Says why the assessment cannot start, or else what to expect of it. */
export default function IntroNotice({ assessment, isSubmitting, isOnline }) {
  const { t } = useTranslation();
  const name = getNoticeName({ assessment, isSubmitting, isOnline });

  return <Notice {...APPEARANCES[name]}>{t(`assessments.notice.${name}`)}</Notice>;
}
