import { finishSlices } from '../../../src/engine/slices';
import { readDescriptionFile } from '../../../src/formats/description/readDescriptionFile';

const YAML_TEXT = `openapi: 3.0
info:
  description: |
    First line
    Second line
`;

test.each([
  [YAML_TEXT, '3.0'],
  ['\ufeff{"info":{},"openapi":"3.1.0"}', '3.1'],
  ['swagger: "2.0"', '2.0'],
])('%j has the version %s', (text, version) => {
  expect(finishSlices(readDescriptionFile('api', text))).toMatchObject({
    ok: true,
    value: { version },
  });
});

test.each(['{"examples":[{"openapi":"3.1.0"}]}', 'name: build', ''])(
  '%j is no description',
  text => {
    expect(finishSlices(readDescriptionFile('api', text))).toBeNull();
  },
);

test('a BOM and CRLF do not change the result', () => {
  const savedText = `\ufeff${YAML_TEXT.replace(/\n/g, '\r\n')}`;

  expect(finishSlices(readDescriptionFile('api', savedText))).toEqual(
    finishSlices(readDescriptionFile('api', YAML_TEXT)),
  );
});

test.each([
  ['openapi: 3.10.0', '3.10.0'],
  ['{"openapi":"3.1.0",}', 'The JSON cannot be read at line 1, column 19: '],
])('%j is refused with its cause', (text, reason) => {
  expect(finishSlices(readDescriptionFile('api', text))).toEqual({
    ok: false,
    reason: expect.stringContaining(reason),
  });
});
