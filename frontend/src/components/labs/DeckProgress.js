import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clampPosition } from '../../services/labs/deckGeometry';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';

const STEPS_BY_ACTION = { increment: 1, decrement: -1 };

/** The segments and the "2/5" counter. A screen reader adjusts it to change the card. */
export default function DeckProgress({ items, index, onIndexChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  const total = items.length;

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    onIndexChange(clampPosition(index + STEPS_BY_ACTION[actionName], total));
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not give the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={t('labs.deck')}
      aria-valuetext={t('labs.cardPosition', { number, total, heading: items[index].heading })}
      accessibilityActions={[
        { name: 'increment', label: t('common.next') },
        { name: 'decrement', label: t('common.previous') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.row}
    >
      <View style={styles.segments}>
        {items.map((item, itemIndex) => (
          <View key={item.id} style={[styles.segment, itemIndex <= index && styles.reached]} />
        ))}
      </View>
      <AppText variant="secondary" weight="semibold" style={styles.counter}>
        {`${number}/${total}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.minTouchSize,
    paddingHorizontal: theme.spacing.lg,
  },
  segments: { flex: 1, flexDirection: 'row', gap: theme.spacing.xs },
  segment: {
    flex: 1,
    height: 8,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.neutralTint,
  },
  reached: { backgroundColor: theme.colors.primary },
  counter: { fontVariant: ['tabular-nums'] },
}));
