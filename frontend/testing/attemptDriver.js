import { pressButton } from './actions';
import { flushUpdates } from './clock';
import { renderApp } from './renderApp';

/** Opens an assessment screen for the assessment and attempt of testing/assessments.js. */
export async function openScreen(route, options) {
  const params = { assessmentId: 'assessment-1', attemptId: 'attempt-1' };
  const view = await renderApp({ route, params, ...options });
  await flushUpdates();
  return view;
}

export function restartAtScreen(view, route) {
  view.unmount();
  return openScreen(route, { services: view.services });
}

export async function submitFromReview() {
  await pressButton('All questions');
  await pressButton('Submit');
  // The confirmation dialog's button has the same name.
  await pressButton('Submit');
}
