import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useImageAspectRatio } from '../../hooks/useImageAspectRatio';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import CaptionStrip from './CaptionStrip';
import NarrationNotice from './NarrationNotice';
import RotatedView, { ROTATED_STYLE } from './RotatedView';
import SlideView, { DEFAULT_SLIDE_ASPECT_RATIO } from './SlideView';
import TransportButtons from './TransportButtons';

/** Shows the slide along the screen's long side. `player` is the result of useLessonPlayer. */
export default function FullScreenLayout({ player, onExit }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const { slide, slideNumber, slideCount } = player;
  const aspectRatio = useImageAspectRatio(slide.imageKey) ?? DEFAULT_SLIDE_ASPECT_RATIO;
  const isRotated = height > width && aspectRatio > 1;
  const controlStyle = isRotated && ROTATED_STYLE;

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar hidden />
      <SlideView
        key={slide.id}
        imageKey={slide.imageKey}
        slideNumber={slideNumber}
        isRotated={isRotated}
        onPrevious={player.showPreviousSlide}
        onNext={player.finishSlide}
        style={styles.slide}
      />
      {player.areCaptionsVisible && slide.captions !== '' && (
        <RotatedView isRotated={isRotated} style={styles.captions}>
          <NarrationNotice
            status={player.narrationStatus}
            isPlaying={player.isPlaying}
            onRetry={player.retryNarration}
          />
          <CaptionStrip
            key={slide.id}
            captions={slide.captions}
            progress={player.positionSec / player.durationSec}
          />
        </RotatedView>
      )}
      <View style={[styles.controls, isRotated && styles.rotatedControls]}>
        <AppText
          aria-label={t('lessons.slidePosition', { number: slideNumber, total: slideCount })}
          variant="secondary"
          color="muted"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={[styles.counter, controlStyle]}
        >
          {slideNumber}/{slideCount}
        </AppText>
        <TransportButtons player={player} playButtonSize={48} buttonStyle={controlStyle} />
        <IconButton icon="contract" label={t('lessons.exitFullScreen')} onPress={onExit} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  slide: { flex: 1 },
  captions: {
    height: '26%',
    minHeight: 170,
    marginTop: theme.spacing.sm,
    marginHorizontal: theme.spacing.lg,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: theme.spacing.sm,
  },
  // The screen's right edge is at the top once the phone is turned.
  rotatedControls: { flexDirection: 'row-reverse' },
  counter: { minWidth: theme.minTouchSize },
}));
