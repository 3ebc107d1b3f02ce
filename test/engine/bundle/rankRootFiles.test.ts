import { rankRootFiles } from '../../../src/engine/bundle/rankRootFiles';

test('the schema that refers to the others comes first and non-schemas last', () => {
  const files = [
    { name: 'invalid.json', text: '{' },
    { name: 'example.json', text: '{"id":1}' },
    { name: 'item.json', text: '{"type":"object"}' },
    { name: 'unrelated.json', text: '{"type":"string"}' },
    { name: 'order.json', text: '{"items":{"$ref":"item.json"}}' },
  ];

  expect(rankRootFiles(files)).toEqual([
    'order.json',
    'unrelated.json',
    'item.json',
    'invalid.json',
    'example.json',
  ]);
});
