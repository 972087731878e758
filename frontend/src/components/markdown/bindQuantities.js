import { bindNumbersToUnits } from '../../services/markdown/spans';

/** Keeps each number of the plain `text` on the same line as its unit. */
export function bindQuantities(text) {
  return bindNumbersToUnits([{ text }])[0].text;
}
