import { ScrollView } from 'react-native';

import { createThemedStyles } from '../../styles';
import Chip from './Chip';

/**
 * A single choice among `options` (`[{value, label}]`) that scrolls horizontally. `children` follow
 * the options. The row includes the screen padding, so its parent should have none.
 */
export default function ChipRow({
  label,
  options,
  value,
  onChange,
  selectedVariant = 'filled',
  style,
  contentContainerStyle,
  children,
}) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={option.value === value ? selectedVariant : 'outlined'}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.lg },
}));
