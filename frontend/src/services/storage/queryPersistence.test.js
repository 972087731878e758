import { server } from '../../../testing';
import { dumpStorage, restartApp, startSignedIn } from '../../../testing/session';
import { fetchCourses } from '../../api/courses';
import { MAX_QUERY_BYTES, MAX_TOTAL_QUERY_BYTES } from './queryPersistence';

const DAY_MS = 24 * 60 * 60 * 1000;

async function getRestoredKeys(session) {
  const { queryClient } = await restartApp(session);
  return queryClient.getQueriesData({}).flatMap(([queryKey]) => queryKey);
}

it.each([
  [31, ['courses']],
  [89, ['courses']],
  [91, []],
])('after %i days, restores %j', async (dayCount, expectedKeys) => {
  const session = await startSignedIn();
  session.queryClient.setQueryData(['courses'], ['course']);

  jest.advanceTimersByTime(dayCount * DAY_MS);

  expect(await getRestoredKeys(session)).toEqual(expectedKeys);
});

it('marks a restored query for a refetch', async () => {
  const session = await startSignedIn();
  session.queryClient.setQueryData(['courses'], ['course']);

  const { queryClient } = await restartApp(session);

  expect(queryClient.getQueryState(['courses']).isInvalidated).toBe(true);
});

it('does not store a result over the size limit of one value, counted in UTF-8', async () => {
  const session = await startSignedIn();
  session.queryClient.setQueryData(['thread'], 'earlier result');

  session.queryClient.setQueryData(['thread'], 'α'.repeat(MAX_QUERY_BYTES / 2));

  expect(await getRestoredKeys(session)).toEqual([]);
});

it('evicts the oldest query, restored or not, to stay within the total limit', async () => {
  const data = 'a'.repeat(MAX_TOTAL_QUERY_BYTES * 0.4);
  const session = await startSignedIn();
  session.queryClient.setQueryData(['first'], data);
  jest.advanceTimersByTime(1000);
  const { queryClient } = await restartApp(session);

  queryClient.setQueryData(['second'], data);
  queryClient.setQueryData(['third'], data);

  expect(await getRestoredKeys(session)).toEqual(['second', 'third']);
});

it('does not store a query that opts out', async () => {
  const { queryClient } = await startSignedIn();

  await queryClient.fetchQuery({
    queryKey: ['search'],
    queryFn: () => 'result',
    meta: { persist: false },
  });

  expect(await dumpStorage()).not.toContain('result');
});

it('does not restore a removed query', async () => {
  const session = await startSignedIn();
  session.queryClient.setQueryData(['conversation'], 'text');

  session.queryClient.removeQueries({ queryKey: ['conversation'] });

  expect(await getRestoredKeys(session)).toEqual([]);
});

it('does not restore a record that the server no longer finds', async () => {
  const session = await startSignedIn();
  const query = { queryKey: ['courses'], queryFn: fetchCourses, staleTime: 0 };
  await session.queryClient.prefetchQuery(query);
  server.stubError('GET /courses', 404, { code: 'not_found' });

  await session.queryClient.prefetchQuery(query);

  expect(await getRestoredKeys(session)).toEqual([]);
});
