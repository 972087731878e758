import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import DateTile from '../labs/DateTile';
import ListRow from '../lists/ListRow';
import StatusBadge from '../ui/StatusBadge';

const ITEM_ICONS = {
  lesson: 'play-outline',
  lab: 'flask-outline',
  assessment: 'clipboard-outline',
};

/** A lesson, lab or assessment that is either completed or due. */
export default function WeekItemRow({ item, onPress }) {
  const { t } = useTranslation();
  const { formatDueDate, formatInlineDueDate } = useFormatters();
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

  const isOverdue = isPast(item.dueAt);
  const tone = isOverdue ? 'error' : 'primary';
  const date = formatInlineDueDate(item.dueAt);
  return (
    <ListRow {...rowProps} leading={<DateTile date={item.dueAt} tone={tone} />}>
      <StatusBadge tone={tone} label={t(isOverdue ? 'home.wasDue' : 'home.due', { date })} />
    </ListRow>
  );
}
