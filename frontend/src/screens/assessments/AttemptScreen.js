import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import AssessmentSkeleton from '../../components/assessments/AssessmentSkeleton';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useAttempt, useAttemptDraft } from '../../hooks/attempts';
import ActiveAttempt from './ActiveAttempt';

export default function AttemptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { attemptId } = route.params;
  const query = useAttempt(attemptId);
  const draft = useAttemptDraft(attemptId);
  // Loading an attempt in progress creates its draft, which lasts until the attempt ends.
  const hasEnded = Boolean(query.data) && !draft;

  useEffect(() => {
    if (hasEnded) navigation.replace('AttemptResult', { attemptId });
  }, [hasEnded, navigation, attemptId]);

  if (query.data && draft) return <ActiveAttempt attempt={query.data} draft={draft} />;
  return (
    <StackScreen title={t('assessments.intro.title')} leftAction="close">
      <QueryView query={query} skeleton={<AssessmentSkeleton layout="question" />}>
        {() => <AssessmentSkeleton layout="result" />}
      </QueryView>
    </StackScreen>
  );
}
