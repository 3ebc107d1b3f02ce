import { createReplayer } from '../../src/engine/replay/createReplayer';
import { replayText } from '../support/replayText';
import type { TestData } from '../support/testData';
import { readEdgeCases, runSuites } from './suiteCases';

type ValidationCase = {
  id: string;
  schemaText: string;
  payloadText: string;
  expected: { valid: boolean; instancePointer?: string; keyword?: string };
};

function findFailure({ schemaText, payloadText, expected }: ValidationCase) {
  const replayer = createReplayer({
    baselineText: '{}',
    candidateText: schemaText,
    profile: 'subset',
  });
  const { candidateValid, errors } = replayText(replayer, payloadText);
  const isExpected =
    candidateValid === expected.valid &&
    errors[0]?.instancePointer === expected.instancePointer &&
    errors[0]?.keyword === expected.keyword;
  return isExpected ? null : `got the errors ${JSON.stringify(errors)}`;
}

export function runValidationEdgeCases(testData: TestData) {
  const cases = readEdgeCases<ValidationCase>(testData, 'validate').map(edgeCase => ({
    name: edgeCase.id,
    findFailure: () => findFailure(edgeCase),
  }));
  return runSuites({ 'validation edge cases': cases });
}
