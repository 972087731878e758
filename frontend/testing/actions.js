import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { flushUpdates } from './clock';

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushUpdates();
}
