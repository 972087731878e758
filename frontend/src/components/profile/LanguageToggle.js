import { useTranslation } from 'react-i18next';

import SegmentedControl from '../ui/SegmentedControl';

// Each language is named in itself, so that a student can find it from the other one.
const LANGUAGE_OPTIONS = [
  { value: 'el', label: 'EL', accessibilityLabel: 'Ελληνικά' },
  { value: 'en', label: 'EN', accessibilityLabel: 'English' },
];

export default function LanguageToggle({ language, onChange, style }) {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      label={t('profile.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={onChange}
      style={style}
    />
  );
}
