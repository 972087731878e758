import { renderHookWithProviders, server } from '../../testing';
import { useServerEvent } from './useServerEvent';

it('passes on only the events of its type', async () => {
  const handleEvent = jest.fn();
  await renderHookWithProviders(() => useServerEvent('note.changed', handleEvent));

  await server.emitEvent({ type: 'ready' });
  await server.emitEvent({ type: 'note.changed', noteId: 1 });

  expect(handleEvent.mock.calls).toEqual([[{ type: 'note.changed', noteId: 1 }]]);
});
