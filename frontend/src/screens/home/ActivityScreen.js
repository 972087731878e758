import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import ActivityCalendar from '../../components/home/ActivityCalendar';
import SectionHeading from '../../components/lists/SectionHeading';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import Notice from '../../components/ui/Notice';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useWeek } from '../../hooks/progress';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefreshControl } from '../../hooks/useRefresh';
import { createThemedStyles } from '../../styles';

function getStreakStatus({ streakDayCount, activityDates, today }) {
  if (streakDayCount === 0) return 'notStarted';
  return activityDates.includes(today) ? 'activeToday' : 'inactiveToday';
}

export default function ActivityScreen() {
  const { t } = useTranslation();
  const { formatWeekRange } = useFormatters();
  const styles = useStyles();
  const weekQuery = useWeek();
  const refreshControl = useRefreshControl(weekQuery.refetch);

  function renderActivity(week) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <Card style={styles.summary}>
          <IconTile
            round
            icon="flame"
            size={64}
            tone={week.streakDayCount > 0 ? 'warning' : 'neutral'}
            style={styles.icon}
          />
          <AppText role="heading" variant="heading" weight="bold" align="center">
            {t('home.activity.streak', { count: week.streakDayCount })}
          </AppText>
          <AppText variant="secondary" color="muted" align="center">
            {t(`home.activity.${getStreakStatus(week)}`)}
          </AppText>
        </Card>
        <SectionHeading title={formatWeekRange(week.calendarStartDate, week.endDate)} />
        <ActivityCalendar week={week} />
        <Notice style={styles.notice}>{t('home.activity.explanation')}</Notice>
      </ScrollView>
    );
  }

  return (
    <StackScreen title={t('home.activity.title')}>
      <QueryView query={weekQuery}>{renderActivity}</QueryView>
    </StackScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { padding: theme.spacing.lg, paddingTop: theme.spacing.md },
  summary: { alignItems: 'center', gap: theme.spacing.xs },
  icon: { marginVertical: theme.spacing.xs },
  notice: { marginTop: theme.spacing.md },
}));
