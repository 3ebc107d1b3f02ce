import { replaceAllMatches } from '../../src/editor/replaceAllMatches';

test('the search text and the replacement are both literal', () => {
  const result = replaceAllMatches(
    'a.c abc a.c',
    { searchText: 'a.c', isCaseSensitive: true },
    '$&\\n',
  );

  expect(result).toEqual({ ok: true, text: '$&\\n abc $&\\n', matchCount: 2 });
});

test.each([
  [false, 'x x'],
  [true, 'x ID'],
])('with isCaseSensitive %s the result is %j', (isCaseSensitive, expectedText) => {
  const result = replaceAllMatches('id ID', { searchText: 'id', isCaseSensitive }, 'x');

  expect(result.text).toBe(expectedText);
});

test('a result beyond the size limit is refused', () => {
  const query = { searchText: '0', isCaseSensitive: true };

  expect(replaceAllMatches('0'.repeat(10_000), query, 'x'.repeat(1000))).toEqual({ ok: false });
});
