import { formatJson } from '../../../src/engine/json/display/formatJson';

test('formatJson keeps spelling and member order', () => {
  expect(formatJson('{"2":1.50,"1":["\\u0041",{ }]}')).toEqual({
    ok: true,
    text: '{\n  "2": 1.50,\n  "1": [\n    "\\u0041",\n    {}\n  ]\n}',
  });
});

test('formatJson keeps CRLF and the final line break', () => {
  expect(formatJson('[1]\r\n')).toEqual({ ok: true, text: '[\r\n  1\r\n]\r\n' });
});

test('formatJson returns the parse error of an invalid text', () => {
  expect(formatJson('[1,]')).toMatchObject({ ok: false, error: { message: 'Trailing comma' } });
});

test('formatJson refuses to indent a text beyond the size limit', () => {
  const text = `${'['.repeat(256)}${'0,'.repeat(20000)}0${']'.repeat(256)}`;

  expect(formatJson(text)).toMatchObject({
    error: { message: 'Formatted, the text would exceed the limit of 5 MB' },
  });
});
