import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';

/**
 * The notes that qualify `answer`, each null when it does not apply. `notes` lists the others:
 * whatever is shown is also spoken and copied. `unverifiedValueList` is a substring of `doseNote`.
 */
export function useAnswerNotes({ citations, context, unverifiedValues, finishReason }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();

  // The no-break spaces keep each number on the same line as its unit.
  const unverifiedValueList = formatList(
    unverifiedValues.map((value) => value.replaceAll(' ', '\u00A0')),
  );
  const doseNote =
    unverifiedValues.length > 0
      ? t('tutor.doseCheck', { count: unverifiedValues.length, values: unverifiedValueList })
      : null;
  const isIncomplete = finishReason === 'truncated' || finishReason === 'stopped';
  const finishNote = isIncomplete ? t(`tutor.finishReasons.${finishReason}`) : null;
  const sourceNote = citations.length === 0 && !context ? t('tutor.noSources') : null;

  const notes = [finishNote, doseNote, sourceNote].filter(Boolean);
  return { finishNote, doseNote, sourceNote, unverifiedValueList, notes };
}
