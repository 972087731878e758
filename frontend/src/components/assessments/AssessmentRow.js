import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { findBestAttempt, getAssessmentStatus } from '../../services/assessments/assessmentStatus';
import ListRow from '../lists/ListRow';
import StatusBadge from '../ui/StatusBadge';

const CLOSING_SOON_DAY_COUNT = 1;

function getTileProps(status, isCompleted) {
  if (status === 'inProgress') return { icon: 'play', tone: 'primary' };
  if (isCompleted) return { icon: 'checkmark', tone: 'success' };
  if (status === 'open') return { icon: 'clipboard-outline', tone: 'primary' };
  return { icon: 'lock-closed-outline', tone: 'neutral' };
}

function ScheduleBadge({ assessment, status, isCompleted }) {
  const { t } = useTranslation();
  const { formatInlineDueDate } = useFormatters();
  const { opensAt, closesAt } = assessment;

  if (status === 'inProgress') {
    return <StatusBadge tone="primary" label={t('assessments.row.inProgress')} />;
  }
  if (status === 'notOpen') {
    return (
      <StatusBadge label={t('assessments.row.opens', { date: formatInlineDueDate(opensAt) })} />
    );
  }
  if (status === 'closed') return <StatusBadge label={t('assessments.row.closed')} />;
  if (isCompleted) return null;
  if (!closesAt) return <StatusBadge label={t('assessments.row.notStarted')} />;

  const isClosingSoon = differenceInCalendarDays(closesAt, new Date()) <= CLOSING_SOON_DAY_COUNT;
  return (
    <StatusBadge
      tone={isClosingSoon ? 'warning' : 'neutral'}
      label={t('assessments.row.closes', { date: formatInlineDueDate(closesAt) })}
    />
  );
}

/** `onPress` receives `assessment`. */
export default function AssessmentRow({ assessment, onPress }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const status = getAssessmentStatus(assessment);
  const bestAttempt = findBestAttempt(assessment);
  const isCompleted = Boolean(bestAttempt);
  const details = [
    t('assessments.row.questionCount', { count: assessment.questionCount }),
    assessment.timeLimitMin
      ? t('assessments.minuteCount', { count: assessment.timeLimitMin })
      : t('assessments.untimed'),
  ];

  return (
    <ListRow
      {...getTileProps(status, isCompleted)}
      title={assessment.title}
      subtitle={details.join(' · ')}
      onPress={() => onPress(assessment)}
    >
      {bestAttempt && (
        <StatusBadge
          label={t('assessments.row.bestScore', {
            percent: formatPercent(bestAttempt.score / bestAttempt.maxScore),
          })}
        />
      )}
      <ScheduleBadge assessment={assessment} status={status} isCompleted={isCompleted} />
    </ListRow>
  );
}
