import { formatStepTitle } from '../../src/pages/patches/recipe/describeStep';
import { formatFieldLabel } from '../../src/pages/patches/recipe/formatFieldLabel';

test.each([
  ['/items/*/sku', 'items[].sku'],
  ['/items/0/qty', 'items[0].qty'],
  ['/*/id', '[].id'],
  ['/a~1b', 'a/b'],
  ['/meta/first name', 'meta["first name"]'],
  ['/a.b', '["a.b"]'],
  ['', 'the whole payload'],
])('the field %j has the label %s', (field, expectedLabel) => {
  expect(formatFieldLabel(field)).toBe(expectedLabel);
});

test.each([
  ['/items/*/code', '/items/*/sku', 'Rename items[].code to sku'],
  ['/zip', '/address/zip', 'Move zip to address.zip'],
  ['/name', null, 'Rename or move name'],
])('a move from %s to %s has the title %s', (field, to, expectedTitle) => {
  expect(formatStepTitle({ kind: 'move', field, to })).toBe(expectedTitle);
});
