import { createThemedStyles } from '../../styles';
import Button from './Button';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_INSET = 96;

export default function FloatingButton(buttonProps) {
  const styles = useStyles();

  return <Button {...buttonProps} style={styles.button} />;
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    position: 'absolute',
    right: theme.spacing.lg,
    bottom: theme.spacing.lg,
    maxWidth: '90%',
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: theme.radius.full,
    boxShadow: theme.shadows.floating,
  },
}));
