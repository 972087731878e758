import { Pressable, View } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../styles';
import AppText from './AppText';

/** A single choice among `options` (`[{value, label, accessibilityLabel?}]`). */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  const isNarrow = useIsNarrowLayout();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="secondary"
                weight="semibold"
                align="center"
                color={isSelected ? 'text' : 'muted'}
                style={isNarrow && styles.narrowLabel}
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.neutralTint,
  },
  touchTarget: { flexGrow: 1, minWidth: 54, minHeight: theme.minTouchSize, padding: 3 },
  pressed: { opacity: theme.pressedOpacity },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 5, borderRadius: 9 },
  // Three Greek labels then fit one row at 320 points.
  narrowLabel: { fontSize: 13 },
  selectedSegment: { backgroundColor: theme.colors.raisedSurface, boxShadow: theme.shadows.card },
}));
