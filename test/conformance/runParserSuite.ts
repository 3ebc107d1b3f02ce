import { parseJson } from '../../src/engine/json/parsing/parseJson';
import type { TestData } from '../support/testData';
import { readEdgeCases, runSuites } from './suiteCases';

type ParseEdgeCase = {
  id: string;
  text: string;
  expected: { ok: boolean; line?: number; column?: number };
};

function findFileFailure(text: string | null, expected: string) {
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

export function runParserSuite(testData: TestData) {
  const expectations: Record<string, { expected: string }> = JSON.parse(
    testData['json-parsing/expected.json'],
  );
  return runSuites({
    JSONTestSuite: Object.entries(expectations).map(([name, { expected }]) => ({
      name,
      findFailure: () => findFileFailure(testData[`json-parsing/test_parsing/${name}`], expected),
    })),
    'Parser edge cases': readEdgeCases<ParseEdgeCase>(testData, 'parse').map(edgeCase => ({
      name: edgeCase.id,
      findFailure: () => findEdgeCaseFailure(edgeCase),
    })),
  });
}
