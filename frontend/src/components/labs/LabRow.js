import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getLabGroup } from '../../services/labs/labGroups';
import ListRow from '../lists/ListRow';
import IconTile from '../ui/IconTile';
import StatusBadge from '../ui/StatusBadge';
import DateTile, { DATE_TILE_SIZE } from './DateTile';

const TILE_TONES = {
  overdue: 'error',
  thisWeek: 'primary',
  later: 'neutral',
  noDueDate: 'neutral',
  completed: 'success',
};
const DUE_SOON_DAY_COUNT = 1;
const DAYS_PER_WEEK = 7;

function DueBadge({ lab, now }) {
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

function ProgressBadge({ lab, now }) {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();

  if (lab.completedAt) {
    const label = t('labs.completedOn', { date: formatDayMonth(lab.completedAt, now) });
    return <StatusBadge tone="success" icon="checkmark" label={label} />;
  }
  if (lab.briefingItemCount === 0) return <StatusBadge label={t('labs.noBriefingBadge')} />;
  if (lab.briefingViewedAt) return <StatusBadge tone="primary" label={t('labs.briefingRead')} />;
  return <StatusBadge label={t('labs.notStarted')} />;
}

/** `onPress` receives `lab`, so that a long list can give every row the same function. */
function LabRow({ lab, now = new Date(), hasCourseTitle = true, onPress }) {
  const isNarrowLayout = useIsNarrowLayout();
  const tone = TILE_TONES[getLabGroup(lab, now)];

  return (
    <ListRow
      title={lab.title}
      subtitle={hasCourseTitle ? lab.courseTitle : null}
      subtitleLineCount={1}
      hasChevron={!isNarrowLayout}
      leading={
        lab.dueAt ? (
          <DateTile date={lab.dueAt} tone={tone} />
        ) : (
          <IconTile icon="flask-outline" tone={tone} size={DATE_TILE_SIZE} />
        )
      }
      onPress={() => onPress(lab)}
    >
      {lab.dueAt && !lab.completedAt && <DueBadge lab={lab} now={now} />}
      <ProgressBadge lab={lab} now={now} />
    </ListRow>
  );
}

export default memo(LabRow);
