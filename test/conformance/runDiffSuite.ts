import { diffSchemas } from '../../src/engine/diff/diffSchemas';
import type { TestData } from '../support/testData';
import { readEdgeCases, runSuites } from './suiteCases';

type DiffCase = {
  id: string;
  baselineText: string;
  candidateText: string;
  expected: { directions: string[] };
};

function findFailure({ baselineText, candidateText, expected }: DiffCase) {
  const { entries } = diffSchemas({ baselineText, candidateText, profile: 'subset' });
  const directions = entries.map(entry => entry.direction).join();
  return directions === expected.directions.join() ? null : `got the directions [${directions}]`;
}

export function runDiffSuite(testData: TestData) {
  const cases = readEdgeCases<DiffCase>(testData, 'diff').map(edgeCase => ({
    name: edgeCase.id,
    findFailure: () => findFailure(edgeCase),
  }));
  return runSuites({ 'diff edge cases': cases });
}
