import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CONTEXT_TYPES } from '../../services/tutor/contexts';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';

/** What an answer rests on: its `citations`, else its `context`, else nothing, as `note` says. */
export default function AnswerSources({
  citations,
  context,
  note,
  onCitationPress,
  onContextPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderCitation({ documentTitle, page }, index) {
    const number = index + 1;
    return (
      <Chip
        key={number}
        variant="tonal"
        tone="source"
        icon="document-text-outline"
        aria-label={t('tutor.openSource', { number, documentTitle, page })}
        label={
          <>
            <AppText variant="secondary" weight="bold" color="source">
              {`${number}\u2002`}
            </AppText>
            {t('tutor.sourceLabel', { documentTitle, page })}
          </>
        }
        onPress={() => onCitationPress(index)}
      />
    );
  }

  if (note) {
    return <Chip variant="tonal" tone="warning" icon="information-circle-outline" label={note} />;
  }
  return (
    <View style={styles.chips}>
      {citations.length > 0 ? (
        citations.map(renderCitation)
      ) : (
        <Chip
          variant="tonal"
          tone="source"
          icon={CONTEXT_TYPES[context.type].icon}
          label={t(`tutor.basedOn.${context.type}`)}
          onPress={onContextPress}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // The negative margin cancels the space between each chip and its taller touch target.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.sm,
    marginVertical: -5,
  },
}));
