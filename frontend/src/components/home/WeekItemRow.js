import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import DateTile from '../labs/DateTile';
import DueBadge from '../labs/DueBadge';
import ListRow from '../lists/ListRow';
import StatusBadge from '../ui/StatusBadge';

const ITEM_ICONS = {
  lesson: 'play-outline',
  lab: 'flask-outline',
  assessment: 'clipboard-outline',
};

/** A completed lesson, lab or assessment, or a lab that is due. */
export default function WeekItemRow({ item, onPress }) {
  const { t } = useTranslation();
  const { formatDueDate } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const rowProps = {
    title: item.title,
    subtitle: item.courseTitle,
    subtitleLineCount: 1,
    hasChevron: !isNarrow,
    onPress,
  };

  if (item.completedAt) {
    return (
      <ListRow {...rowProps} icon={ITEM_ICONS[item.type]} tone="success">
        <StatusBadge tone="success" icon="checkmark" label={formatDueDate(item.completedAt)} />
        <StatusBadge label={t(`home.itemTypes.${item.type}`)} />
      </ListRow>
    );
  }

  const tone = isPast(item.dueAt) ? 'error' : 'primary';
  return (
    <ListRow {...rowProps} leading={<DateTile date={item.dueAt} tone={tone} />}>
      <DueBadge lab={item} now={new Date()} />
    </ListRow>
  );
}
