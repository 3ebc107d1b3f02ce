import { inspectPayload } from '../../src/engine/json/parsing/inspectPayload';
import { encodeUtf8 } from '../../src/models/utf8';
import { runWorkerTask } from '../../src/worker/runWorkerTask';

function prepareDiff(baselineText: string, candidateText: string) {
  const schemaPairKey = baselineText + candidateText;
  const encodedSchemas = {
    baselineBytes: encodeUtf8(baselineText),
    candidateBytes: encodeUtf8(candidateText),
    schemaOptions: { profile: 'subset' as const, annotationKeywords: [] },
  };
  return { schemaPairKey, diff: runWorkerTask('prepareDiff', { schemaPairKey, encodedSchemas }) };
}

test('a row has exact JSON text, and null for an absent value', () => {
  const { diff } = prepareDiff('{}', '{"minimum":9007199254740993}');

  expect(diff.rows).toMatchObject([{ beforeText: null, afterText: '9007199254740993' }]);
});

test('a row of a long enum is clipped, and names the values that changed', () => {
  const values = Array.from({ length: 500 }, (_, index) => index);

  const { diff } = prepareDiff(
    JSON.stringify({ enum: values }),
    JSON.stringify({ enum: values.slice(0, -1) }),
  );

  expect(diff.rows).toMatchObject([
    {
      afterText: expect.stringMatching(/^.{400}…$/),
      enumChange: { removedText: '[499]', addedText: null },
    },
  ]);
});

test('findPayloadImpacts answers for each payload of a chunk', () => {
  const { schemaPairKey } = prepareDiff('{}', '{"minimum":1}');
  const payloads = ['0', '1'].map(text => ({
    bytes: encodeUtf8(text),
    inspection: inspectPayload(text),
  }));

  expect(runWorkerTask('findPayloadImpacts', { schemaPairKey, payloads })).toEqual([[0], []]);
});

test('findEntryCounterexample starts from a payload of the chunk', () => {
  const { schemaPairKey } = prepareDiff('{}', '{"required":["a","b"]}');
  const corpus = [encodeUtf8('{"a":1,"b":2}')];

  expect(
    runWorkerTask('findEntryCounterexample', { schemaPairKey, entryIndex: 1, corpus }),
  ).toMatchObject({ payloadText: '{\n  "a": 1\n}\n', corpusIndex: 0 });
});
