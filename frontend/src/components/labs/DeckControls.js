import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';

/** Previous and Next. On the last card, `lastCardAction` takes the place of Next. */
export default function DeckControls({ items, index, onIndexChange, lastCardAction }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function showCard(cardIndex) {
    const { heading } = items[cardIndex];
    onIndexChange(cardIndex);
    // A screen reader's focus stays on the button, so nothing else would report the new card.
    AccessibilityInfo.announceForAccessibility(
      t('labs.cardPosition', { number: cardIndex + 1, total: items.length, heading }),
    );
  }

  const previousButton = (
    <Button
      variant="outlined"
      label={t('common.previous')}
      disabled={index === 0}
      onPress={() => showCard(index - 1)}
    />
  );

  if (index === items.length - 1) {
    return (
      <View style={styles.row}>
        <View style={styles.previous}>{previousButton}</View>
        <View style={styles.lastCardAction}>{lastCardAction}</View>
      </View>
    );
  }
  return (
    <ButtonRow>
      {previousButton}
      <Button label={t('common.next')} onPress={() => showCard(index + 1)} />
    </ButtonRow>
  );
}

// The action takes the spare width of a shared line. If it wraps, each button fills its own line.
const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.md,
    rowGap: theme.spacing.sm,
  },
  previous: { flexGrow: 1 },
  lastCardAction: { flexGrow: 100, flexShrink: 1 },
}));
