import { act, screen, waitFor } from '@testing-library/react-native';

import { flushUpdates, renderHookWithProviders, server, setOnline } from '../../testing';
import httpClient from '../api/httpClient';
import { courseKeys, useCourses } from './courses';
import { defineWrite, useOptimisticQuery, usePendingWrites, useQueuedWrite } from './writeQueue';

const noteWrite = defineWrite({
  type: 'note.save',
  send: ({ payload }) => httpClient.put('/note', payload),
  getOptimisticUpdates: ({ payload }) => [{ queryKey: ['notes'], update: () => payload }],
  getInvalidatedKeys: () => [courseKeys.list],
});

/** `renderedTexts` lists each change of the note's text, so a flicker shows as an extra item. */
async function renderNote(options) {
  const renderedTexts = [];
  function useNote() {
    useCourses();
    const { data, refetch } = useOptimisticQuery({
      queryKey: ['notes', 1],
      queryFn: () => httpClient.get('/note'),
    });
    if (data && data.text !== renderedTexts.at(-1)) {
      renderedTexts.push(data.text);
    }
    return {
      refetch,
      saveNote: useQueuedWrite(noteWrite),
      pendingCount: usePendingWrites().length,
    };
  }
  const view = await renderHookWithProviders(useNote, options);
  await waitFor(() => expect(renderedTexts).toHaveLength(1));
  const saveNote = (text) => act(() => view.result.current.saveNote({ text }));
  return { ...view, renderedTexts, saveNote };
}

beforeEach(() => {
  server.stub('GET /note', { text: 'old' });
  server.stub('PUT /note', ({ body }) => server.stub('GET /note', body));
});

it('shows an offline write at once', async () => {
  const { renderedTexts, saveNote } = await renderNote();
  await setOnline(false);

  await saveNote('new');

  expect(renderedTexts).toEqual(['old', 'new']);
});

it('counts the unsent writes', async () => {
  const { result, saveNote } = await renderNote();
  await setOnline(false);

  await saveNote('new');
  await saveNote('newer');

  expect(result.current.pendingCount).toBe(2);
});

it('shows an unsent write after a restart', async () => {
  const { services, saveNote, unmount } = await renderNote();
  await setOnline(false);
  await saveNote('new');
  unmount();

  const { renderedTexts } = await renderNote({ services });

  expect(renderedTexts).toEqual(['new']);
});

it('keeps showing a pending write through a refetch', async () => {
  const { result, renderedTexts, saveNote } = await renderNote();
  server.stubPending('PUT /note');
  await saveNote('new');

  await act(() => result.current.refetch());
  await flushUpdates();

  expect(renderedTexts).toEqual(['old', 'new']);
});

it('ignores a stale response that arrives after the write is accepted', async () => {
  const { result, renderedTexts, saveNote } = await renderNote();
  const respond = server.stubPending('GET /note');
  result.current.refetch();
  await flushUpdates();
  await saveNote('new');
  await flushUpdates();

  await respond({ text: 'old' });
  await flushUpdates();

  expect(result.current.pendingCount).toBe(0);
  expect(renderedTexts).toEqual(['old', 'new']);
});

it('refetches the invalidated queries after a write', async () => {
  const { saveNote } = await renderNote();

  await saveNote('new');
  await flushUpdates();

  expect(server.getRequests('GET /courses')).toHaveLength(2);
});

it('reverts a refused write', async () => {
  const { renderedTexts, saveNote } = await renderNote();
  server.stubError('PUT /note', 404, { code: 'not_found' });
  await setOnline(false);
  await saveNote('new');

  await setOnline(true);
  await flushUpdates();

  expect(renderedTexts).toEqual(['old', 'new', 'old']);
});

it('reports a refused write', async () => {
  const { saveNote } = await renderNote();
  server.stubError('PUT /note', 404, { code: 'not_found' });

  await saveNote('new');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
});
