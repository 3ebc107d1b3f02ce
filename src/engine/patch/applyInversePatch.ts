import { applyOperation } from './applyOperation';
import { checkDocumentSize } from './checkLimits';
import { createPatchParseFailure } from './describeParseError';
import { convertToPatchFailure } from './OperationError';
import { parsePatch } from './parsePatch';
import { readFormattedPatch } from './readFormattedPatch';
import { createDocument, getDocumentText } from './sourceTree';
import type { PatchFailure, PatchParseResult } from './types';

export type InverseResult = { ok: true; resultText: string } | PatchFailure;

function parseInverse(text: string): PatchParseResult {
  const operations = readFormattedPatch(text);
  return operations ? { ok: true, patch: { text, operations } } : parsePatch(text);
}

/**
 * Runs an inverse like any other patch, but records no pre-states and no inverse of its own.
 * `documentText` is valid JSON.
 */
export function applyInversePatch(documentText: string, inversePatchText: string): InverseResult {
  const patchResult = parseInverse(inversePatchText);
  if (!patchResult.ok) {
    return createPatchParseFailure(patchResult.error);
  }
  const document = createDocument(documentText);
  let currentIndex: number | null = null;
  try {
    patchResult.patch.operations.forEach((operation, index) => {
      currentIndex = index;
      applyOperation(document, operation);
    });
    const resultText = getDocumentText(document);
    checkDocumentSize(resultText);
    return { ok: true, resultText };
  } catch (error) {
    return convertToPatchFailure(error, currentIndex);
  }
}
