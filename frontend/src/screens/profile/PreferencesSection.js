import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import SectionHeading from '../../components/lists/SectionHeading';
import SwitchRow from '../../components/lists/SwitchRow';
import LanguageToggle from '../../components/profile/LanguageToggle';
import OptionSheet from '../../components/ui/OptionSheet';
import { useLanguage, useUpdateProfile } from '../../hooks/profile';
import { useFormatters } from '../../hooks/useFormatters';
import { useReadingSpeed } from '../../hooks/useReadingSpeed';

export default function PreferencesSection({ profile }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const { language, changeLanguage } = useLanguage();
  const { speed, speeds, setSpeed } = useReadingSpeed();
  const updateProfile = useUpdateProfile();
  const [isSpeedSheetVisible, setIsSpeedSheetVisible] = useState(false);

  return (
    <>
      <SectionHeading title={t('profile.preferences')} />
      <RowGroup>
        <ListRow
          icon="language"
          title={t('profile.language')}
          trailing={<LanguageToggle language={language} onChange={changeLanguage} />}
          style={styles.languageRow}
        />
        <ListRow
          icon="volume-high-outline"
          title={t('profile.readingSpeed')}
          value={formatSpeed(speed)}
          onPress={() => setIsSpeedSheetVisible(true)}
        />
        {profile && (
          <SwitchRow
            icon="mail-outline"
            title={t('profile.reminders.title')}
            subtitle={t('profile.reminders.subtitle')}
            value={profile.remindersEnabled}
            onChange={(remindersEnabled) => updateProfile({ remindersEnabled })}
          />
        )}
      </RowGroup>
      <OptionSheet
        visible={isSpeedSheetVisible}
        title={t('profile.readingSpeed')}
        options={speeds.map((value) => ({ value, label: formatSpeed(value) }))}
        value={speed}
        onSelect={setSpeed}
        onDismiss={() => setIsSpeedSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  languageRow: { paddingVertical: 10 },
});
