import { View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

export default function StatusBadge({ label, tone = 'neutral', icon, style }) {
  const { color, tint } = useAppTheme().tones[tone];
  const styles = useStyles();

  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" weight="semibold" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: theme.spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.card,
  },
  label: { flexShrink: 1 },
}));
