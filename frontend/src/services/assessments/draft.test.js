import * as fc from 'fast-check';

import { buildAnswer } from '../../../testing/assessments';
import {
  applyAnswerChange,
  buildAnswerSet,
  createDraft,
  hasUnsavedChanges,
  mergeResponse,
} from './draft';

const EMPTY_DRAFT = createDraft({ revision: 0, answers: [], deadlineAt: null });

/** `choices` are `[questionNumber, chosenIndex]` pairs, in the order that the student made them. */
function buildDraft(choices) {
  return choices.reduce(
    (draft, [number, chosenIndex]) =>
      applyAnswerChange(draft, `question-${number}`, { chosenIndex }),
    EMPTY_DRAFT,
  );
}

describe('mergeResponse', () => {
  it('marks the draft as saved when its revision is acknowledged', () => {
    const draft = buildDraft([[1, 0]]);

    expect(hasUnsavedChanges(mergeResponse(draft, buildAnswerSet(draft)))).toBe(false);
  });

  it('keeps the latest choices, in whatever order earlier saves are acknowledged', () => {
    const choiceLists = fc.array(fc.tuple(fc.nat(2), fc.nat(2)), { maxLength: 8 });
    const property = fc.property(choiceLists, fc.array(fc.nat(8)), (choices, revisions) => {
      const draft = buildDraft(choices);
      const responses = revisions.map((revision) =>
        buildAnswerSet(buildDraft(choices.slice(0, revision))),
      );

      const merged = responses.reduce(mergeResponse, draft);

      expect(merged.answers).toEqual(draft.answers);
    });

    fc.assert(property, { seed: 1 });
  });

  it('adopts the answers of another device', () => {
    const response = { revision: 4, answers: [buildAnswer(1, 2)] };

    expect(buildAnswerSet(mergeResponse(EMPTY_DRAFT, response))).toEqual(response);
  });

  it.each([1, 4])('resends a choice that lost to revision %i of another device', (revision) => {
    const merged = mergeResponse(buildDraft([[2, 0]]), { revision, answers: [buildAnswer(1, 2)] });

    expect(buildAnswerSet(merged)).toEqual({
      revision: revision + 1,
      answers: [buildAnswer(1, 2), buildAnswer(2, 0)],
    });
  });

  it('does not replace the newer answer of another device to the same question', () => {
    const response = { revision: 4, answers: [buildAnswer(1, 2)] };

    expect(buildAnswerSet(mergeResponse(buildDraft([[1, 0]]), response))).toEqual(response);
  });
});
