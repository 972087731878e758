import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { createThemedStyles, useAppTheme } from '../../styles';
import { formatDuration } from '../../utils/formatters';
import AppText, { MAX_BAR_FONT_SCALE } from '../ui/AppText';
import Icon from '../ui/Icon';

const SECONDS_PER_MINUTE = 60;
const ANNOUNCED_SECONDS = [300, 60, 30, 10];

// A screen reader would read "1:30" as a time of day.
function describeTimeLeft(t, totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  const parts = [
    minutes > 0 && t('assessments.minuteCount', { count: minutes }),
    (seconds > 0 || minutes === 0) && t('assessments.secondCount', { count: seconds }),
  ];
  return t('assessments.timeLeft', { duration: parts.filter(Boolean).join(', ') });
}

export default function CountdownChip({ remainingSeconds, style }) {
  const { t } = useTranslation();
  const isLastMinute = remainingSeconds <= SECONDS_PER_MINUTE;
  const { color, tint } = useAppTheme().tones[isLastMinute ? 'error' : 'primary'];
  const styles = useStyles();
  const label = describeTimeLeft(t, remainingSeconds);

  useEffect(() => {
    if (ANNOUNCED_SECONDS.includes(remainingSeconds)) {
      AccessibilityInfo.announceForAccessibility(label);
    }
  }, [remainingSeconds, label]);

  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      style={[styles.chip, { backgroundColor: tint }, style]}
    >
      <Icon name={isLastMinute ? 'alarm' : 'time-outline'} size={16} color={color} />
      <AppText
        variant="secondary"
        weight="bold"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.time, { color }]}
      >
        {formatDuration(remainingSeconds)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    marginLeft: 6,
    marginRight: 10,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.chip,
  },
  // Digits of equal width keep the header still.
  time: { fontVariant: ['tabular-nums'] },
}));
