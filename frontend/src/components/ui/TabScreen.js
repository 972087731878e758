import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles';
import AppText, { MAX_BAR_FONT_SCALE } from './AppText';
import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';

/** The layout of a tab's screen. `children` fill the space under the title and bring their own padding. */
export default function TabScreen({ title, overline, hasSearch = true, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          {overline ? (
            <AppText variant="secondary" color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {overline}
            </AppText>
          ) : null}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        {hasSearch && (
          <IconButton
            variant="surface"
            icon="search-outline"
            iconSize={22}
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
        )}
      </View>
      <OfflineBanner style={styles.offlineBanner} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: 56,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.xs,
  },
  titles: { flex: 1 },
  offlineBanner: { marginVertical: theme.spacing.xs },
  body: { flex: 1 },
}));
