import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMediaFile } from '../../hooks/media';
import { createThemedStyles } from '../../styles';
import MediaImage from '../media/MediaImage';

export const IMAGE_ASPECT_RATIO = 1.6;
const MAX_TAP_DISTANCE = 8;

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
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false}>
        <MediaImage
          mediaKey={item.imageKey}
          label={t('labs.image', { heading: item.heading })}
          style={styles.image}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((theme) => ({
  image: {
    width: '100%',
    aspectRatio: IMAGE_ASPECT_RATIO,
    backgroundColor: theme.colors.primaryTint,
  },
}));
