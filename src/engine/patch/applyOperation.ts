import type { JsonValue } from '../json/types';
import { areValuesEqual } from '../json/values/areValuesEqual';
import { stringifyJson } from '../json/values/stringifyJson';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { clipText } from '../text/clipText';
import { checkDocumentSize, checkNestingDepth, findDeepeningValue } from './checkLimits';
import { addValue, removeValue, replaceValue, type ValueWriter } from './editValues';
import { findNode } from './findTarget';
import { layOutValue } from './inferFormatting';
import { createCopyWriter, moveValue } from './moveValue';
import { describeLocation, OperationError } from './OperationError';
import { parsePatchJson } from './parsePatch';
import { getDocumentText, getNodeText, type SourceDocument } from './sourceTree';
import type { Operation, OperationEffect } from './types';

type ValueOperation = Extract<Operation, { valueText: string }>;

const MAX_QUOTED_VALUE_LENGTH = 60;

function parseValue(valueText: string): JsonValue {
  const result = parsePatchJson(valueText);
  if (!result.ok) {
    throw new Error(`valueText is not valid JSON: ${result.error.message}`);
  }
  return result.value;
}

function testValue(document: SourceDocument, test: ValueOperation): OperationEffect {
  const text = getNodeText(findNode(document, test.pathTokens));
  if (text !== test.valueText && !areValuesEqual(parseValue(text), parseValue(test.valueText))) {
    const [actual, expected] = [text, test.valueText].map(valueText =>
      clipText(stringifyJson(parseValue(valueText)), MAX_QUOTED_VALUE_LENGTH),
    );
    const location = describeLocation(test.pathTokens);
    throw new OperationError(`Test failed: the value at ${location} is ${actual}, not ${expected}`);
  }
  return { preState: { kind: 'value', text }, inverse: [] };
}

function createPatchValueWriter(document: SourceDocument, operation: ValueOperation): ValueWriter {
  const { valueText, formatting } = operation;
  return gap => (formatting ? valueText : layOutValue(document, gap, valueText));
}

function editDocument(document: SourceDocument, operation: Operation): OperationEffect {
  switch (operation.op) {
    case 'add':
      return addValue(document, operation, createPatchValueWriter(document, operation));
    case 'remove':
      return removeValue(document, operation);
    case 'replace':
      return replaceValue(document, operation, createPatchValueWriter(document, operation));
    case 'move':
      return moveValue(document, operation);
    case 'copy': {
      const text = getNodeText(findNode(document, operation.fromTokens));
      return addValue(document, operation, createCopyWriter(text));
    }
    case 'test':
      return testValue(document, operation);
  }
}

/** Throws an OperationError on failure, after which `document` must be discarded. */
export function applyOperation(document: SourceDocument, operation: Operation): OperationEffect {
  const deepeningValue = findDeepeningValue(document, operation);
  const effect = editDocument(document, operation);
  // A code unit takes at least one byte, so this stops a growing document without encoding it.
  if (document.length > MAX_DOCUMENT_BYTES) {
    checkDocumentSize(getDocumentText(document));
  }
  if (deepeningValue !== null) {
    checkNestingDepth(operation.pathTokens, deepeningValue);
  }
  return effect;
}
