/** A student's actions on the assessment screens, for tests that use fake timers. */
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a response arrive and its screen render, and then the same for the next screen. */
export async function flushUpdates() {
  await advanceTime(1);
  await advanceTime(1);
}

export async function openScreen(route, options) {
  const params = { assessmentId: 'assessment-1', attemptId: 'attempt-1' };
  const view = await renderApp({ route, params, ...options });
  await flushUpdates();
  return view;
}

export function restartApp(view, route) {
  view.unmount();
  return openScreen(route, { services: view.services });
}

export async function pressControl(role, name) {
  // A dialog renders last, above a control of the same name.
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export async function submitFromReview() {
  await pressControl('button', 'All questions');
  await pressControl('button', 'Submit');
  await pressControl('button', 'Submit');
}
