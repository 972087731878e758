import { useTranslation } from 'react-i18next';

import IconButton from '../ui/IconButton';

const OPTIONS = [
  { value: true, icon: 'thumbs-up', labelKey: 'tutor.helpful' },
  { value: false, icon: 'thumbs-down', labelKey: 'tutor.notHelpful' },
];

/** Pressing the selected button again calls `onChange(null)`. */
export default function FeedbackButtons({ helpful, iconSize, onChange }) {
  const { t } = useTranslation();

  return OPTIONS.map(({ value, icon, labelKey }) => {
    const isSelected = helpful === value;
    return (
      <IconButton
        key={icon}
        icon={isSelected ? icon : `${icon}-outline`}
        iconSize={iconSize}
        color={isSelected ? 'primary' : 'muted'}
        label={t(labelKey)}
        aria-selected={isSelected}
        onPress={() => onChange(isSelected ? null : value)}
      />
    );
  });
}
