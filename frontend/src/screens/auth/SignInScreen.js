import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import AppLogo from '../../components/auth/AppLogo';
import SafetyNoticesCard from '../../components/auth/SafetyNoticesCard';
import LanguageToggle from '../../components/profile/LanguageToggle';
import AppText from '../../components/ui/AppText';
import BlockingErrorView from '../../components/ui/BlockingErrorView';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import OfflineBanner from '../../components/ui/OfflineBanner';
import { useSession } from '../../context/SessionProvider';
import { useLanguage } from '../../hooks/profile';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../styles';

// A refused account replaces the screen. A state that a retry can resolve adds a notice.
const REFUSAL_ICONS = {
  accountUnavailable: 'lock-closed-outline',
  institutionUnknown: 'business-outline',
};
const NOTICE_TONES = { cancelled: 'neutral', unreachable: 'error', expired: 'warning' };
const BUTTONS = {
  idle: { icon: 'school-outline', labelKey: 'auth.signIn' },
  working: { icon: 'school-outline', labelKey: 'auth.signingIn' },
  unreachable: { icon: 'refresh', labelKey: 'common.retry' },
};

export default function SignInScreen() {
  const { t } = useTranslation();
  const { signInState, signIn, resetSignInState } = useSession();
  const { language, changeLanguage } = useLanguage();
  const isNarrow = useIsNarrowLayout();
  const styles = useStyles();
  const button = BUTTONS[signInState] ?? BUTTONS.idle;
  const noticeTone = NOTICE_TONES[signInState];

  if (signInState in REFUSAL_ICONS) {
    return (
      <BlockingErrorView
        icon={REFUSAL_ICONS[signInState]}
        title={t(`auth.refusals.${signInState}.title`)}
        message={t(`auth.refusals.${signInState}.message`)}
        actionLabel={t('auth.useAnotherAccount')}
        onAction={resetSignInState}
      />
    );
  }

  // On a small phone, both the tagline and a notice would push the medical notice out of view.
  const hasTagline = !(isNarrow && noticeTone);

  return (
    <SafeAreaView style={styles.screen}>
      <OfflineBanner />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LanguageToggle language={language} onChange={changeLanguage} style={styles.toggle} />
        <View style={styles.brand}>
          <AppLogo />
          <AppText role="heading" variant="title" style={styles.appName}>
            {t('common.appName')}
          </AppText>
          {hasTagline && (
            <AppText color="muted" align="center" style={styles.tagline}>
              {t('auth.tagline')}
            </AppText>
          )}
        </View>
        <SafetyNoticesCard />
      </ScrollView>
      <View style={styles.footer}>
        {noticeTone && (
          <Notice role="alert" tone={noticeTone}>
            {t(`auth.notices.${signInState}`)}
          </Notice>
        )}
        <Button
          icon={button.icon}
          label={t(button.labelKey)}
          loading={signInState === 'working'}
          onPress={() => signIn()}
        />
        {!noticeTone && (
          <AppText variant="secondary" color="muted" align="center">
            {t('auth.accountHint')}
          </AppText>
        )}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: { flexGrow: 1, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
  toggle: { alignSelf: 'flex-end' },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: theme.spacing.sm,
    paddingBottom: theme.spacing.lg,
  },
  appName: { marginTop: theme.spacing.lg, fontSize: 36, lineHeight: 44 },
  tagline: { maxWidth: 290, marginTop: theme.spacing.xs },
  footer: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
}));
