import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../styles';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

const BUTTON_SIZE = 50;
// Above this font scale two labels do not fit in the row, so Previous becomes an icon.
const MAX_LABEL_FONT_SCALE = 1.15;

export default function QuestionControls({ index, questionCount, onIndexChange, onReviewPress }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const isLastQuestion = index === questionCount - 1;
  const previousButtonProps = {
    variant: 'outlined',
    label: t('assessments.question.previous'),
    disabled: index === 0,
    onPress: () => onIndexChange(index - 1),
  };

  return (
    <View style={styles.row}>
      {fontScale > MAX_LABEL_FONT_SCALE ? (
        <IconButton {...previousButtonProps} icon="chevron-back" size={BUTTON_SIZE} />
      ) : (
        <Button {...previousButtonProps} style={styles.button} />
      )}
      <IconButton
        variant="outlined"
        icon="grid-outline"
        label={t('assessments.question.openReview')}
        size={BUTTON_SIZE}
        iconSize={22}
        onPress={onReviewPress}
      />
      <Button
        label={t(isLastQuestion ? 'assessments.review.title' : 'assessments.question.next')}
        onPress={isLastQuestion ? onReviewPress : () => onIndexChange(index + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  button: { flex: 1, paddingHorizontal: theme.spacing.sm },
}));
