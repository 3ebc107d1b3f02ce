import fc from 'fast-check';
import { BlockList } from '../../../src/engine/patch/BlockList';
import { getPropertyParameters } from '../../support/getPropertyParameters';

/** Each edit repeats at one index, often enough to split or empty a block. */
const EDITS = fc.array(
  fc.record({ isInsertion: fc.boolean(), position: fc.nat(), repeatCount: fc.nat(700) }),
  { maxLength: 8 },
);

test('a BlockList agrees with an array after any insertions and removals', () => {
  const property = fc.property(EDITS, edits => {
    const list = new BlockList();
    const array = [];

    for (const { isInsertion, position, repeatCount } of edits) {
      const index = position % (array.length + 1);
      for (let count = 0; count < repeatCount; count++) {
        if (isInsertion) {
          const item = { block: null };
          list.insertItem(index, item);
          array.splice(index, 0, item);
        } else if (index < array.length) {
          list.removeItem(index);
          array.splice(index, 1);
        }
      }
    }

    expect({
      length: list.length,
      indices: array.map(item => list.findIndex(item)),
      hasSameItems: array.every((item, index) => list.getItem(index) === item),
    }).toEqual({ length: array.length, indices: [...array.keys()], hasSameItems: true });
  });
  fc.assert(property, getPropertyParameters(50));
});
