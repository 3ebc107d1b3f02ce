import {
  isOpenApiDescription,
  readOpenApiDescription,
} from '../../../src/formats/openapi/readOpenApiDescription';

const YAML_TEXT = `openapi: 3.0
components:
  schemas:
    Order:
      description: |
        First line
        Second line
    404: {}
`;

test.each([
  [YAML_TEXT, true],
  ['\ufeff{"info":{},"openapi":"3.1.0"}', true],
  ['{"openapi":"3.1.0",}', true],
  ['swagger: "2.0"', true],
  ['{"examples":[{"openapi":"3.1.0"}]}', false],
  ['name: build', false],
])('recognizing %j gives %s', (text, expected) => {
  expect(isOpenApiDescription(text)).toBe(expected);
});

test('components are listed in source order', () => {
  expect(readOpenApiDescription(YAML_TEXT).value).toMatchObject({
    version: '3.0',
    componentNames: ['Order', '404'],
  });
});

test('a BOM and CRLF do not change the result', () => {
  const savedText = `\ufeff${YAML_TEXT.replace(/\n/g, '\r\n')}`;

  expect(readOpenApiDescription(savedText)).toEqual(readOpenApiDescription(YAML_TEXT));
});

test.each([
  ['swagger: "2.0"', 'This is a Swagger 2.0 description. Convert it to OpenAPI 3.0 or 3.1 first.'],
  ['openapi: 3.10.0', 'OpenAPI 3.10.0 is not supported. Use OpenAPI 3.0 or 3.1.'],
  ['openapi: 3.1.0', 'This description has no schemas under components.schemas.'],
  ['', 'This is not an OpenAPI description: it has no "openapi" version.'],
  ['{"openapi":"3.1.0",}', 'The JSON cannot be read at line 1, column 19: '],
])('%j is refused with its cause', (text, reason) => {
  expect(readOpenApiDescription(text)).toEqual({
    ok: false,
    reason: expect.stringContaining(reason),
  });
});
