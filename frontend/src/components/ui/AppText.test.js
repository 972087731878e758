import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../testing';
import AppText from './AppText';

it('passes aria-live to Android as a live region', async () => {
  await renderWithProviders(<AppText aria-live="polite">Source 2 of 3</AppText>);

  expect(screen.getByText('Source 2 of 3')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it.each([
  ['body', 2],
  ['title', 1.4],
])('limits the font scale of the %s variant to %d', async (variant, expectedScale) => {
  await renderWithProviders(<AppText variant={variant}>Vital signs</AppText>);

  expect(screen.getByText('Vital signs')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
