import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { createThemedStyles, useAppTheme } from '../../styles';
import AppText, { MAX_FONT_SCALE } from '../ui/AppText';

/** A labelled react-hook-form field with its validation message. `tone` colours the border. */
export default function TextField({
  control,
  name,
  rules,
  label,
  tone = 'primary',
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const theme = useAppTheme();
  const styles = useStyles();
  useVoiceOverAnnouncement(fieldState.error?.message);

  return (
    <View style={styles.field}>
      <AppText variant="secondary" weight="semibold">
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        ref={ref}
        mode="outlined"
        outlineColor={theme.tones[tone].color}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        error={fieldState.invalid}
        activeOutlineColor={theme.tones[tone].color}
        onChangeText={onChange}
        onBlur={onBlur}
        outlineStyle={styles.outline}
        style={styles.input}
      />
      {fieldState.error && (
        <AppText role="alert" aria-live="polite" variant="secondary" color="error">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  field: { gap: theme.spacing.sm },
  input: { height: 48, backgroundColor: theme.colors.background },
  outline: { borderRadius: theme.radius.card },
}));
