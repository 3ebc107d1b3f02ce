import { applyPatchWithProof } from '../../support/applyPatchWithProof';
import { parseValidPatch } from './validPatches';

const LIMIT_BYTES = 5_242_880;
const DEEPEST_TEXT = '['.repeat(256) + ']'.repeat(256);

function applyOperations(documentText: string, operations: object[]) {
  return applyPatchWithProof(documentText, parseValidPatch(operations), {
    expandsWildcards: false,
  });
}

function isRestored(documentText: string, operations: object[]) {
  const result = applyOperations(documentText, operations);
  return result.ok && result.restoredText === documentText;
}

test('copies that double the document stop at the operation that passes 5 MB', () => {
  const operations = Array(100).fill({ op: 'copy', from: '', path: '/-' });

  expect(applyOperations(`["${'x'.repeat(1020)}"]`, operations)).toEqual({
    ok: false,
    failedIndex: 12,
    message: 'The result would be 8,396,799 bytes; the limit is 5 MB',
  });
});

test('a result of exactly 5 MB is accepted', () => {
  expect(isRestored('0', [{ op: 'replace', path: '', value: 'x'.repeat(LIMIT_BYTES - 2) }])).toBe(
    true,
  );
});

test('the size limit counts UTF-8 bytes', () => {
  const operation = { op: 'replace', path: '', value: 'é'.repeat(LIMIT_BYTES / 2) };

  expect(applyOperations('0', [operation])).toMatchObject({
    message: 'The result would be 5,242,882 bytes; the limit is 5 MB',
  });
});

test('an inverse that is larger than 5 MB restores the document', () => {
  const operations = [
    { op: 'replace', path: '', value: 'y'.repeat(4_000_000) },
    { op: 'replace', path: '', value: 0 },
  ];

  expect(isRestored(`"${'x'.repeat(4_000_000)}"`, operations)).toBe(true);
});

test('an inverse that holds a value nested 256 deep restores the document', () => {
  expect(isRestored(DEEPEST_TEXT, [{ op: 'replace', path: '', value: 0 }])).toBe(true);
});

test.each([
  { op: 'add', path: '/1/-', value: JSON.parse(DEEPEST_TEXT.slice(1, -1)) },
  { op: 'copy', from: '/0', path: '/1/-' },
  { op: 'move', from: '/0', path: '/1/-' },
])('$op cannot nest the result 257 deep', operation => {
  const documentText = `[${DEEPEST_TEXT.slice(1, -1)},[],[]]`;

  expect(applyOperations(documentText, [operation])).toMatchObject({
    message: 'The result would be nested 257 levels deep; the limit is 256',
  });
});

test('repeated copies stop at the operation that passes 256 levels', () => {
  const operations = Array(300).fill({ op: 'copy', from: '', path: '/0' });

  expect(applyOperations(`{"0":"${'x'.repeat(600)}"}`, operations)).toMatchObject({
    failedIndex: 255,
    message: 'The result would be nested 257 levels deep; the limit is 256',
  });
});

test('copying and removing a large value repeatedly stops before memory runs out', () => {
  const operationPair = [
    { op: 'copy', from: '/0', path: '/1' },
    { op: 'remove', path: '/1' },
  ];

  const result = applyOperations(
    `["${'x'.repeat(2_000_000)}"]`,
    Array(1000).fill(operationPair).flat(),
  );

  expect(result).toMatchObject({
    message: 'The record of this patch would exceed 64 MB; split it into smaller patches',
  });
});

test('removing every member of a wide object in a scattered order is reversible', () => {
  const keys = Array.from({ length: 3000 }, (_, index) => `k${index}`);
  const documentText = JSON.stringify(Object.fromEntries(keys.map(key => [key, 0])), null, 1);
  const operations = keys.map((_, index) => ({ op: 'remove', path: `/k${(index * 7) % 3000}` }));

  expect(isRestored(documentText, operations)).toBe(true);
});
