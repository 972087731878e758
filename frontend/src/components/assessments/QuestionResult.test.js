import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import QuestionResult from './QuestionResult';

const QUESTION = {
  number: 1,
  stem: 'What is the dose for 20 kg?',
  options: ['200 mg', '300 mg'],
  chosenIndex: 0,
  answerKey: { correctIndex: 1, explanation: 'The dose is 15 mg/kg.' },
};

it.each(['20\u00A0kg', '200\u00A0mg', '300\u00A0mg', '15\u00A0mg/kg'])(
  'keeps %s on one line',
  async (expectedText) => {
    await renderWithProviders(<QuestionResult question={QUESTION} />);

    // The default normalizer turns a no-break space into a space.
    const matchOptions = { exact: false, normalizer: (text) => text };
    expect(screen.getByText(expectedText, matchOptions)).toBeOnTheScreen();
  },
);
