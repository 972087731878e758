import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../testing';
import AppErrorBoundary from './AppErrorBoundary';
import AppText from './AppText';

const Content = jest.fn();

function renderFailingContent() {
  Content.mockImplementation(() => {
    throw new Error('Content failed to render');
  });
  return renderWithProviders(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  );
}

describe('AppErrorBoundary', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  it('shows the recovery screen after a render error', async () => {
    await renderFailingContent();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('renders its children again on restart', async () => {
    await renderFailingContent();
    Content.mockImplementation(() => <AppText>Recovered</AppText>);

    await pressButton('Restart Chiron');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
