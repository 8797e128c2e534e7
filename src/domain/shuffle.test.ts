import fc from 'fast-check';

import { buildList } from '../../test/factories';
import { createSeededRandom, seedArbitrary } from '../../test/random';
import { shuffleItems } from './shuffle';

describe('shuffleItems', () => {
  it('returns a permutation of a read-only list', () => {
    fc.assert(
      fc.property(fc.array(fc.string()), seedArbitrary, (items, seed) => {
        const shuffled = shuffleItems(Object.freeze(items), createSeededRandom(seed));

        expect(shuffled.sort()).toEqual([...items].sort());
      }),
    );
  });

  it('reaches every order of four items', () => {
    const random = createSeededRandom();

    const orders = buildList(500, () => shuffleItems(['A', 'B', 'C', 'D'], random).join(''));

    expect(new Set(orders).size).toBe(24);
  });
});
