import { encodeUtf8 } from '../../src/models/utf8';
import { runWorkerTask } from '../../src/worker/runWorkerTask';

function prepareDiff(baselineText: string, candidateText: string) {
  const schemaPairKey = baselineText + candidateText;
  const encodedSchemas = {
    baselineBytes: encodeUtf8(baselineText),
    candidateBytes: encodeUtf8(candidateText),
    schemaOptions: { profile: 'subset' as const, annotationKeywords: [] },
  };
  const diff = runWorkerTask('prepareDiffRows', { schemaPairKey, encodedSchemas });
  return { schemaPairKey, diff };
}

test('a row has the exact text of a number, and null for an absent value', () => {
  const { diff } = prepareDiff('{}', '{"minimum":9007199254740993}');

  expect(diff.rows).toMatchObject([{ beforeText: null, afterText: '9007199254740993' }]);
});

test('findRowExample starts from a payload of the chunk', () => {
  const { schemaPairKey } = prepareDiff('{}', '{"required":["a","b"]}');
  const corpus = [{ bytes: encodeUtf8('{"a":1,"b":2}') }];

  expect(runWorkerTask('findRowExample', { schemaPairKey, rowIndex: 1, corpus })).toEqual({
    payloadText: '{\n  "a": 1\n}\n',
    validSide: 'baseline',
    corpusIndex: 0,
    assignment: null,
  });
});
