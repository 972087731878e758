import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles } from '../../styles';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

const DAYS_PER_WEEK = 7;
// Seven columns leave no room for larger text. Each day has a full label for screen readers.
const MAX_FONT_SCALE = 1.2;

function listWeekDays(monday) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}

function CalendarDay({ day, week }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const styles = useStyles();
  const isoDate = formatPattern(day, 'yyyy-MM-dd');
  const isActive = week.activityDates.includes(isoDate);
  const isToday = isoDate === week.today;
  const isFuture = isoDate > week.today;
  const date = isToday ? t('common.today') : formatPattern(day, 'EEEE d MMMM');
  const inactiveColor = isFuture ? 'muted' : 'text';

  return (
    <View
      accessible
      role="img"
      aria-label={isActive ? t('home.activity.activeDay', { date }) : date}
      style={styles.cell}
    >
      <View style={[styles.ring, isToday && styles.todayRing]}>
        <View style={[styles.circle, isActive && styles.activeCircle]}>
          <AppText
            variant="secondary"
            weight={isFuture ? 'regular' : 'semibold'}
            color={isActive ? 'onPrimary' : inactiveColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatPattern(day, 'd')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export default function ActivityCalendar({ week }) {
  const { formatPattern } = useFormatters();
  const styles = useStyles();
  const interval = { start: parseISO(week.calendarStartDate), end: parseISO(week.endDate) };
  const rows = eachWeekOfInterval(interval, { weekStartsOn: 1 }).map(listWeekDays);

  return (
    <Card padded={false} style={styles.calendar}>
      <View aria-hidden style={styles.row}>
        {rows[0].map((day) => (
          <AppText
            key={day.getDay()}
            variant="caption"
            color="muted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {formatPattern(day, 'EEE')}
          </AppText>
        ))}
      </View>
      {rows.map((days, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {days.map((day) => (
            <CalendarDay key={day.getDay()} day={day} week={week} />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  calendar: { gap: theme.spacing.xs, padding: theme.spacing.sm },
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.xs },
  cell: { flex: 1, alignItems: 'center' },
  ring: {
    width: '100%',
    maxWidth: 44,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: theme.radius.full,
  },
  todayRing: { borderColor: theme.colors.primary },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 1,
    borderRadius: theme.radius.full,
  },
  activeCircle: { backgroundColor: theme.colors.primary },
}));
