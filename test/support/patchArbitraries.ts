import fc from 'fast-check';
import { applyOperation, getValueByPointer } from 'fast-json-patch';
import { createJsonTextArbitrary } from './jsonArbitraries';
import { listPointers } from './listPointers';

// fast-json-patch is the reference, and it refuses `__proto__`.
const JSON_TEXTS = createJsonTextArbitrary({ hasPrototypeKeys: false });

const OPERATION_CHOICES = fc.record({
  op: fc.constantFrom('add', 'remove', 'replace', 'move', 'move', 'copy', 'test'),
  sourceChoice: fc.nat(),
  destinationChoice: fc.nat(),
  valueText: JSON_TEXTS,
});

type OperationChoice = {
  op: string;
  sourceChoice: number;
  destinationChoice: number;
  valueText: string;
};

function listDestinations(document: unknown): string[] {
  return listPointers(document).flatMap(pointer => {
    const value = getValueByPointer(document, pointer);
    if (Array.isArray(value)) {
      return [pointer, `${pointer}/-`, `${pointer}/${value.length}`];
    }
    return typeof value === 'object' && value !== null ? [pointer, `${pointer}/new`] : [pointer];
  });
}

function chooseItem(items: string[], choice: number) {
  return items[choice % items.length];
}

function applyToCopy(document: unknown, operation: object) {
  return applyOperation(structuredClone(document), operation as never).newDocument;
}

/** Returns null when `document` has no valid operation for `choice`. */
function createStep(document: unknown, choice: OperationChoice) {
  const { op, valueText } = choice;
  const source = chooseItem(listPointers(document), choice.sourceChoice);
  const sourceValue = structuredClone(getValueByPointer(document, source));
  if (op === 'test') {
    // A value that JSON.parse may have rounded cannot be written back exactly.
    const isExact = typeof sourceValue === 'string' || typeof sourceValue === 'boolean';
    return isExact
      ? { text: JSON.stringify({ op, path: source, value: sourceValue }), document }
      : null;
  }
  if (source === '' && (op === 'remove' || op === 'move')) {
    return null;
  }
  const remainder =
    op === 'remove' || op === 'move'
      ? applyToCopy(document, { op: 'remove', path: source })
      : document;
  if (op === 'remove') {
    return { text: JSON.stringify({ op, path: source }), document: remainder };
  }
  const path =
    op === 'replace' ? source : chooseItem(listDestinations(remainder), choice.destinationChoice);
  if (op === 'add' || op === 'replace') {
    return {
      text: `{"op":"${op}","path":${JSON.stringify(path)},"value":${valueText}}`,
      document: applyToCopy(document, { op, path, value: JSON.parse(valueText) }),
    };
  }
  if (op === 'move' && path.startsWith(`${source}/`)) {
    return null;
  }
  return {
    text: JSON.stringify({ op, from: source, path }),
    document: applyToCopy(remainder, { op: 'add', path, value: sourceValue }),
  };
}

/** A document in any formatting, a patch that applies to it, and the value that must result. */
export function createPatchCaseArbitrary() {
  return fc
    .tuple(JSON_TEXTS, fc.array(OPERATION_CHOICES, { minLength: 1, maxLength: 6 }))
    .map(([documentText, choices]) => {
      let expectedValue = JSON.parse(documentText);
      const operationTexts: string[] = [];
      for (const choice of choices) {
        const step = createStep(expectedValue, choice);
        if (step) {
          operationTexts.push(step.text);
          expectedValue = step.document;
        }
      }
      return { documentText, patchText: `[${operationTexts.join(',')}]`, expectedValue };
    });
}
