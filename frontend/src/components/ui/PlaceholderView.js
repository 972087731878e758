import { ScrollView } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** An empty or error state. It fills its parent, and scrolls when large text overflows. */
export default function PlaceholderView({
  icon,
  tone = 'primary',
  title,
  message,
  actionLabel,
  onAction,
  isActionLoading = false,
  refreshControl,
  children,
}) {
  const styles = useStyles();

  return (
    <ScrollView
      alwaysBounceVertical={Boolean(refreshControl)}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <IconTile round icon={icon} tone={tone} size={88} style={styles.icon} />
      <AppText role="heading" variant="heading" weight="bold" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="secondary" color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {onAction && (
        <Button
          variant="tonal"
          label={actionLabel}
          loading={isActionLoading}
          onPress={() => onAction()}
          style={styles.action}
        />
      )}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.xl,
  },
  icon: { marginBottom: theme.spacing.xs },
  message: { maxWidth: 290 },
  action: { minWidth: 128, marginTop: theme.spacing.sm },
}));
