import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SAFETY_NOTICES } from '../../config/notices';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';

export default function SafetyNoticesCard() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {SAFETY_NOTICES.map(({ key, icon, tone }) => (
        <View key={key} style={styles.notice}>
          <IconTile icon={icon} tone={tone} />
          <AppText variant="secondary" style={styles.text}>
            {t(`${key}.summary`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: theme.spacing.md },
  notice: { flexDirection: 'row', gap: theme.spacing.md },
  text: { flex: 1 },
}));
