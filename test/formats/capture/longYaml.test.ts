import { createReader, readCapture } from './readCapture';

const YAML_TEXT = `orders:\n${`  - note: ${'a'.repeat(1000)}\n`.repeat(300)}`;

test('the first chunk of a long YAML payload reports only progress', () => {
  const chunk = createReader('orders.yaml', YAML_TEXT).readChunk(Infinity);

  expect(chunk).toEqual({ payloads: [], readFraction: 0, isComplete: false });
});

test('a long YAML payload is read whole', () => {
  const { texts } = readCapture('orders.yaml', YAML_TEXT);

  expect(texts.map(text => JSON.parse(text).orders.length)).toEqual([300]);
});
