import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../styles';
import ListRow from '../lists/ListRow';
import Button from '../ui/Button';
import Card from '../ui/Card';

/** The empty or error state of one section of a screen. */
export default function SectionPlaceholder({ icon, tone, title, message, onRetry, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card padded={false} style={style}>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} style={styles.row}>
        {onRetry && (
          <Button
            variant="tonal"
            label={t('common.retry')}
            onPress={onRetry}
            style={styles.button}
          />
        )}
      </ListRow>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { alignItems: 'flex-start', paddingVertical: theme.spacing.lg },
  button: { minHeight: theme.minTouchSize, marginTop: theme.spacing.xs },
}));
