import { parsePatch } from '../../../src/engine/patch/parsePatch';

test.each([
  ['7', '7', 'An operation must be an object'],
  ['{"path":""}', '{"path":""}', '"op" is missing'],
  ['{"op":"set","path":""}', '"set"', '"op" must be add, remove, replace, move, copy or test'],
  ['{"op":"add","path":""}', '{"op":"add","path":""}', '"value" is missing'],
  ['{"op":"remove","path":1}', '1', '"path" must be a string'],
  ['{"op":"remove","path":"a"}', '"a"', '"path" must be empty or start with /'],
  ['{"op":"copy","path":"","from":"/~2"}', '"/~2"', '"from" may have ~ only in ~0 or ~1'],
  ['{"op":"remove","path":""}', '""', 'The root cannot be removed'],
  ['{"op":"move","from":"/a","path":"/a/b"}', '"/a/b"', 'A value cannot be moved into itself'],
])('the operation %s is refused at %s', (operationText, markedText, message) => {
  const patchText = `[{"op":"remove","path":"/z"},\n${operationText}]`;
  const startOffset = patchText.lastIndexOf(markedText);
  const endOffset = startOffset + markedText.length;

  expect(parsePatch(patchText)).toMatchObject({
    error: { operationIndex: 1, line: 2, startOffset, endOffset, message },
  });
});

test.each([
  ['{}', 'A patch must be an array of operations'],
  ['[{},]', 'Trailing comma'],
])('%s is refused without an operation index', (patchText, message) => {
  expect(parsePatch(patchText)).toMatchObject({ error: { operationIndex: null, message } });
});

test.each([
  ['key', '"other"'],
  ['key', '"b":1,"a"'],
  ['colon', ':-'],
  ['comma', ',1,'],
  ['comma', ''],
  ['before', '0,'],
  ['remainder', '1'],
  ['indentation', '\n'],
  ['index', -1],
  ['unknown', ''],
])('sourceFormatting with %s set to %j is refused', (name, value) => {
  const patch = [{ op: 'add', path: '/a', value: 1, sourceFormatting: { [name]: value } }];

  expect(parsePatch(JSON.stringify(patch))).toMatchObject({
    error: { message: `"sourceFormatting" has an invalid "${name}"` },
  });
});

describe('a patch with onlyIfFails', () => {
  const patchText = '[{"op":"add","path":"/a","value":1,"onlyIfFails":"required"}]';

  test('is refused on request, with a message that points to steps', () => {
    expect(parsePatch(patchText, { refusesConditions: true })).toMatchObject({
      error: { operationIndex: 0, message: expect.stringContaining('Use Steps') },
    });
  });

  test('is read otherwise, as a stored run needs', () => {
    expect(parsePatch(patchText).ok).toBe(true);
  });
});
