import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const MAX_LETTER_FONT_SCALE = 1.3;

export default function AnswerOption({ letter, text, isChosen, onPress }) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${letter}. ${text}`}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosenOption]}
    >
      <View style={[styles.letter, isChosen && styles.chosenLetter]}>
        <AppText
          variant="secondary"
          weight="semibold"
          color={isChosen ? 'onPrimary' : 'muted'}
          maxFontSizeMultiplier={MAX_LETTER_FONT_SCALE}
        >
          {letter}
        </AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
  chosenOption: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primaryTint },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.neutralTint,
  },
  chosenLetter: { backgroundColor: theme.colors.primary },
  text: { flex: 1 },
}));
