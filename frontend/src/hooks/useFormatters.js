import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../utils/formatters';

/** Returns the date and number formatters of the current language. */
export function useFormatters() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
}
