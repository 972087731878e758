import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';

/** "Mark as completed", or the completed state with Undo. Calls `onChange(isCompleted)`. */
export default function CompletionButton({ isCompleted, variant = 'filled', onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!isCompleted) {
    return (
      <Button
        variant={variant}
        icon="checkmark"
        label={t('labs.markCompleted')}
        onPress={() => onChange(true)}
      />
    );
  }
  return (
    <View style={styles.completed}>
      <Icon name="checkmark-circle" color="success" />
      <AppText weight="semibold" color="success" style={styles.label}>
        {t('labs.completed')}
      </AppText>
      <Button variant="text" label={t('common.undo')} onPress={() => onChange(false)} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  completed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: 50,
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.successTint,
  },
  label: { flexGrow: 1, marginLeft: 6 },
}));
