import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LabResponse'][]>} */
export function fetchLabs() {
  return httpClient.get('/labs');
}

/** @returns {Promise<Schemas['BriefingResponse']>} */
export function fetchBriefing(labId) {
  return httpClient.get(`/labs/${labId}/briefing`);
}

/** @param {Schemas['BriefingView']} view */
export function saveBriefingView(labId, view) {
  return httpClient.put(`/labs/${labId}/briefing-view`, view);
}

/** @param {Schemas['CompletionChange']} change */
export function saveLabCompletion(labId, change) {
  return httpClient.put(`/labs/${labId}/completion`, change);
}
