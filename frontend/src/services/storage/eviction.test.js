import * as fc from 'fast-check';

import { selectKeysToEvict } from './eviction';

function sumBytes(byteCounts) {
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
}

it('evicts the shortest run of oldest entries that makes the rest fit', () => {
  const property = fc.property(fc.array(fc.nat(100)), fc.nat(500), (byteCounts, maxTotalBytes) => {
    const newestFirst = byteCounts
      .map((byteCount, index) => [index, { byteCount, lastUsedAt: index }])
      .reverse();
    const expectedKeys = [...byteCounts.keys()].filter(
      (index) => sumBytes(byteCounts.slice(index)) > maxTotalBytes,
    );

    expect(selectKeysToEvict(new Map(newestFirst), maxTotalBytes)).toEqual(expectedKeys);
  });

  fc.assert(property, { seed: 1 });
});
