import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createThemedStyles } from '../../styles';
import { formatDuration } from '../../utils/formatters';
import AppText from '../ui/AppText';
import ProgressBar from '../ui/ProgressBar';

const STEP_SEC_BY_ACTION = { increment: 5, decrement: -5 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_SEC_BY_ACTION).map((name) => ({ name }));

function TimeLabel({ children }) {
  const styles = useStyles();

  return (
    <AppText aria-hidden variant="caption" color="muted" style={styles.time}>
      {children}
    </AppText>
  );
}

export default function SeekBar({ positionSec, durationSec, onSeek }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const [dragPositionSec, setDragPositionSec] = useState(null);
  const displayedSec = dragPositionSec ?? positionSec;
  const times = { position: formatDuration(displayedSec), duration: formatDuration(durationSec) };

  const clampPosition = (seconds) => Math.min(Math.max(seconds, 0), durationSec);
  const getTouchPosition = ({ x }) => clampPosition((x / trackWidth) * durationSec);

  function handleTouchEnd(event, isSuccessful) {
    setDragPositionSec(null);
    if (isSuccessful) onSeek(getTouchPosition(event));
  }

  function handleAccessibilityAction({ nativeEvent }) {
    onSeek(clampPosition(positionSec + STEP_SEC_BY_ACTION[nativeEvent.actionName]));
  }

  const tap = Gesture.Tap().runOnJS(true).onEnd(handleTouchEnd);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => setDragPositionSec(getTouchPosition(event)))
    .onEnd(handleTouchEnd);

  return (
    <View style={styles.row}>
      <TimeLabel>{times.position}</TimeLabel>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          // On iOS, role="slider" does not give the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={t('lessons.seekBar')}
          aria-valuemin={0}
          aria-valuemax={Math.floor(durationSec)}
          aria-valuenow={Math.floor(displayedSec)}
          aria-valuetext={t('lessons.elapsedTime', times)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.touchTarget}
        >
          <View aria-hidden>
            <ProgressBar progress={displayedSec / durationSec} />
          </View>
        </View>
      </GestureDetector>
      <TimeLabel>{times.duration}</TimeLabel>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  touchTarget: { flex: 1, height: theme.minTouchSize, justifyContent: 'center' },
  time: { fontVariant: ['tabular-nums'] },
}));
