import { parsePayloadTree } from '../../../src/engine/payloadTree/PayloadNode';
import { searchPayloadTree } from '../../../src/engine/payloadTree/searchPayloadTree';
import { finishSlices } from '../../../src/engine/slices';

const ORDER =
  '{"9":"Kettle","1":"kettle lid","items":[{"sku":"A","n":1.50},{"sku":"B","a/b":"Caf\\u00e9"}]}';

function search(text: string, searchText: string) {
  return finishSlices(searchPayloadTree(parsePayloadTree(text).root, searchText));
}

test.each([
  ['a value in any letter case, in the order of the text', 'KETTLE', ['/9', '/1']],
  ['a name', 'sku', ['/items/0/sku', '/items/1/sku']],
  ['an escaped character', 'café', ['/items/1/a~1b']],
  ['a number as it is spelled', '1.50', ['/items/0/n']],
  ['a field with a value', 'sku = B', ['/items/1/sku']],
  ['a pointer', '/items/1', ['/items/1']],
  ['nothing for absent text', 'teapot', []],
])('finds %s', (_title, searchText, pointers) => {
  expect(search(ORDER, searchText).pointers).toEqual(pointers);
});

test('counts the matches that it does not list', () => {
  const { pointers, matchCount } = search(JSON.stringify(Array(1500).fill('a')), 'a');

  expect([pointers.length, matchCount]).toEqual([1000, 1500]);
});

test('a search of a long payload pauses, and continues with the same path', () => {
  const text = `{"a":[${'[0],'.repeat(30_000)}[7]]}`;
  const searching = searchPayloadTree(parsePayloadTree(text).root, '7');

  expect(searching.next().done).toBe(false);
  expect(finishSlices(searching).pointers).toEqual(['/a/30000/0']);
});
