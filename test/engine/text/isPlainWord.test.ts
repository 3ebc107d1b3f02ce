import { isPlainWord } from '../../../src/engine/text/isPlainWord';

test.each([
  'total',
  'first_name',
  'noImplicitUseStrict',
  'oauth2ClientId',
  'x-request-id',
  'v2',
  'sha25',
  'a'.repeat(40),
])('%s is a plain word', text => expect(isPlainWord(text)).toBe(true));

test.each([
  '',
  'buyer@example.org',
  'tk_9f8e7d',
  'cus_NffrFeUfNV2Hib',
  'sYgEHyHcMpus8fpRnNBh',
  'C0ABCD1EFGH',
  'two words',
  '17',
  '--',
  'a'.repeat(41),
])('"%s" is not a plain word', text => expect(isPlainWord(text)).toBe(false));
