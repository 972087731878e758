import { useTranslation } from 'react-i18next';

import MediaImage from '../../components/media/MediaImage';
import ZoomableView from '../../components/media/ZoomableView';
import AppText from '../../components/ui/AppText';
import DarkThemeScope from '../../components/ui/DarkThemeScope';
import StackScreen from '../../components/ui/StackScreen';
import { useImageAspectRatio } from '../../hooks/useImageAspectRatio';
import { createThemedStyles } from '../../styles';

export default function LabImageScreen({ route }) {
  const { imageKey, heading } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const aspectRatio = useImageAspectRatio(imageKey);

  return (
    <DarkThemeScope>
      <StackScreen title={heading} leftAction="close">
        <ZoomableView contentAspectRatio={aspectRatio} style={styles.fill}>
          <MediaImage
            mediaKey={imageKey}
            label={t('labs.image', { heading })}
            style={styles.fill}
          />
        </ZoomableView>
        <AppText variant="caption" color="muted" align="center" style={styles.hint}>
          {t('labs.zoomHint')}
        </AppText>
      </StackScreen>
    </DarkThemeScope>
  );
}

const useStyles = createThemedStyles((theme) => ({
  fill: { flex: 1 },
  hint: { padding: theme.spacing.lg },
}));
