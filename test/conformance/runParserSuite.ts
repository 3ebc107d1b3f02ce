import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseJson } from '../../src/engine/json/parsing/parseJson';
import { tryDecodeUtf8 } from '../../src/models/utf8';
import { readEdgeCases, readJsonFile, runSuites } from './suiteCases';

type ParseEdgeCase = {
  id: string;
  text: string;
  expected: { ok: boolean; line?: number; column?: number };
};

function findFileFailure(path: string, expected: string) {
  const text = tryDecodeUtf8(readFileSync(path));
  const actual = text !== null && parseJson(text).ok ? 'accept' : 'reject';
  return actual === expected ? null : `expected ${expected}, got ${actual}`;
}

function findEdgeCaseFailure({ text, expected }: ParseEdgeCase) {
  const result = parseJson(text);
  const actualOutcome = result.ok ? 'no error' : `${result.error.line}:${result.error.column}`;
  const expectedOutcome = expected.ok ? 'no error' : `${expected.line}:${expected.column}`;
  return actualOutcome === expectedOutcome
    ? null
    : `expected ${expectedOutcome}, got ${actualOutcome}`;
}

export function runParserSuite(directory: string) {
  const suiteDirectory = join(directory, 'json-parsing');
  const expectations: Record<string, { expected: string }> = readJsonFile(
    join(suiteDirectory, 'expected.json'),
  );
  return runSuites({
    JSONTestSuite: Object.entries(expectations).map(([name, { expected }]) => ({
      name,
      findFailure: () => findFileFailure(join(suiteDirectory, 'test_parsing', name), expected),
    })),
    'Parser edge cases': readEdgeCases<ParseEdgeCase>(directory, 'parse').map(edgeCase => ({
      name: edgeCase.id,
      findFailure: () => findEdgeCaseFailure(edgeCase),
    })),
  });
}
