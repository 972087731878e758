import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import QuestionField from './QuestionField';

describe('QuestionField', () => {
  it.each([
    { name: 'only whitespace', value: ' \n', disabled: true },
    { name: '4,000 letters', value: 'a'.repeat(4000), disabled: false },
    { name: '4,000 surrogate pairs', value: '💉'.repeat(4000), disabled: false },
    { name: '4,001 letters', value: 'a'.repeat(4001), disabled: true },
  ])('with $name sets Send to disabled: $disabled', async ({ value, disabled }) => {
    await renderWithProviders(<QuestionField canSend value={value} />);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeVisible();
  });

  it('reports text over the limit instead of cutting it', async () => {
    await renderWithProviders(<QuestionField canSend value={'a'.repeat(4100)} />);

    expect(screen.getByLabelText('Your question')).not.toHaveProp('maxLength');
    expect(screen.getByRole('alert')).toHaveTextContent(/^4,100 \/ 4,000 characters/);
  });
});
