import { useTranslation } from 'react-i18next';

import AssessmentSkeleton from '../../components/assessments/AssessmentSkeleton';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useAttemptResult } from '../../hooks/attempts';
import { useRefreshControl } from '../../hooks/useRefresh';
import AttemptResult from './AttemptResult';

export default function AttemptResultScreen({ route }) {
  const { t } = useTranslation();
  const query = useAttemptResult(route.params.attemptId);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <StackScreen
      title={t('assessments.result.title')}
      subtitle={query.data?.title}
      leftAction="close"
    >
      <QueryView query={query} skeleton={<AssessmentSkeleton layout="result" />}>
        {(attempt) => <AttemptResult attempt={attempt} refreshControl={refreshControl} />}
      </QueryView>
    </StackScreen>
  );
}
