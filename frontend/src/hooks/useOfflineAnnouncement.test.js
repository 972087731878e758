import { AccessibilityInfo, Platform, View } from 'react-native';

import { renderWithProviders, setOnline } from '../../testing';
import i18n from '../config/i18n';

it('announces a lost connection only on iOS, which has no live regions', async () => {
  await renderWithProviders(<View />);

  await setOnline(false);

  const expectedCalls = Platform.select({ ios: [[i18n.t('common.offline')]], android: [] });
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
});
