import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';

export default function TutorButton({ onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card aria-label={t('home.askTutor')} onPress={onPress} style={[styles.button, style]}>
      <Icon name="sparkles" size={22} color="onPrimary" />
      <AppText weight="semibold" color="onPrimary" style={styles.label}>
        {t('home.askTutor')}
      </AppText>
      <Icon name="arrow-forward" color="onPrimary" />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    backgroundColor: theme.colors.primary,
  },
  label: { flex: 1 },
}));
