import { screen } from '@testing-library/react-native';

import { advanceTime, renderWithProviders } from '../../../testing';
import RefusalNotice from './RefusalNotice';

const MINUTE_MS = 60_000;

function renderRateLimit({ minuteCount }) {
  const failure = { code: 'rate_limited', retryAt: Date.now() + minuteCount * MINUTE_MS };
  return renderWithProviders(<RefusalNotice turns={[{ failure }]} />);
}

describe('RefusalNotice', () => {
  it('counts down the minutes of the rate limit', async () => {
    await renderRateLimit({ minuteCount: 2 });

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 1 minute$/);
  });

  it('disappears when the rate limit ends', async () => {
    await renderRateLimit({ minuteCount: 1 });

    await advanceTime(MINUTE_MS);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
