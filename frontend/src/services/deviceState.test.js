import { refresh } from '@react-native-community/netinfo';

import { setAppState } from '../../testing';

it('reads connectivity again on the return to the foreground', async () => {
  await setAppState('background');

  await setAppState('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
