import { useTranslation } from 'react-i18next';

import ListRow from '../../components/lists/ListRow';
import Card from '../../components/ui/Card';
import { useAttempt, useAttemptDraft } from '../../hooks/attempts';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../styles';
import AttemptTimer from '../assessments/AttemptTimer';

/** An attempt that is in progress on this phone, or is waiting to be submitted. */
export default function AttemptCard({ attemptId, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const styles = useStyles();
  const { data: attempt } = useAttempt(attemptId);
  const draft = useAttemptDraft(attemptId);

  if (!attempt || !draft) return null;
  const { isSubmitting, deadlineAt } = draft;
  const hasTimer = attempt.isTimed && deadlineAt !== null && !isSubmitting;
  const timer = hasTimer && <AttemptTimer deadlineAt={deadlineAt} style={styles.timer} />;

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        icon={isSubmitting ? 'cloud-upload' : 'clipboard'}
        title={attempt.title}
        titleLineCount={2}
        subtitle={t(isSubmitting ? 'assessments.submission.waitingTitle' : 'home.resumeAttempt')}
        trailing={!isNarrow && timer}
        hasChevron={isNarrow || !hasTimer}
        onPress={onPress}
      >
        {isNarrow && timer}
      </ListRow>
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { marginBottom: theme.spacing.md, borderWidth: 1, borderColor: theme.colors.primary },
  timer: { marginLeft: 0, marginRight: 0 },
}));
