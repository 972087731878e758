import { useTranslation } from 'react-i18next';

import AssessmentSkeleton from '../../components/assessments/AssessmentSkeleton';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useAssessment } from '../../hooks/assessments';
import { useRefreshControl } from '../../hooks/useRefresh';
import AssessmentIntro from './AssessmentIntro';

export default function AssessmentIntroScreen({ route }) {
  const { t } = useTranslation();
  const query = useAssessment(route.params.assessmentId);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <StackScreen title={t('assessments.intro.title')} hasBottomInset={false}>
      <QueryView query={query} skeleton={<AssessmentSkeleton layout="intro" />}>
        {(assessment) => (
          <AssessmentIntro assessment={assessment} refreshControl={refreshControl} />
        )}
      </QueryView>
    </StackScreen>
  );
}
