import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { getCourseAppearance } from '../../styles';
import ListRow from '../lists/ListRow';
import AppText from '../ui/AppText';
import StatusBadge from '../ui/StatusBadge';

const OUTBOX_BADGES = {
  sending: { tone: 'primary', icon: 'ellipsis-horizontal' },
  failed: { tone: 'error', icon: 'alert-circle' },
};

function ConversationRow({ conversation, now, onPress, onDelete }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const { title, courseId, courseTitle, updatedAt, outboxStatus } = conversation;

  return (
    <ListRow
      {...getCourseAppearance(courseId)}
      title={title}
      titleLineCount={2}
      subtitle={courseTitle ?? t('common.allCourses')}
      subtitleLineCount={1}
      trailing={
        <AppText variant="caption" color="muted">
          {formatListTime(updatedAt, now)}
        </AppText>
      }
      hasChevron={false}
      onPress={() => onPress(conversation)}
      onLongPress={() => onDelete(conversation)}
      accessibilityActions={[{ name: 'delete', label: t('tutor.delete.action') }]}
      onAccessibilityAction={() => onDelete(conversation)}
    >
      {outboxStatus && (
        <StatusBadge
          {...OUTBOX_BADGES[outboxStatus]}
          label={t(`tutor.outboxStatus.${outboxStatus}`)}
        />
      )}
    </ListRow>
  );
}

export default memo(ConversationRow);
