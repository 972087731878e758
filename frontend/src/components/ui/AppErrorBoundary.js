import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import BlockingErrorView from './BlockingErrorView';

function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <BlockingErrorView
      icon="bandage-outline"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      actionLabel={t('common.crashAction')}
      onAction={resetErrorBoundary}
    />
  );
}

export default function AppErrorBoundary({ children }) {
  return (
    // An exception during start-up would otherwise leave the splash screen over the fallback.
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={() => SplashScreen.hide()}>
      {children}
    </ErrorBoundary>
  );
}
