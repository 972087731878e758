import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getResumeIndex } from '../../services/lessons/lessonProgress';
import ListRow from '../lists/ListRow';
import IconTile from '../ui/IconTile';

const SECONDS_PER_MINUTE = 60;
const TILES = {
  notStarted: { icon: 'play-outline', tone: 'neutral' },
  inProgress: { icon: 'play', tone: 'primary', filled: true },
  completed: { icon: 'checkmark', tone: 'success' },
};

function getLessonStatus(lesson) {
  if (lesson.completedAt) return 'completed';
  return lesson.lastSlideIndex === null ? 'notStarted' : 'inProgress';
}

/** `onPress` receives `lesson`, so that a long list can give every row the same function. */
function LessonRow({ lesson, onPress }) {
  const { t } = useTranslation();
  const status = getLessonStatus(lesson);
  const minuteCount = Math.max(1, Math.round(lesson.durationSec / SECONDS_PER_MINUTE));
  const subtitle =
    status === 'inProgress'
      ? t('lessons.slidePosition', { number: getResumeIndex(lesson) + 1, total: lesson.slideCount })
      : t('lessons.summary', { count: lesson.slideCount, minuteCount });

  return (
    <ListRow
      aria-label={[lesson.title, t(`lessons.status.${status}`), subtitle].join(', ')}
      title={lesson.title}
      subtitle={subtitle}
      leading={<IconTile {...TILES[status]} />}
      onPress={() => onPress(lesson)}
    />
  );
}

export default memo(LessonRow);
