import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import el from '../locales/el.json';
import en from '../locales/en.json';

export const LANGUAGES = ['el', 'en'];
const FALLBACK_LANGUAGE = 'en';

/** Returns the device's language if it is in LANGUAGES, otherwise null. */
export function getDeviceLanguage() {
  const [{ languageCode }] = getLocales();
  return LANGUAGES.includes(languageCode) ? languageCode : null;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { el: { translation: el }, en: { translation: en } },
  lng: getDeviceLanguage() ?? FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export default i18n;
