import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMediaFile } from '../../hooks/media';
import { useImageAspectRatio } from '../../hooks/useImageAspectRatio';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createThemedStyles } from '../../styles';
import MediaImage from '../media/MediaImage';
import ZoomableView from '../media/ZoomableView';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import RotatedView from './RotatedView';

export const DEFAULT_SLIDE_ASPECT_RATIO = 4 / 3;
const SWIPE_ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 60;

function NotDownloadedView() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.placeholder}>
      <Icon name="cloud-offline-outline" size={36} color="muted" />
      <AppText weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
        {t('lessons.slideNotDownloaded')}
      </AppText>
      <AppText variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.3}>
        {t('common.notCachedMessage')}
      </AppText>
    </View>
  );
}

/** A slide's image, with zoom and swipes. A new `key` resets the zoom. */
export default function SlideView({
  imageKey,
  slideNumber,
  isRotated = false,
  onPrevious,
  onNext,
  style,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { uri, error } = useMediaFile(imageKey);
  const aspectRatio = useImageAspectRatio(imageKey);
  const [isZoomed, setIsZoomed] = useState(false);
  // `error` is cleared during each automatic retry.
  const [hasDownloadFailed, setHasDownloadFailed] = useState(false);
  if (error && !hasDownloadFailed) setHasDownloadFailed(true);

  const swipe = Gesture.Pan()
    .withTestId('slide-swipe')
    .runOnJS(true)
    .enabled(!isZoomed)
    .maxPointers(1)
    .minDistance(SWIPE_ACTIVATION_DISTANCE)
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      const distance = isRotated ? translationY : translationX;
      if (!isSuccessful || Math.abs(distance) < MIN_SWIPE_DISTANCE) return;
      if (distance < 0) onNext();
      else onPrevious();
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={style}>
        <ZoomableView
          contentAspectRatio={isRotated && aspectRatio ? 1 / aspectRatio : aspectRatio}
          onZoomChange={setIsZoomed}
          style={styles.fill}
        >
          <RotatedView isRotated={isRotated} style={styles.fill}>
            {hasDownloadFailed && !uri && !isOnline ? (
              <NotDownloadedView />
            ) : (
              <MediaImage
                mediaKey={imageKey}
                label={t('lessons.slideImage', { number: slideNumber })}
                style={styles.fill}
              />
            )}
          </RotatedView>
        </ZoomableView>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((theme) => ({
  fill: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xl,
  },
}));
