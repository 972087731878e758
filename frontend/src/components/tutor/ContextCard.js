import { useTranslation } from 'react-i18next';

import { CONTEXT_TYPES } from '../../services/tutor/contexts';
import { createThemedStyles } from '../../styles';
import ListRow from '../lists/ListRow';
import MediaImage from '../media/MediaImage';
import Card from '../ui/Card';

/** The slide, lesson, lab or assessment question that the student attached to a question. */
export default function ContextCard({ context, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, title, number, imageKey } = context;
  const typeLabel = t(`tutor.context.${type}`, { number });

  return (
    <Card padded={false}>
      <ListRow
        title={number ? typeLabel : title}
        subtitle={number ? title : typeLabel}
        icon={imageKey ? undefined : CONTEXT_TYPES[type].icon}
        leading={
          imageKey && (
            <MediaImage isThumbnail mediaKey={imageKey} resizeMode="cover" style={styles.image} />
          )
        }
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { paddingHorizontal: theme.spacing.md, paddingVertical: 10 },
  image: {
    width: 64,
    height: 48,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.spacing.sm,
  },
}));
