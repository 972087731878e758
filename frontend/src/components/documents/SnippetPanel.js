import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles } from '../../styles';
import ActionBar from '../ui/ActionBar';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import StatusBadge from '../ui/StatusBadge';

const MAX_SNIPPET_HEIGHT_FRACTION = 0.16;

/** `onSelect(index)` requests the page of a citation, which may be the current one. */
export default function SnippetPanel({ citations, citationIndex, isOnCitedPage, onSelect }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const { page, snippet } = citations[citationIndex];
  const position = { number: citationIndex + 1, total: citations.length };
  const positionLabel = t('tutor.viewer.sourcePosition', position);
  useVoiceOverAnnouncement(citations.length > 1 ? positionLabel : null);

  return (
    <ActionBar style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.pageLabel}>
          {isOnCitedPage ? (
            <StatusBadge tone="source" label={t('tutor.viewer.citedOnPage', { page })} />
          ) : (
            <Chip
              variant="tonal"
              tone="source"
              icon="return-up-back"
              label={t('tutor.viewer.backToPage', { page })}
              onPress={() => onSelect(citationIndex)}
            />
          )}
        </View>
        {citations.length > 1 && (
          <View style={styles.stepper}>
            <IconButton
              icon="chevron-back"
              iconSize={20}
              label={t('tutor.viewer.previousSource')}
              disabled={citationIndex === 0}
              onPress={() => onSelect(citationIndex - 1)}
            />
            <AppText variant="secondary" color="muted" aria-live="polite">
              {positionLabel}
            </AppText>
            <IconButton
              icon="chevron-forward"
              iconSize={20}
              label={t('tutor.viewer.nextSource')}
              disabled={citationIndex === citations.length - 1}
              onPress={() => onSelect(citationIndex + 1)}
            />
          </View>
        )}
      </View>
      <ScrollView
        key={citationIndex}
        alwaysBounceVertical={false}
        style={[styles.snippet, { maxHeight: height * MAX_SNIPPET_HEIGHT_FRACTION }]}
      >
        <AppText selectable variant="secondary" style={styles.snippetText}>
          {t('tutor.viewer.snippet', { snippet })}
        </AppText>
      </ScrollView>
    </ActionBar>
  );
}

const useStyles = createThemedStyles((theme) => ({
  panel: { gap: 2, paddingTop: 0 },
  header: { flexDirection: 'row', flexWrap: 'wrap' },
  pageLabel: { justifyContent: 'center', minHeight: theme.minTouchSize, maxWidth: '100%' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -theme.spacing.md,
  },
  snippet: {
    flexGrow: 0,
    marginBottom: theme.spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: theme.colors.source,
  },
  snippetText: { paddingLeft: 10 },
}));
