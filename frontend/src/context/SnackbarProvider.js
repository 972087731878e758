import { createContext, useContext, useMemo, useState } from 'react';
import { Snackbar } from 'react-native-paper';

import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { createThemedStyles } from '../styles';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
// Clears the tab bar and a pushed screen's action bar.
const BOTTOM_OFFSET = 72;

const SnackbarContext = createContext(null);

/** Returns `{showMessage(text, {actionLabel, onAction})}`. A new message replaces the last. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

export default function SnackbarProvider({ children }) {
  const styles = useStyles();
  const [message, setMessage] = useState(null);
  useVoiceOverAnnouncement(message?.text);

  const snackbar = useMemo(
    () => ({
      showMessage: (text, options) =>
        setMessage((previous) => ({ ...options, text, id: (previous?.id ?? 0) + 1 })),
    }),
    [],
  );
  const action = message?.actionLabel
    ? { label: message.actionLabel, onPress: message.onAction }
    : undefined;

  return (
    <SnackbarContext value={snackbar}>
      {children}
      {message && (
        <Snackbar
          key={message.id}
          visible
          action={action}
          duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
          onDismiss={() => setMessage((current) => (current === message ? null : current))}
          style={styles.snackbar}
          wrapperStyle={styles.wrapper}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const useStyles = createThemedStyles((theme) => ({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: theme.spacing.lg, borderRadius: theme.radius.card },
}));
