import { parseSearchQuery } from '../../../src/engine/search/parseSearchQuery';
import { searchContent } from '../../../src/engine/search/searchContent';
import { finishSlices } from '../../../src/engine/slices';

const ORDER = `{
  "id": "ord_10482",
  "status": "unpaid",
  "amount": 14.70,
  "serial": 9007199254740993,
  "isGift": false,
  "note": null,
  "coupon": "",
  "zip": "007",
  "customer": { "id": 7, "email": "Ren\\u00e9e@example.com", "name": "O'Brien" },
  "items": [{ "sku": "KTL-110" }, { "sku": "MUG-2", "tags": ["sale"] }],
  "refunds": [],
  "editor.fontSize": 12,
  "first name": "Ada",
  "a/b": "slash",
  "next": "/orders?page=2",
  "directory": "C:\\\\new",
  "__proto__": "inherited"
}`;

/** Returns the match as a row shows it, with the marked part in angle brackets. */
function findMatchText(text: string, searchText: string) {
  const match = finishSlices(searchContent(text, parseSearchQuery(searchText)));
  return match && `${match.field}: ${match.before}<${match.matched}>${match.after}`;
}

describe('a text', () => {
  test.each([
    ['1048', 'id: ord_<1048>2'],
    [' PAID ', 'status: un<paid>'],
    ['mug', 'items[1].sku: <MUG>-2'],
    ['14.70', 'amount: <14.7>'],
    ['740993', 'serial: 9007199254<740993>'],
    ['false', 'isGift: <false>'],
    ['Renée', 'customer.email: <Renée>@example.com'],
    ['Rene\u0301e', 'customer.email: <Renée>@example.com'],
    ['Ren\\u00e9e', 'customer.email: <Renée>@example.com'],
    ['C:\\new', 'directory: <C:\\new>'],
    ['O’Brien', "customer.name: <O'Brien>"],
    ['“KTL”', 'items[0].sku: <KTL>-110'],
    ['page=2', 'next: /orders?<page=2>'],
    ['inherited', '__proto__: <inherited>'],
  ])('%j finds %j', (searchText, expected) => {
    expect(findMatchText(ORDER, searchText)).toBe(expected);
  });

  test.each(['customer', 'u00e9', '"14.7"', 'fals'])('%j finds nothing', searchText => {
    expect(findMatchText(ORDER, searchText)).toBeNull();
  });
});

describe('field = value', () => {
  test.each([
    ['Status = UNPAID', 'status: <unpaid>'],
    ['status=unpaid', 'status: <unpaid>'],
    ['status == "unpaid"', 'status: <unpaid>'],
    ['status = “unpaid”', 'status: <unpaid>'],
    ['status = ‘unpaid’', 'status: <unpaid>'],
    ['status = "unpaid', 'status: <unpaid>'],
    ['"status": "unpaid",', 'status: <unpaid>'],
    ['id = 7', 'customer.id: <7>'],
    ['customer.name = o’brien', "customer.name: <O'Brien>"],
    ['items[].sku = MUG-2', 'items[1].sku: <MUG-2>'],
    ['items[1].sku = MUG-2', 'items[1].sku: <MUG-2>'],
    ['items.1.sku = MUG-2', 'items[1].sku: <MUG-2>'],
    ['$.items[*].sku = MUG-2', 'items[1].sku: <MUG-2>'],
    ['items.sku = MUG-2', 'items[1].sku: <MUG-2>'],
    ['customer.* = 7', 'customer.id: <7>'],
    ['tags = sale', '…[1].tags[0]: <sale>'],
    ['/items/1/sku = MUG-2', 'items[1].sku: <MUG-2>'],
    ['/items/*/sku = MUG-2', 'items[1].sku: <MUG-2>'],
    ['/a~1b = slash', 'a/b: <slash>'],
    ['editor.fontSize = 12', '["editor.fontSize"]: <12>'],
    ['["editor.fontSize"] = 12', '["editor.fontSize"]: <12>'],
    ['first name = Ada', '["first name"]: <Ada>'],
    ['amount = 1.47e1', 'amount: <14.7>'],
    ['serial = 9007199254740993.0', 'serial: <9007199254740993>'],
    ['zip = 007', 'zip: <007>'],
    ['note = null', 'note: <null>'],
    ['coupon = ""', 'coupon: <"">'],
    ['refunds = []', 'refunds: <[]>'],
    ['next = /orders?page=2', 'next: </orders?page=2>'],
    ['customer =', 'customer: <>{…}'],
  ])('%j finds %j', (searchText, expected) => {
    expect(findMatchText(ORDER, searchText)).toBe(expected);
  });

  test.each([
    'status = paid',
    'status = "UNPAID"',
    'amount = "14.7"',
    'serial = 9007199254740992',
    'zip = 7',
    '/id = 7',
    'items[0].sku = MUG-2',
    'items.0.sku = MUG-2',
    'items.email = Renée@example.com',
    'page = 2',
    'constructor =',
    'items[ = 1',
  ])('%j finds nothing', searchText => {
    expect(findMatchText(ORDER, searchText)).toBeNull();
  });
});

describe('a payload that does not parse', () => {
  const TEXT = '{"order": {"status": "paid", count: 12, "city": "Z\\u00fcrich",';

  test.each([
    ['zürich', 'Zürich'],
    ['city', 'city'],
    ['order.status = paid', '"status": "paid"'],
    ['/order/count = 12', 'count: 12'],
  ])('is searched as text: %j finds %j', (searchText, expected) => {
    expect(finishSlices(searchContent(TEXT, parseSearchQuery(searchText)))?.matched).toBe(expected);
  });

  test.each(['status = pa', 'count = 1', 'us = paid', 'status = (', 'total ='])(
    'does not match %j',
    searchText => {
      expect(findMatchText(TEXT, searchText)).toBeNull();
    },
  );
});

test('a match in a long value is shown with its surroundings, on one line', () => {
  const text = JSON.stringify({ log: `${'a'.repeat(500)}\nneedle\n${'b'.repeat(500)}` });

  expect(findMatchText(text, 'needle')).toBe(`log: …${'a'.repeat(11)} <needle> ${'b'.repeat(19)}…`);
});

test.each([
  ['nte', 'password: …<nte>…'],
  ['password =', 'password: <>…'],
])('%j shows no more of a secret than was typed', (searchText, expected) => {
  expect(findMatchText('{"password":"hunter2"}', searchText)).toBe(expected);
});

test('a secret beside a match in a payload that does not parse is not shown', () => {
  expect(findMatchText('{"user":"ada","password":"hunter2"', 'ada')).toBe(': …<ada>…');
});

test('a value at the maximum depth is found', () => {
  const text = `${'{"a":'.repeat(256)}"deep"${'}'.repeat(256)}`;

  expect(findMatchText(text, 'a = deep')).toBe('…a.a.a: <deep>');
});

test.each([
  ['12345', '1.2345e4'],
  ['1234000', '1.234E+6'],
  ['-0.001234', '-1234e-6'],
  ['12.340', '1234e-2'],
  ['2345', '1.23456e5'],
  ['e+21', '1000000000000000000000'],
])('the number %s is found where it is spelled %s', (searchText, spelling) => {
  expect(finishSlices(searchContent(`[${spelling}]`, parseSearchQuery(searchText)))).not.toBeNull();
});
