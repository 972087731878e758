import { act, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  buildTokens,
  createNetworkError,
  renderHookWithProviders,
  server,
  setAppState,
  setOnline,
} from '../../testing';
import { useCourses } from '../hooks/courses';
import { RECOVERY_INTERVAL_MS } from './queryClient';
import { writeTokens } from './session/tokenStorage';

const ROUTE = 'GET /courses';
const COURSES = [{ id: 'course-1', title: 'Clinical Pharmacology' }];

async function renderCourses(expectedStatus) {
  const view = await renderHookWithProviders(() => ({ ...useCourses() }));
  await waitFor(() => expect(view.result.current.status).toBe(expectedStatus));
  return view;
}

it.each([
  ['offline', () => setOnline(false)],
  ['before any response', () => server.stubPending('POST /auth/refresh')],
])('has cached data in the first render with an expired token, %s', async (_, blockNetwork) => {
  server.stub(ROUTE, COURSES);
  const { services, unmount } = await renderCourses('success');
  unmount();
  await writeTokens(services.secureStore, buildTokens({ ttlSeconds: -60 }));
  await blockNetwork();
  const renderedData = [];

  await renderHookWithProviders(() => renderedData.push(useCourses().data), { services });

  expect(renderedData[0]).toEqual(COURSES);
});

it('keeps cached data when a refetch times out', async () => {
  server.stub(ROUTE, COURSES);
  const { result } = await renderCourses('success');
  server.stub(ROUTE, () => Promise.reject(createNetworkError('ECONNABORTED')));

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.error).toMatchObject({ code: 'timeout' }));
  expect(result.current.data).toEqual(COURSES);
});

it('recovers by itself after a long server outage', async () => {
  server.stubError(ROUTE, 503);
  const { result } = await renderCourses('error');
  await advanceTime(5 * RECOVERY_INTERVAL_MS);

  server.stub(ROUTE, COURSES);
  await advanceTime(2 * RECOVERY_INTERVAL_MS);

  expect(result.current.data).toEqual(COURSES);
});

it('does not repeat a request that the server refused', async () => {
  server.stubError(ROUTE, 404, { code: 'not_found' });
  await renderCourses('error');

  await advanceTime(2 * RECOVERY_INTERVAL_MS);

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

it.each([
  ['the connection returns', setOnline, false, true],
  ['the app returns to the foreground', setAppState, 'background', 'active'],
])('refetches stale data when %s', async (_, setDeviceState, inactiveState, activeState) => {
  const { result } = await renderCourses('success');
  await setDeviceState(inactiveState);
  await advanceTime(60_000);
  server.stub(ROUTE, COURSES);

  await setDeviceState(activeState);

  await waitFor(() => expect(result.current.data).toEqual(COURSES));
});
