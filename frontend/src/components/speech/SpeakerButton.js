import { useTranslation } from 'react-i18next';

import IconButton from '../ui/IconButton';

/** `color` applies while idle: muted under an answer, 'text' in a screen header. */
export default function SpeakerButton({ isReading, color = 'muted', ...buttonProps }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={isReading ? 'stop-circle' : 'volume-high-outline'}
      label={t(isReading ? 'speech.stop' : 'speech.readAloud')}
      color={isReading ? 'primary' : color}
      {...buttonProps}
    />
  );
}
