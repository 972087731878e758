import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import IconButton from '../ui/IconButton';

const CONFIRMATION_DURATION_MS = 2000;

/** Copies `getText()`. It confirms in place, because a snackbar would cover the composer. */
export default function CopyButton({ getText, ...buttonProps }) {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    AccessibilityInfo.announceForAccessibility(t('tutor.copied'));
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied, t]);

  async function handlePress() {
    setIsCopied(await setStringAsync(getText()));
  }

  return (
    <IconButton
      {...buttonProps}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      color={isCopied ? 'success' : 'muted'}
      label={t(isCopied ? 'tutor.copied' : 'tutor.copy')}
      onPress={handlePress}
    />
  );
}
