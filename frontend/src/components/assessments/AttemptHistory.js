import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import ListRow from '../lists/ListRow';
import RowGroup from '../lists/RowGroup';
import SectionHeading from '../lists/SectionHeading';
import AppText from '../ui/AppText';

/** `attempts` are the submitted ones, oldest first. */
export default function AttemptHistory({ attempts, onAttemptPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPercent } = useFormatters();

  if (attempts.length === 0) return null;
  return (
    <View>
      <SectionHeading title={t('assessments.intro.earlierResults')} />
      <RowGroup>
        {attempts.map((attempt, index) => (
          <ListRow
            key={attempt.id}
            title={t('assessments.intro.attemptNumber', { number: index + 1 })}
            subtitle={formatDateTime(attempt.submittedAt)}
            trailing={
              <AppText weight="bold">{formatPercent(attempt.score / attempt.maxScore)}</AppText>
            }
            onPress={() => onAttemptPress(attempt)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
