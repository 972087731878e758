import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { isUnanswered } from '../../services/assessments/questionList';
import Notice from '../ui/Notice';

const MAX_LISTED_QUESTION_COUNT = 6;

export default function CompletenessNotice({ questions }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const unansweredNumbers = questions.filter(isUnanswered).map((question) => question.number);
  const count = unansweredNumbers.length;

  if (count === 0) return <Notice tone="success">{t('assessments.review.allAnswered')}</Notice>;
  return (
    <Notice tone="warning">
      {count > MAX_LISTED_QUESTION_COUNT
        ? t('assessments.review.unansweredCount', { count })
        : t('assessments.review.unansweredList', { count, numbers: formatList(unansweredNumbers) })}
    </Notice>
  );
}
