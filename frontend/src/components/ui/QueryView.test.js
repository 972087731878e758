import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../testing';
import AppText from './AppText';
import QueryView from './QueryView';

function renderQuery(query) {
  return renderWithProviders(
    <QueryView query={query}>{(title) => <AppText>{title}</AppText>}</QueryView>,
  );
}

describe('QueryView', () => {
  it('shows the skeleton until the first response', async () => {
    await renderQuery({ data: undefined });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it.each([
    ['Vital signs', { data: 'Vital signs' }],
    ['Vital signs', { data: 'Vital signs', isPaused: true }],
    ['Vital signs', { data: 'Vital signs', isError: true, error: { code: 'timeout' } }],
    ['No longer available', { data: 'Vital signs', isError: true, error: { code: 'not_found' } }],
    ['Not saved on this phone yet', { isPaused: true }],
    [/taking too long/, { isError: true, error: { code: 'timeout' } }],
  ])('shows %p for %j', async (expectedText, query) => {
    await renderQuery(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refetches on Retry', async () => {
    const refetch = jest.fn();
    await renderQuery({ isError: true, error: { code: 'network' }, refetch });

    await pressButton('Retry');

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});
