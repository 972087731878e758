import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SearchResponse']>} */
export function fetchSearchResults(searchText, { signal }) {
  return httpClient.get('/search', { params: { q: searchText }, signal });
}
