import { useTranslation } from 'react-i18next';

import AssessmentSkeleton from '../../components/assessments/AssessmentSkeleton';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useAssessment } from '../../hooks/assessments';
import { useAttemptDraft } from '../../hooks/attempts';
import { useRefreshControl } from '../../hooks/useRefresh';
import { findAttemptInProgress } from '../../services/assessments/assessmentStatus';
import AssessmentIntro from './AssessmentIntro';
import AttemptTimer from './AttemptTimer';

export default function AssessmentIntroScreen({ route }) {
  const { t } = useTranslation();
  const query = useAssessment(route.params.assessmentId);
  const refreshControl = useRefreshControl(query.refetch);
  const timedAttempt = query.data?.timeLimitMin ? findAttemptInProgress(query.data) : undefined;
  const draft = useAttemptDraft(timedAttempt?.id);
  const hasTimer = Boolean(draft?.deadlineAt) && !draft.isSubmitting;

  return (
    <StackScreen
      title={t('assessments.intro.title')}
      hasBottomInset={false}
      rightAction={hasTimer && <AttemptTimer deadlineAt={draft.deadlineAt} />}
    >
      <QueryView query={query} skeleton={<AssessmentSkeleton layout="intro" />}>
        {(assessment) => (
          <AssessmentIntro assessment={assessment} refreshControl={refreshControl} />
        )}
      </QueryView>
    </StackScreen>
  );
}
