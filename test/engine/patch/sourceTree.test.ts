import fc from 'fast-check';
import {
  createDocument,
  findConflictingMember,
  findMember,
  openContainer,
} from '../../../src/engine/patch/sourceTree';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { applyValidPatch } from './validPatches';

const KEY_SPELLINGS = ['"a"', '"ab"', '"\\u0062"', '"c\\/"', '"\\""', '""', '"é"'];
const VALUE_TEXTS = ['1', '"a"', '{"ab":1}', '"\\n"', `"${'x'.repeat(3000)}"`];

const OBJECT_TEXTS = fc
  .uniqueArray(fc.tuple(fc.constantFrom(...KEY_SPELLINGS), fc.constantFrom(...VALUE_TEXTS)), {
    selector: ([spelling]) => spelling,
  })
  .map(members => `{${members.map(member => member.join(':')).join(',')}}`);

test('findConflictingMember finds the member that findMember finds', () => {
  const property = fc.property(
    OBJECT_TEXTS,
    fc.constantFrom(...KEY_SPELLINGS),
    (text, spelling) => {
      const [actual, expected] = [findConflictingMember, findMember].map(
        find => find(openContainer(createDocument(text).root)!, JSON.parse(spelling))?.label,
      );

      expect(actual).toBe(expected);
    },
  );
  fc.assert(property, getPropertyParameters(300));
});

test.each([
  [[], '{"a":[0], "b":2, "c":3}'],
  [[{ op: 'add', path: '/a/-', value: 1 }], '{"a":[0,1], "b":2, "c":3}'],
  [[{ op: 'remove', path: '/a' }], '{"b":2, "c":3}'],
  [[{ op: 'move', from: '/a', path: '/x' }], '{"x":[0], "b":2, "c":3}'],
])('after the last scanned value is replaced, %j gives %s', (operations, expectedText) => {
  const patchText = JSON.stringify([{ op: 'replace', path: '/a', value: [0] }, ...operations]);

  const { resultText } = applyValidPatch('{"a":100, "b":2, "c":3}', patchText);

  expect(resultText).toBe(expectedText);
});
