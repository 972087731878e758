import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../styles';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBanner({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={18} color="inverseOnSurface" />
      <AppText variant="secondary" weight="medium" color="inverseOnSurface" style={styles.text}>
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 7,
    backgroundColor: theme.colors.inverseSurface,
  },
  text: { flexShrink: 1 },
}));
