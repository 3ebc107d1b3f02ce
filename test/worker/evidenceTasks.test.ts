import { inspectPayload } from '../../src/engine/json/parsing/inspectPayload';
import { createReplayer } from '../../src/engine/replay/createReplayer';
import { DEFAULT_SCHEMA_OPTIONS } from '../../src/models/schemaOptions';
import { encodeUtf8 } from '../../src/models/utf8';
import { describeErrors } from '../../src/worker/evidenceTasks';
import { AMOUNT_CANDIDATE } from '../support/orderFixtures';

function describeAmountErrors(text: string) {
  const schemas = {
    profile: 'subset',
    baselineText: '{}',
    candidateText: AMOUNT_CANDIDATE,
  } as const;
  const { errors } = createReplayer(schemas).replayPayload(text, inspectPayload(text));
  const encodedSchemas = {
    baselineBytes: encodeUtf8(schemas.baselineText),
    candidateBytes: encodeUtf8(schemas.candidateText),
    schemaOptions: DEFAULT_SCHEMA_OPTIONS,
  };
  return describeErrors({
    schemaPairKey: 'amount',
    encodedSchemas,
    bytes: encodeUtf8(text),
    errors,
  });
}

test('an excerpt marks the line of the member, between its neighbors', () => {
  const [{ excerpt }] = describeAmountErrors('{\r\n  "名前": "é",\r\n  "amount": 0\r\n}');

  expect(excerpt).toEqual([
    { lineNumber: 2, text: '  "名前": "é",', mark: 'none' },
    { lineNumber: 3, text: '  "amount": 0', mark: 'error' },
    { lineNumber: 4, text: '}', mark: 'none' },
  ]);
});

test('an excerpt of one 5 MB line is clipped around the member', () => {
  const [{ excerpt }] = describeAmountErrors(`{"note":"${'x'.repeat(5_000_000)}","amount":0}`);

  expect(excerpt).toEqual([
    {
      lineNumber: 1,
      text: '…xxxxxxxxxxxxxx","amount":0}',
      mark: 'error',
      faultRange: { startOffset: 17, endOffset: 27 },
    },
  ]);
});
