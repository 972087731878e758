import { buildQuestionList } from './questionList';

describe('buildQuestionList', () => {
  it('keeps a number on the same line as its unit', () => {
    const question = {
      id: 'question-1',
      stem: 'Give 5 mg?',
      options: ['2 mL'],
      answerKey: { explanation: 'At 38 °C' },
    };

    expect(buildQuestionList([question], {})).toMatchObject([
      {
        stem: 'Give 5\u00a0mg?',
        options: ['2\u00a0mL'],
        answerKey: { explanation: 'At 38\u00a0°C' },
      },
    ]);
  });
});
