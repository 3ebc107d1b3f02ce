import { act, renderHook } from '@testing-library/react-native';
import { useValueForm } from '../../src/Components/valueForm/useValueForm';

/** Applies each edit to the form, and submits it. */
function submitForm(initialValueText, ...edits) {
  const { result } = renderHook(() => useValueForm(initialValueText));
  edits.forEach(edit => act(() => edit(result.current)));
  let valueText;
  act(() => void (valueText = result.current.submit()));
  return { valueText, error: result.current.error };
}

const setType = type => form => form.setType(type);
const setText = text => form => form.setText(text);
const appendText = text => form => form.setText(form.entry.texts[form.entry.type] + text);

test.each(['"caf\\u00e9\\/"', '1.50E+2', '{ "a" : 1 }'])(
  'an unchanged %s keeps its spelling',
  text => {
    expect(submitForm(text).valueText).toBe(text);
  },
);

test.each([
  ['"19.990"', 'number', '19.990'],
  ['12345678901234567891', 'string', '"12345678901234567891"'],
  ['"false"', 'boolean', 'false'],
  ['false', 'string', '"false"'],
  ['null', 'string', '""'],
  ['1', 'null', 'null'],
  ['1', 'array', '[]'],
])('%s as a %s is %s', (initialValueText, type, expected) => {
  expect(submitForm(initialValueText, setType(type)).valueText).toBe(expected);
});

test('changing the type and back restores the text', () => {
  expect(submitForm('"paid"', setType('number'), setType('string')).valueText).toBe('"paid"');
});

test('an edit keeps the control characters of a string', () => {
  expect(submitForm('"a\\r\\n\\u0000"', appendText('b')).valueText).toBe('"a\\r\\n\\u0000b"');
});

test.each([
  ['1', '007', /^Enter a number/],
  ['{}', '{"a":1,"a":2}', /^This is not valid JSON/],
  ['{}', '[1]', /^Enter an object/],
  ['""', '\ud800', /^This is not valid JSON/],
])('in place of %s, %j is refused', (initialValueText, text, error) => {
  expect(submitForm(initialValueText, setText(text))).toEqual({
    valueText: null,
    error: expect.stringMatching(error),
  });
});

test.each([
  [['null', 'integer'], 'number'],
  [['array'], 'array'],
  [[], 'string'],
])('a blank form for the types %j starts as a %s', (typeNames, type) => {
  const { result } = renderHook(() => useValueForm(null, typeNames));

  expect(result.current.entry.type).toBe(type);
});
