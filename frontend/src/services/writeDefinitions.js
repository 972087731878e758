import { partialMatchKey } from '@tanstack/react-query';

/**
 * @typedef {object} Write
 * @property {number} sequenceNumber
 * @property {string} type
 * @property {*} payload Any JSON value.
 * @property {string} createdAt When the student made the write, in ISO 8601.
 *
 * @typedef {object} WriteDefinition
 * @property {string} type Stored with each write, so it must not change between releases.
 * @property {(write: Write) => Promise} send An idempotent API call.
 * @property {(write: Write) => {queryKey: Array, update: Function}[]} [getOptimisticUpdates]
 *   `update(data)` returns the new data of each query whose key starts with `queryKey`. It must be
 *   idempotent, because a response may already include the write.
 * @property {(write: Write) => Array[]} [getInvalidatedKeys] Other queries to refetch afterwards.
 * @property {string | null} [refusalMessageKey] Shown when the server refuses; null shows nothing.
 */

const definitionsByType = new Map();

/**
 * Registers a type of queued write. Call it at module level: writes stored by an earlier run are
 * sent before any screen mounts.
 * @param {WriteDefinition} definition
 */
export function defineWrite(definition) {
  definitionsByType.set(definition.type, {
    getOptimisticUpdates: () => [],
    getInvalidatedKeys: () => [],
    refusalMessageKey: 'errors.writeRefused',
    ...definition,
  });
  return definition;
}

export function getWriteDefinition(write) {
  return definitionsByType.get(write.type);
}

/** Returns the `data` of the query `queryKey` as it will be once `writes` are accepted. */
export function applyWrites({ data, queryKey, writes }) {
  return writes
    .flatMap((write) => getWriteDefinition(write).getOptimisticUpdates(write))
    .filter((optimisticUpdate) => partialMatchKey(queryKey, optimisticUpdate.queryKey))
    .reduce((updatedData, { update }) => update(updatedData), data);
}
