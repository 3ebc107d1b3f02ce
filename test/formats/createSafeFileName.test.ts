import { createSafeFileName } from '../../src/formats/createSafeFileName';

test.each([
  ['Orders API', 'Orders API'],
  ['注文', '注文'],
  ['../../etc/passwd', 'etc-passwd'],
  ['50% of #1: a\\b?', '50- of -1- a-b'],
  ['...', 'untitled'],
  [`a${'😀'.repeat(80)}`, `a${'😀'.repeat(31)}`],
])('createSafeFileName turns %j into %j', (text, expected) => {
  expect(createSafeFileName(text)).toBe(expected);
});
