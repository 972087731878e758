import { useTranslation } from 'react-i18next';

import BriefingSkeleton from '../../components/labs/BriefingSkeleton';
import QueryView from '../../components/ui/QueryView';
import StackScreen from '../../components/ui/StackScreen';
import { useLab } from '../../hooks/labs';
import LabBriefing from './LabBriefing';

export default function LabDetailScreen({ route }) {
  const { t } = useTranslation();
  const labQuery = useLab(route.params.labId);

  if (labQuery.data) return <LabBriefing key={labQuery.data.id} lab={labQuery.data} />;
  return (
    <StackScreen title={t('labs.fallbackTitle')}>
      <QueryView query={labQuery} skeleton={<BriefingSkeleton />} />
    </StackScreen>
  );
}
