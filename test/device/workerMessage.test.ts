import fc from 'fast-check';
import { decodeWorkerMessage, encodeWorkerMessage } from '../../src/device/worker/workerMessage';
import { getPropertyParameters } from '../support/getPropertyParameters';

function copyThroughMessage(value) {
  const { json, buffer } = encodeWorkerMessage(value);
  // react-native-worklets copies a string as UTF-8.
  return decodeWorkerMessage({ json: Buffer.from(json).toString(), buffer: buffer.slice(0) });
}

test('a message contains only the bytes that its views cover', () => {
  const bytes = Uint8Array.of(0, 1, 2, 3, 4, 5);

  const { buffer } = encodeWorkerMessage([bytes.subarray(4), bytes.subarray(1, 2)]);

  expect(new Uint8Array(buffer)).toEqual(Uint8Array.of(4, 5, 1));
});

test('a message does not share memory with its input', () => {
  const bytes = Uint8Array.of(1, 2);
  const message = encodeWorkerMessage(bytes);

  bytes[0] = 9;

  expect(decodeWorkerMessage(message)).toEqual(Uint8Array.of(1, 2));
});

test.each([
  ['undefined', undefined],
  ['null', null],
  ['an empty Uint8Array', { bytes: new Uint8Array(0) }],
  ['a lone surrogate and a NUL', 'a\ud800\u0000'],
  ['text that spells a buffer range', ['$byteOffset', '{"$byteOffset":0,"$byteLength":1}']],
])('a message preserves %s', (_description, value) => {
  expect(copyThroughMessage(value)).toEqual(value);
});

test('a message preserves any nesting of JSON values and Uint8Arrays', () => {
  const { value } = fc.letrec(tie => ({
    value: fc.oneof(
      { maxDepth: 4 },
      fc.uint8Array().map(bytes => bytes.subarray(1)),
      fc.oneof(fc.string({ unit: 'binary' }), fc.integer(), fc.boolean(), fc.constant(null)),
      fc.array(tie('value'), { maxLength: 4 }),
      fc.record({ first: tie('value'), second: tie('value') }),
    ),
  }));

  fc.assert(
    fc.property(value, input => {
      expect(copyThroughMessage(input)).toEqual(input);
    }),
    getPropertyParameters(200),
  );
});
