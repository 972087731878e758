import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import StackScreen from '../../components/ui/StackScreen';
import { SAFETY_NOTICES } from '../../config/notices';
import { createThemedStyles } from '../../styles';

export default function NoticesScreen() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <StackScreen title={t('profile.notices')}>
      <ScrollView contentContainerStyle={styles.content}>
        {SAFETY_NOTICES.map(({ key, icon, tone }) => (
          <Card key={key} style={styles.card}>
            <View style={styles.header}>
              <IconTile icon={icon} tone={tone} />
              <AppText role="heading" variant="heading" style={styles.title}>
                {t(`${key}.title`)}
              </AppText>
            </View>
            <AppText weight="medium">{t(`${key}.summary`)}</AppText>
            <AppText color="muted">{t(`${key}.details`)}</AppText>
          </Card>
        ))}
      </ScrollView>
    </StackScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { gap: theme.spacing.md, padding: theme.spacing.lg },
  card: { gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  title: { flex: 1 },
}));
