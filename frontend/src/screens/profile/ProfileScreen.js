import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import IdentityCard from '../../components/profile/IdentityCard';
import AppText from '../../components/ui/AppText';
import TabScreen from '../../components/ui/TabScreen';
import { useProfile } from '../../hooks/profile';
import { useRefreshControl } from '../../hooks/useRefresh';
import { createThemedStyles } from '../../styles';
import AccountSection from './AccountSection';
import PreferencesSection from './PreferencesSection';
import PrivacySection from './PrivacySection';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const refreshControl = useRefreshControl(profileQuery.refetch);
  const styles = useStyles();

  return (
    <TabScreen title={t('common.tabs.profile')} hasSearch={false}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <IdentityCard query={profileQuery} />
        <PreferencesSection profile={profileQuery.data} />
        <PrivacySection />
        <AccountSection style={styles.account} />
        <AppText variant="caption" color="muted" align="center">
          {t('profile.version', { version: Constants.expoConfig.version })}
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { padding: theme.spacing.lg, paddingTop: theme.spacing.sm },
  account: { marginVertical: theme.spacing.md },
}));
