import { useTranslation } from 'react-i18next';

import IconButton from '../ui/IconButton';

/** Previous, play, next and captions for the `player` of useLessonPlayer. The parent lays them out. */
export default function TransportButtons({ player, playButtonSize, buttonStyle }) {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon="play-skip-back"
        label={t('lessons.previousSlide')}
        disabled={player.isFirstSlide}
        onPress={player.showPreviousSlide}
        style={buttonStyle}
      />
      <IconButton
        variant="filled"
        size={playButtonSize}
        iconSize={playButtonSize / 2}
        icon={player.isPlaying ? 'pause' : 'play'}
        label={t(player.isPlaying ? 'lessons.pause' : 'lessons.play')}
        onPress={player.togglePlayback}
        style={buttonStyle}
      />
      <IconButton
        icon={player.isLastSlide ? 'checkmark-circle' : 'play-skip-forward'}
        label={t(player.isLastSlide ? 'lessons.finishLesson' : 'lessons.nextSlide')}
        onPress={player.finishSlide}
        style={buttonStyle}
      />
      <IconButton
        role="switch"
        aria-checked={player.areCaptionsVisible}
        icon="logo-closed-captioning"
        variant={player.areCaptionsVisible ? 'tonal' : 'plain'}
        label={t('lessons.captions')}
        disabled={player.areCaptionsRequired}
        onPress={player.toggleCaptions}
        style={buttonStyle}
      />
    </>
  );
}
