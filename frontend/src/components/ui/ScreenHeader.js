import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from './AppText';
import IconButton from './IconButton';

const LEFT_ACTIONS = {
  back: { icon: 'arrow-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
};

/** `headerContent`, such as a search field, replaces the title. */
export default function ScreenHeader({
  title,
  subtitle,
  titleLineCount = 2,
  headerContent,
  leftAction = 'back',
  rightAction,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [rightWidth, setRightWidth] = useState(0);
  const { icon, labelKey } = LEFT_ACTIONS[leftAction];

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.left, { width: rightWidth }]}>
        <IconButton icon={icon} label={t(labelKey)} onPress={() => navigation.goBack()} />
      </View>
      {headerContent ? (
        <View style={styles.customContent}>{headerContent}</View>
      ) : (
        <>
          <View style={styles.titles}>
            <AppText
              role="heading"
              weight="bold"
              align="center"
              numberOfLines={titleLineCount}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="caption"
                color="muted"
                align="center"
                numberOfLines={titleLineCount}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          <View
            style={styles.right}
            onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}
          >
            {rightAction}
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  // Matches the right side's width to centre the title, and shrinks first when the title is long.
  left: { flexShrink: 1000, minWidth: theme.minTouchSize, paddingVertical: 6 },
  titles: { flexGrow: 1, flexShrink: 1, padding: theme.spacing.xs },
  title: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  right: { flexDirection: 'row', alignItems: 'center', minWidth: theme.minTouchSize },
  customContent: { flex: 1, paddingRight: 10, paddingVertical: theme.spacing.xs },
}));
