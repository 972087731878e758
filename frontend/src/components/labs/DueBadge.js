import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { getLabGroup } from '../../services/labs/labGroups';
import StatusBadge from '../ui/StatusBadge';

const DUE_SOON_DAY_COUNT = 1;
const DAYS_PER_WEEK = 7;

export default function DueBadge({ lab, now }) {
  const { t } = useTranslation();
  const { formatDueDate, formatTime } = useFormatters();
  const remainingDayCount = differenceInCalendarDays(lab.dueAt, now);

  if (getLabGroup(lab, now) === 'overdue') {
    const label =
      remainingDayCount === 0
        ? t('labs.overdueSince', { time: formatTime(lab.dueAt) })
        : t('labs.daysOverdue', { count: -remainingDayCount });
    return <StatusBadge tone="error" label={label} />;
  }
  // Further ahead, the badge would only repeat the date on the tile.
  if (remainingDayCount >= DAYS_PER_WEEK) return null;
  return (
    <StatusBadge
      tone={remainingDayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral'}
      label={formatDueDate(lab.dueAt, now)}
    />
  );
}
