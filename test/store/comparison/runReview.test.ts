import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runReview } from '../../../dev/review/runReview';
import { createOrderLog, ORDER_SCHEMAS } from '../../support/orderLogFixtures';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'schemaproof-test-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeInputFile(name: string, content: string) {
  const path = join(directory, name);
  writeFileSync(path, content);
  return path;
}

function reviewLog(lineCount: number) {
  const schemaPaths = {
    baseline: writeInputFile('baseline.json', ORDER_SCHEMAS.baseline),
    candidate: writeInputFile('candidate.json', ORDER_SCHEMAS.candidate),
  };
  const payloadPaths = [writeInputFile('orders.jsonl', createOrderLog(lineCount).content)];
  return runReview({ source: { schemaPaths }, payloadPaths });
}

test('the review script stores the first payloads of a long log, and scans none', async () => {
  const { reportText } = await reviewLog(2100);

  expect(JSON.parse(reportText)).toMatchObject({ counts: { stable: 2000 }, scan: null });
});

test.each([
  [3, false],
  [2100, true],
])('for %i lines, isCorpusFull is %s', async (lineCount, isCorpusFull) => {
  expect(await reviewLog(lineCount)).toMatchObject({ isCorpusFull });
});
