import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import SpeedButton from '../speech/SpeedButton';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import StackScreen from '../ui/StackScreen';
import CaptionStrip from './CaptionStrip';
import NarrationNotice from './NarrationNotice';
import SeekBar from './SeekBar';
import SlideView, { DEFAULT_SLIDE_ASPECT_RATIO } from './SlideView';
import TransportButtons from './TransportButtons';

const SPEEDS = [0.75, 1, 1.25, 1.5, 2];

/** `player` is the result of useLessonPlayer. */
export default function StandardLayout({ title, player, onAsk, onEnterFullScreen }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const { slide, slideNumber, slideCount } = player;

  return (
    <StackScreen
      title={title}
      titleLineCount={1}
      subtitle={t('lessons.slidePosition', { number: slideNumber, total: slideCount })}
      leftAction="close"
      rightAction={
        <IconButton
          icon="expand"
          label={t('lessons.enterFullScreen')}
          onPress={onEnterFullScreen}
        />
      }
    >
      <SlideView
        key={slide.id}
        imageKey={slide.imageKey}
        slideNumber={slideNumber}
        onPrevious={player.showPreviousSlide}
        onNext={player.finishSlide}
        style={[styles.slide, { flexBasis: width / DEFAULT_SLIDE_ASPECT_RATIO }]}
      />
      <NarrationNotice
        status={player.narrationStatus}
        isPlaying={player.isPlaying}
        onRetry={player.retryNarration}
      />
      {player.areCaptionsVisible && slide.captions !== '' && (
        <CaptionStrip
          key={`captions ${slide.id}`}
          captions={slide.captions}
          progress={player.positionSec / player.durationSec}
          style={styles.captions}
        />
      )}
      <View style={styles.controls}>
        <SeekBar
          positionSec={player.positionSec}
          durationSec={player.durationSec}
          onSeek={player.seekTo}
        />
        <View style={styles.buttons}>
          <View style={styles.speed}>
            <SpeedButton
              speed={player.speed}
              speeds={SPEEDS}
              labelKey="lessons.changeSpeed"
              onChange={player.setSpeed}
            />
          </View>
          <TransportButtons player={player} playButtonSize={64} />
        </View>
        <Button
          variant="tonal"
          icon="sparkles-outline"
          label={t('lessons.askAboutSlide')}
          onPress={onAsk}
        />
      </View>
    </StackScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  slide: { flexGrow: 1, flexShrink: 1, marginBottom: theme.spacing.sm },
  // On a short screen the captions shrink, and scroll, before the slide does.
  captions: {
    flexGrow: 0,
    flexShrink: 1000,
    minHeight: 70,
    maxHeight: '32%',
    marginHorizontal: theme.spacing.lg,
  },
  controls: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.md },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: theme.spacing.lg,
  },
  // Takes one button's width in the row whatever its label, so that Play stays centred.
  speed: {
    width: 2 * theme.minTouchSize,
    marginRight: -theme.minTouchSize,
    alignItems: 'flex-start',
  },
}));
