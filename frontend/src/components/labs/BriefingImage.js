import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMediaFile } from '../../hooks/media';
import { createThemedStyles } from '../../styles';
import MediaImage from '../media/MediaImage';
import IconButton from '../ui/IconButton';

export const IMAGE_ASPECT_RATIO = 1.6;
const MAX_TAP_DISTANCE = 8;
// The button covers little of the image, and its touch target is still 44 points.
const BUTTON_SIZE = 28;
const BUTTON_HIT_SLOP = 8;

export default function BriefingImage({ item, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLoaded = useMediaFile(item.imageKey).uri !== null;

  // Unlike a Pressable, this ignores a swipe, during which the image stays under the finger.
  const tap = Gesture.Tap()
    .enabled(isLoaded)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(onPress);

  return (
    <View>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false}>
          <MediaImage
            mediaKey={item.imageKey}
            label={t('labs.image', { heading: item.heading })}
            style={styles.image}
          />
        </View>
      </GestureDetector>
      {isLoaded && (
        <View style={styles.corner}>
          <IconButton
            variant="surface"
            icon="expand-outline"
            size={BUTTON_SIZE}
            hitSlop={BUTTON_HIT_SLOP}
            iconSize={16}
            label={t('labs.openImage')}
            onPress={onPress}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  image: {
    width: '100%',
    aspectRatio: IMAGE_ASPECT_RATIO,
    backgroundColor: theme.colors.primaryTint,
  },
  corner: { position: 'absolute', right: 0, bottom: 0, padding: BUTTON_HIT_SLOP },
}));
