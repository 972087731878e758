import { createThemedStyles } from '../../styles';
import ListRow from '../lists/ListRow';
import Button from '../ui/Button';
import Card from '../ui/Card';

/** The empty or error state of one section of a screen. */
export default function SectionPlaceholder({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  style,
}) {
  const styles = useStyles();

  return (
    <Card padded={false} style={style}>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} style={styles.row}>
        {actionLabel && (
          <Button variant="tonal" label={actionLabel} onPress={onAction} style={styles.button} />
        )}
      </ListRow>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { alignItems: 'flex-start', paddingVertical: theme.spacing.lg },
  button: { minHeight: theme.minTouchSize, marginTop: theme.spacing.xs },
}));
