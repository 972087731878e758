import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { useMediaFile } from '../../hooks/media';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import Touchable from '../ui/Touchable';

// Android decodes a local image at the size of its view, which would blur it when zoomed.
const ZOOM_RESIZE_MULTIPLIER = 2;

/**
 * An image from the media cache. `style` must give it a size, such as a width and an aspect ratio.
 * With `isThumbnail`, a failure shows only an icon, so that the image can be inside a button.
 */
export default function MediaImage({
  mediaKey,
  label,
  resizeMode = 'contain',
  isThumbnail = false,
  style,
}) {
  const styles = useStyles();
  const { uri, error, retry } = useMediaFile(mediaKey);
  const [unreadableUri, setUnreadableUri] = useState(null);

  function handleRetry() {
    setUnreadableUri(null);
    retry();
  }

  function renderContent() {
    if (error || (uri && uri === unreadableUri)) {
      const isMissing = error?.code === 'not_found';
      return <ImageFailure isMissing={isMissing} isThumbnail={isThumbnail} onRetry={handleRetry} />;
    }
    if (!uri) {
      return (
        <SkeletonGroup style={StyleSheet.absoluteFill}>
          <Skeleton height="100%" radius={0} />
        </SkeletonGroup>
      );
    }
    return (
      <Image
        accessible={Boolean(label)}
        aria-label={label}
        source={{ uri }}
        resizeMode={resizeMode}
        resizeMultiplier={isThumbnail ? 1 : ZOOM_RESIZE_MULTIPLIER}
        onError={() => setUnreadableUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return <View style={[styles.frame, style]}>{renderContent()}</View>;
}

function ImageFailure({ isMissing, isThumbnail, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (isThumbnail) {
    return (
      <View style={styles.failure}>
        <Icon name="image-outline" color="muted" />
      </View>
    );
  }
  return (
    <Touchable onPress={onRetry} style={styles.failure}>
      <Icon name="image-outline" size={28} color="muted" />
      <AppText variant="secondary" color="muted" align="center">
        {t(isMissing ? 'common.imageMissing' : 'common.imageFailed')}
      </AppText>
      <AppText variant="secondary" color="primary" weight="semibold">
        {t('common.retry')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: { overflow: 'hidden' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    padding: theme.spacing.sm,
    backgroundColor: theme.colors.neutralTint,
  },
}));
