import { findNameProblem, findUnusedName, sanitizeName } from '../../src/models/names';

test('a name of only spaces is refused', () => {
  expect(findNameProblem('  ', 80)).toBe('Enter a name.');
});

test('the length of a name counts code points', () => {
  expect(findNameProblem('🚚'.repeat(80), 80)).toBeNull();
});

test('control characters in a name from a file become spaces', () => {
  expect(sanitizeName('a\u0000b\nc', 80)).toBe('a b c');
});

test('name clashes continue with " (3)"', () => {
  expect(findUnusedName('Orders', ['Orders', 'Orders (2)'], 80)).toBe('Orders (3)');
});

test('a clashing name stays within 80 characters', () => {
  const name = 'x'.repeat(80);

  expect(findUnusedName(name, [name], 80)).toBe(`${'x'.repeat(76)} (2)`);
});
