import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerEvent } from '../../hooks/useServerEvent';
import { createThemedStyles, useAppTheme } from '../../styles';
import MarkdownText from '../markdown/MarkdownText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** The streamed text is this component's own state, so an event re-renders nothing else. */
export default function PendingAnswer({ questionId }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');

  useServerEvent('answer.progress', (event) => {
    if (event.questionId === questionId) setText(event.text);
  });

  return (
    <Card testID="pending-answer" aria-busy style={styles.card}>
      {text !== '' && <MarkdownText isStreaming markdown={text} />}
      {(text === '' || !isOnline) && (
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="secondary" color="muted" style={styles.statusText}>
            {t(isOnline ? 'tutor.pending.searching' : 'tutor.pending.offline')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: theme.spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  statusText: { flex: 1 },
}));
