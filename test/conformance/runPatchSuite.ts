import { areValuesEqual } from '../../src/engine/json/values/areValuesEqual';
import { applyPatch } from '../../src/engine/patch/applyPatch';
import { parseValidJson } from '../support/parseValidJson';
import type { TestData } from '../support/testData';
import { readEdgeCases, runSuites } from './suiteCases';

type PatchCase = {
  documentText: string;
  patchText: string;
  expected: { ok: true; resultText: string } | { ok: false; failedIndex?: number };
};

type PatchRecord = {
  doc: unknown;
  patch: unknown;
  expected?: unknown;
  error?: string;
  comment?: string;
  disabled?: boolean;
};

/** A successful case must also have an inverse that restores the exact text. */
function findPatchFailure({ documentText, patchText, expected }: PatchCase) {
  const result = applyPatch(documentText, patchText);
  if (!result.ok) {
    const isExpected =
      !expected.ok && (expected.failedIndex ?? result.failedIndex) === result.failedIndex;
    return isExpected ? null : `operation ${result.failedIndex} failed: ${result.message}`;
  }
  if (!expected.ok) {
    return `expected an error, got ${result.resultText}`;
  }
  if (!areValuesEqual(parseValidJson(result.resultText), parseValidJson(expected.resultText))) {
    return `expected ${expected.resultText}, got ${result.resultText}`;
  }
  const restoration = applyPatch(result.resultText, result.inversePatchText);
  return restoration.ok && restoration.resultText === documentText
    ? null
    : `the inverse does not restore the text: ${result.inversePatchText}`;
}

function convertRecord(record: PatchRecord): PatchCase {
  const resultText = JSON.stringify('expected' in record ? record.expected : record.doc);
  return {
    documentText: JSON.stringify(record.doc, null, 2),
    patchText: JSON.stringify(record.patch),
    expected: record.error === undefined ? { ok: true, resultText } : { ok: false },
  };
}

export function runPatchSuite(testData: TestData) {
  const records: PatchRecord[] = ['tests.json', 'spec_tests.json'].flatMap(fileName =>
    JSON.parse(testData[`json-patch-tests/${fileName}`]),
  );
  return runSuites({
    'json-patch-tests': records
      .filter(record => !record.disabled)
      .map(record => ({
        name: record.comment ?? JSON.stringify(record.patch),
        findFailure: () => findPatchFailure(convertRecord(record)),
      })),
    'Patch edge cases': readEdgeCases<PatchCase & { id: string }>(testData, 'patch').map(
      edgeCase => ({
        name: edgeCase.id,
        findFailure: () => findPatchFailure(edgeCase),
      }),
    ),
  });
}
