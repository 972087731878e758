import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

/** The end of a list whose infinite `query` has older items. */
export default function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { hasNextPage, isFetchingNextPage, isPaused, fetchNextPage } = query;

  function renderStatus() {
    if (isFetchingNextPage) {
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />;
    }
    if (isPaused) {
      return (
        <AppText variant="secondary" color="muted" align="center">
          {t('tutor.olderOffline')}
        </AppText>
      );
    }
    return <Button variant="text" label={t('tutor.loadOlder')} onPress={() => fetchNextPage()} />;
  }

  return hasNextPage ? <View style={styles.status}>{renderStatus()}</View> : null;
}

const useStyles = createThemedStyles((theme) => ({
  status: { justifyContent: 'center', minHeight: theme.minTouchSize + theme.spacing.md },
}));
