import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles, useAppTheme } from '../../styles';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';

const MAX_QUESTION_LENGTH = 4000;
const MIN_COUNTER_LENGTH = 3600;

/**
 * A growing text field with its Send button, or Stop when `onStop` is given. It has no `maxLength`,
 * which would silently cut pasted text: over the limit, Send is disabled instead.
 */
export default function QuestionField({ value, onChangeText, canSend, onSend, onStop, style }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const question = value.trim();
  // The server counts code points, not UTF-16 units.
  const length = [...question].length;
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const isSendEnabled = canSend && length > 0 && !isTooLong;
  const counterText = t(isTooLong ? 'tutor.composer.tooLong' : 'tutor.composer.counter', {
    length: formatNumber(length),
    limit: formatNumber(MAX_QUESTION_LENGTH),
  });
  useVoiceOverAnnouncement(isTooLong ? counterText : null);

  return (
    <View style={style}>
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('tutor.composer.label')}
          placeholder={t('tutor.composer.placeholder')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.6}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focused, isTooLong && styles.invalid]}
        />
        {onStop ? (
          <IconButton
            variant="filled"
            icon="stop"
            iconSize={18}
            label={t('tutor.composer.stop')}
            onPress={onStop}
          />
        ) : (
          <IconButton
            variant={isSendEnabled ? 'filled' : 'neutral'}
            icon="arrow-up"
            label={t('tutor.composer.send')}
            disabled={!isSendEnabled}
            onPress={() => onSend(question)}
            style={styles.sendButton}
          />
        )}
      </View>
      {length >= MIN_COUNTER_LENGTH && (
        <AppText
          role={isTooLong ? 'alert' : undefined}
          aria-live={isTooLong ? 'polite' : undefined}
          variant="caption"
          color={isTooLong ? 'error' : 'muted'}
          style={styles.counter}
        >
          {counterText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.sm },
  input: {
    flex: 1,
    minHeight: theme.minTouchSize,
    maxHeight: 132,
    paddingHorizontal: theme.spacing.lg,
    // iOS gives a multiline field its own paddingTop, which paddingVertical does not override.
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.minTouchSize / 2,
    backgroundColor: theme.colors.background,
    color: theme.colors.text,
    fontFamily: theme.fontFamilies.regular,
    fontSize: theme.typography.body.fontSize,
  },
  focused: { borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.error },
  // The neutral variant already shows that the button is disabled.
  sendButton: { opacity: 1 },
  counter: { marginTop: theme.spacing.xs, marginLeft: theme.spacing.lg },
}));
