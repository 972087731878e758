import { isPermanentError } from '../api/errors';
import { subscribeToDeviceState } from './deviceState';
import { createEmitter } from './emitter';
import { createSendLoop } from './sendLoop';
import { getWriteDefinition } from './writeDefinitions';

/**
 * One student's durable queue of writes, sent one at a time and in order until `signal` aborts.
 *
 * The query cache holds only what the server has accepted. `useOptimisticQuery` applies pending
 * writes on top of it, so a refetch cannot hide a write, and dropping a write reverts it.
 */
export async function openWriteQueue({ namespace, queryClient, signal }) {
  const changes = createEmitter();
  let writes = [...(await namespace.readEntries()).values()]
    .filter((write) => getWriteDefinition(write) !== undefined)
    .sort((a, b) => a.sequenceNumber - b.sequenceNumber);
  // State, not an event: a refusal at start-up can arrive before anything has subscribed.
  let lastRefusal = null;

  function removeWrite(write) {
    writes = writes.filter((pendingWrite) => pendingWrite !== write);
    changes.emit();
    return namespace.removeEntry(write.sequenceNumber);
  }

  async function commitToCache({ queryKey, update }) {
    // A response that is still in flight may predate the write.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData({ queryKey }, (data) => (data === undefined ? data : update(data)));
  }

  /** Resolves once `write` is accepted or refused for good. Throws when it has to be retried. */
  async function sendWrite(write) {
    const definition = getWriteDefinition(write);
    const updates = definition.getOptimisticUpdates(write);
    try {
      await definition.send(write);
      await Promise.all(updates.map(commitToCache));
    } catch (error) {
      if (signal.aborted || !isPermanentError(error)) {
        throw error;
      }
      if (definition.refusalMessageKey) {
        lastRefusal = { messageKey: definition.refusalMessageKey };
      }
    }
    await removeWrite(write);
    const updatedKeys = updates.map(({ queryKey }) => queryKey);
    for (const queryKey of [...updatedKeys, ...definition.getInvalidatedKeys(write)]) {
      queryClient.invalidateQueries({ queryKey });
    }
  }

  const flushWrites = createSendLoop({
    hasWork: () => writes.length > 0,
    sendNext: () => sendWrite(writes[0]),
    signal,
  });

  /** Resolves when the write is stored, which is before it is sent. */
  async function enqueueWrite(type, payload) {
    const sequenceNumber = (writes.at(-1)?.sequenceNumber ?? 0) + 1;
    const write = { sequenceNumber, type, payload, createdAt: new Date().toISOString() };
    writes = [...writes, write];
    changes.emit();
    await namespace.writeEntry(sequenceNumber, write);
    flushWrites();
  }

  subscribeToDeviceState(flushWrites, signal);
  flushWrites();

  return {
    enqueueWrite,
    getPendingWrites: () => writes,
    getLastRefusal: () => lastRefusal,
    subscribe: changes.subscribe,
  };
}
