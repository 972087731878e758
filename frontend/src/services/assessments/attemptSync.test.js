import { flushUpdates, server, setOnline } from '../../../testing';
import {
  buildAnswer,
  buildAttempt,
  getLastBody,
  SAVE_ROUTE,
  stubAttemptRoutes,
  SUBMIT_ROUTE,
} from '../../../testing/assessments';
import { startSignedIn } from '../../../testing/session';

it('submits an offline choice although another device has a higher revision', async () => {
  stubAttemptRoutes();
  const storedAttempt = buildAttempt({ revision: 4, answers: [buildAnswer(1, 2)] });
  server.stub(SAVE_ROUTE, ({ body }) =>
    body.revision > storedAttempt.revision ? Object.assign(storedAttempt, body) : storedAttempt,
  );
  const { attemptStore } = await startSignedIn();
  await setOnline(false);
  attemptStore.receiveAttempt(buildAttempt());
  const sync = attemptStore.getSync('attempt-1');
  sync.changeAnswer('question-2', { chosenIndex: 0 });
  sync.requestSubmit();

  await setOnline(true);
  await flushUpdates();

  expect(getLastBody(SUBMIT_ROUTE)).toMatchObject({
    revision: 5,
    answers: [buildAnswer(1, 2), buildAnswer(2, 0)],
  });
});
