import { useTranslation } from 'react-i18next';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../styles';
import ListRow from '../lists/ListRow';
import MediaImage from '../media/MediaImage';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';

export default function ContinueCard({ lesson, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const styles = useStyles();
  const position = t('lessons.slidePosition', {
    number: lesson.slideIndex + 1,
    total: lesson.slideCount,
  });

  return (
    <Card padded={false}>
      <ListRow
        aria-label={`${t('home.continue')}: ${lesson.title}, ${position}`}
        title={lesson.title}
        titleLineCount={3}
        subtitle={position}
        leading={
          <MediaImage
            isThumbnail
            mediaKey={lesson.imageKey}
            resizeMode="cover"
            style={styles.thumbnail}
          />
        }
        trailing={!isNarrow && <IconTile round icon="play" />}
        hasChevron={false}
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { paddingHorizontal: theme.spacing.md },
  thumbnail: {
    width: 68,
    height: 51,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.spacing.sm,
  },
}));
