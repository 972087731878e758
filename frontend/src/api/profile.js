import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const EXPORT_TIMEOUT_MS = 60_000;

/** @returns {Promise<Schemas['ProfileResponse']>} */
export function fetchProfile() {
  return httpClient.get('/me');
}

/**
 * @param {Schemas['ProfileUpdate']} patch
 * @returns {Promise<Schemas['ProfileResponse']>}
 */
export function patchProfile(patch) {
  return httpClient.patch('/me', patch);
}

/** @returns {Promise<Schemas['DataExportResponse']>} */
export function fetchDataExport() {
  return httpClient.get('/me/export', { timeout: EXPORT_TIMEOUT_MS });
}

export function deleteAccount() {
  return httpClient.delete('/me');
}
