import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../styles';
import Button from '../ui/Button';
import ButtonRow from '../ui/ButtonRow';
import IconButton from '../ui/IconButton';

/** Previous and Next. On the last card, `lastCardAction` replaces Next. */
export default function DeckControls({ items, index, onIndexChange, lastCardAction }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  function showCard(cardIndex) {
    const { heading } = items[cardIndex];
    onIndexChange(cardIndex);
    // A screen reader's focus stays on the button, so nothing else would report the new card.
    AccessibilityInfo.announceForAccessibility(
      t('labs.cardPosition', { number: cardIndex + 1, total: items.length, heading }),
    );
  }

  const previousProps = {
    variant: 'outlined',
    label: t('common.previous'),
    disabled: index === 0,
    onPress: () => showCard(index - 1),
  };

  const isLastCard = index === items.length - 1;
  const previousButton = isNarrow ? (
    <IconButton {...previousProps} icon="chevron-back" size={50} />
  ) : (
    <Button {...previousProps} />
  );
  const nextButton = <Button label={t('common.next')} onPress={() => showCard(index + 1)} />;

  if (isLastCard || isNarrow) {
    return (
      <View style={styles.row}>
        {previousButton}
        <View style={styles.mainAction}>{isLastCard ? lastCardAction : nextButton}</View>
      </View>
    );
  }
  return (
    <ButtonRow>
      {previousButton}
      {nextButton}
    </ButtonRow>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  mainAction: { flex: 1 },
}));
