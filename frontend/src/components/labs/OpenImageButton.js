import { useTranslation } from 'react-i18next';

import { useMediaFile } from '../../hooks/media';
import IconButton from '../ui/IconButton';

/** Placed under the image, because a button over it could hide one of its labels. */
export default function OpenImageButton({ imageKey, onPress, style }) {
  const { t } = useTranslation();
  const isLoaded = useMediaFile(imageKey).uri !== null;

  return (
    <IconButton
      icon="expand-outline"
      iconSize={20}
      color="muted"
      label={t('labs.openImage')}
      disabled={!isLoaded}
      onPress={onPress}
      style={style}
    />
  );
}
