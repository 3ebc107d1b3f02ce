import { createPartReader } from '../../../src/engine/api/createPartReader';
import { createLargeOutlineText, OUTLINE_TEXT } from '../../support/outlineFixtures';

const readPart = createPartReader(OUTLINE_TEXT);

test.each([
  ['/paths/~1orders/get/responses/200', 'GET /orders', '/responses/200'],
  ['/paths/~1orders', '/orders', ''],
  ['/paths/~1orders/post', '/orders', '/post'],
  ['/webhooks/orderPaid/post', 'POST orderPaid', ''],
  ['/components/schemas/Order/properties/id', 'Order', '/properties/id'],
  ['/info/title', 'info', '/title'],
])('%s is in the part %s', (pointer, label, innerPointer) => {
  expect(readPart(pointer)).toMatchObject({ label, innerPointer });
});

test.each(['', '/paths', '/paths/~1missing/get', '/components/schemas'])(
  '"%s" is in no part',
  pointer => {
    expect(readPart(pointer)).toBeNull();
  },
);

test('a part is indented and keeps the spelling of its numbers', () => {
  const text = '{"swagger":"2.0","definitions":{"Price":{"minimum":1.50}}}';

  expect(createPartReader(text)('/definitions/Price')?.text).toBe('{\n  "minimum": 1.50\n}');
});

test('a part lists the targets of its references', () => {
  expect(readPart('/paths/~1orders/get')?.referencePointers).toEqual(['/components/schemas/Order']);
});

test('a part above the limit of a document has no text', () => {
  expect(createPartReader(createLargeOutlineText())('/x-padding')?.text).toBeNull();
});
