import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles';
import AppModal from './AppModal';
import AppText from './AppText';
import Button from './Button';
import ButtonRow from './ButtonRow';
import IconTile from './IconTile';

const MARGIN = 16;

/**
 * The cancel button, the backdrop and Android's back button call `onDismiss`, unless `isConfirming`.
 * `children` appear between the message and the buttons, and stay above the keyboard.
 */
export default function ConfirmDialog({
  visible,
  icon,
  title,
  message,
  destructive = false,
  confirmLabel,
  cancelLabel,
  isConfirmDisabled = false,
  isConfirming = false,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const marginBottom = Math.max(keyboardHeight, insets.bottom);
  const maxHeight = frame.height - insets.top - marginBottom - 2 * MARGIN;

  return (
    <AppModal
      visible={visible}
      dismissable={!isConfirming}
      onDismiss={onDismiss}
      label={title}
      style={[styles.wrapper, { marginBottom }]}
      contentContainerStyle={styles.surface}
      dialogStyle={[styles.dialog, { maxHeight }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.description}>
        {icon && <IconTile round icon={icon} tone={destructive ? 'error' : 'primary'} />}
        <AppText role="heading" variant="heading" weight="bold">
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color="muted">
            {message}
          </AppText>
        ) : null}
      </ScrollView>
      {children}
      <ButtonRow style={styles.buttons}>
        <Button
          variant="outlined"
          label={cancelLabel ?? t('common.cancel')}
          disabled={isConfirming}
          onPress={() => onDismiss()}
        />
        <Button
          variant={destructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          disabled={isConfirmDisabled}
          loading={isConfirming}
          onPress={() => onConfirm()}
        />
      </ButtonRow>
    </AppModal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  wrapper: { alignItems: 'center', padding: MARGIN },
  surface: {
    width: '100%',
    maxWidth: 344,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  },
  dialog: { gap: theme.spacing.md, padding: theme.spacing.xl },
  description: { gap: theme.spacing.md },
  buttons: { marginTop: theme.spacing.xs },
}));
