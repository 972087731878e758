import { buildTurns } from './turns';

const NETWORK_FAILURE = { code: 'network' };

function buildMessages(id, answer) {
  return [
    { id: `answer-to-${id}`, replyToId: id, status: 'done', ...answer },
    { id, replyToId: null },
  ];
}

describe('buildTurns', () => {
  it('orders failed questions, then the pending one, then the stored ones', () => {
    const messages = [...buildMessages('newer'), ...buildMessages('older')];
    const outboxQuestions = [{ id: 'failed', failure: NETWORK_FAILURE }, { id: 'pending' }];

    const questionIds = buildTurns(messages, outboxQuestions).map(({ question }) => question.id);

    expect(questionIds).toEqual(['failed', 'pending', 'newer', 'older']);
  });

  it.each([
    { answerStatus: 'done', failure: null, expectedStatus: 'done' },
    { answerStatus: 'done', failure: NETWORK_FAILURE, expectedStatus: 'done' },
    { answerStatus: 'sending', failure: NETWORK_FAILURE, expectedStatus: 'sending' },
    { answerStatus: 'failed', failure: null, expectedStatus: 'sending' },
    { answerStatus: 'failed', failure: NETWORK_FAILURE, expectedStatus: 'failed' },
  ])(
    'merges a $answerStatus answer and outbox failure $failure into one $expectedStatus turn',
    ({ answerStatus, failure, expectedStatus }) => {
      const messages = buildMessages('question-1', { status: answerStatus });

      const turns = buildTurns(messages, [{ id: 'question-1', failure }]);

      expect(turns).toMatchObject([{ status: expectedStatus, isStored: true }]);
    },
  );

  it('omits an answer whose question is on the next page', () => {
    const [answer] = buildMessages('question-1');

    expect(buildTurns([answer], [])).toEqual([]);
  });
});
