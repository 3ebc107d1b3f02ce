import { parsePatch } from '../../src/engine/patch/parsePatch';
import { appendSnippet, OPERATION_NAMES } from '../../src/pages/patches/editor/appendSnippet';

const REMOVAL = '{"op":"remove","path":"/a"}';

test.each(OPERATION_NAMES)('the snippet for %s is a valid operation', op => {
  expect(parsePatch(appendSnippet('[]', op).text).patch.operations[0].op).toBe(op);
});

test.each([
  ['', ['test']],
  ['[ ]\n', ['test']],
  [`[${REMOVAL}]`, ['remove', 'test']],
  [`[${REMOVAL},]`, ['remove', 'test']],
  [`[${REMOVAL}`, ['remove', 'test']],
])('a snippet after %j gives the operations %j', (text, names) => {
  expect(JSON.parse(appendSnippet(text, 'test').text).map(({ op }) => op)).toEqual(names);
});
