import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { createThemedStyles } from '../../styles';
import Notice from '../ui/Notice';

const REFUSAL_CODES = ['rate_limited', 'attempt_in_progress'];

/** Explains the latest refusal among `turns`: the hourly limit, or a timed attempt in progress. */
export default function RefusalNotice({ turns }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const failure = turns.find((turn) => REFUSAL_CODES.includes(turn.failure?.code))?.failure;

  if (!failure) return null;
  if (failure.code === 'rate_limited') {
    return <RateLimitNotice key={failure.retryAt} retryAt={failure.retryAt} />;
  }
  return (
    <Notice role="alert" tone="warning" icon="timer-outline" style={styles.notice}>
      {t('tutor.attemptInProgress')}
    </Notice>
  );
}

function RateLimitNotice({ retryAt }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const minuteCount = differenceInMinutes(retryAt, useCurrentTime(), { roundingMethod: 'ceil' });

  return minuteCount > 0 ? (
    <Notice role="alert" tone="warning" icon="hourglass-outline" style={styles.notice}>
      {t('tutor.rateLimited', { count: minuteCount })}
    </Notice>
  ) : null;
}

const useStyles = createThemedStyles((theme) => ({
  notice: {
    marginHorizontal: theme.spacing.lg,
    marginTop: theme.spacing.xs,
    marginBottom: theme.spacing.md,
  },
}));
