import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, server } from '../../../testing';
import { ATTEMPT_ROUTE, SAVE_ROUTE, stubAttemptRoutes } from '../../../testing/assessments';
import { openScreen } from '../../../testing/attemptDriver';

describe('an attempt whose assessment is withdrawn', () => {
  beforeEach(async () => {
    stubAttemptRoutes();
    await openScreen('Attempt');
    server.stubError(SAVE_ROUTE, 404, { code: 'not_found' });
    server.stubError(ATTEMPT_ROUTE, 404, { code: 'not_found' });
    await pressControl('radio', 'B. Brachial');
  });

  it('says that it is no longer available', async () => {
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('continues on Retry once the assessment is published again', async () => {
    stubAttemptRoutes();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Question 1 of 3' })).toBeOnTheScreen();
  });
});
