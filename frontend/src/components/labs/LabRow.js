import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { getLabGroup } from '../../services/labs/labGroups';
import ListRow from '../lists/ListRow';
import IconTile from '../ui/IconTile';
import StatusBadge from '../ui/StatusBadge';
import DateTile, { DATE_TILE_SIZE } from './DateTile';
import DueBadge from './DueBadge';

const TILE_TONES = {
  overdue: 'error',
  thisWeek: 'primary',
  later: 'neutral',
  noDueDate: 'neutral',
  completed: 'success',
};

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
  const isNarrow = useIsNarrowLayout();
  const tone = TILE_TONES[getLabGroup(lab, now)];

  return (
    <ListRow
      title={lab.title}
      subtitle={hasCourseTitle ? lab.courseTitle : null}
      subtitleLineCount={1}
      hasChevron={!isNarrow}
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
