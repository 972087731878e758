import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Touchable from '../ui/Touchable';

// Above this font scale the title needs the width, so the tile is omitted and `value` goes below.
const MAX_REGULAR_FONT_SCALE = 1.5;

/**
 * `icon` and `tone` draw a tile, and `leading` is for any other element in that position.
 * `children`, such as badges, wrap under the subtitle. `value` is short text at the end of the row.
 */
export default function ListRow({
  title,
  subtitle,
  titleLineCount,
  subtitleLineCount,
  icon,
  tone,
  destructive = false,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  disabled = false,
  style,
  children,
  ...containerProps
}) {
  const isLargeText = useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const valueText = value ? <AppText color="muted">{value}</AppText> : null;

  return (
    <Container
      {...containerProps}
      {...(onPress && { onPress, disabled })}
      style={[styles.row, disabled && styles.disabled, style]}
    >
      {leading}
      {icon && !isLargeText && <IconTile icon={icon} tone={destructive ? 'error' : tone} />}
      <View style={styles.body}>
        <AppText
          weight="semibold"
          color={destructive ? 'error' : 'text'}
          numberOfLines={titleLineCount}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueText}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="muted" />}
    </Container>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: 48,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  disabled: { opacity: theme.disabledOpacity },
  body: { flex: 1 },
  title: { lineHeight: 21 },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: theme.spacing.xs },
}));
