import fc from 'fast-check';
import { applyPatch as applyReferencePatch } from 'fast-json-patch';
import { applyOperation } from '../../../src/engine/patch/applyOperation';
import { applyPatch } from '../../../src/engine/patch/applyPatch';
import { applyPatchWithProof } from '../../support/applyPatchWithProof';
import { parsePatch } from '../../../src/engine/patch/parsePatch';
import { createDocument, getDocumentText } from '../../../src/engine/patch/sourceTree';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createJsonTextArbitrary } from '../../support/jsonArbitraries';
import { listPointers } from '../../support/listPointers';
import { createPatchCaseArbitrary } from '../../support/patchArbitraries';
import { applyValidPatch, parseValidPatch } from './validPatches';

const PATCH_CASES = createPatchCaseArbitrary();

test('a patch gives the value that fast-json-patch gives', () => {
  const property = fc.property(PATCH_CASES, ({ documentText, patchText, expectedValue }) => {
    const { resultText } = applyValidPatch(documentText, patchText);

    expect(JSON.parse(resultText)).toEqual(expectedValue);
  });
  fc.assert(property, getPropertyParameters(300));
});

test('the inverse restores the exact text', () => {
  const property = fc.property(PATCH_CASES, ({ documentText, patchText }) => {
    const { resultText, inversePatchText } = applyValidPatch(documentText, patchText);

    expect(applyPatch(resultText, inversePatchText)).toMatchObject({ resultText: documentText });
  });
  fc.assert(property, getPropertyParameters(500));
});

test('fast-json-patch applies the inverse to an equal value', () => {
  const property = fc.property(PATCH_CASES, ({ documentText, patchText }) => {
    const { resultText, inversePatchText } = applyValidPatch(documentText, patchText);

    const restored = applyReferencePatch(JSON.parse(resultText), JSON.parse(inversePatchText));

    expect(restored.newDocument).toEqual(JSON.parse(documentText));
  });
  fc.assert(property, getPropertyParameters(300));
});

test('the inverse of the inverse restores the exact result', () => {
  const property = fc.property(PATCH_CASES, ({ documentText, patchText }) => {
    const { resultText, inversePatchText } = applyValidPatch(documentText, patchText);

    const redoText = applyValidPatch(resultText, inversePatchText).inversePatchText;

    expect(applyValidPatch(documentText, redoText).resultText).toBe(resultText);
  });
  fc.assert(property, getPropertyParameters(200));
});

test('the tracked length of a document equals the length of its text', () => {
  const property = fc.property(PATCH_CASES, ({ documentText, patchText }) => {
    const document = createDocument(documentText);

    parseValidPatch(patchText).operations.forEach(operation => applyOperation(document, operation));

    expect(document.length).toBe(getDocumentText(document).length);
  });
  fc.assert(property, getPropertyParameters(200));
});

const FORMATTINGS = fc.record(
  {
    index: fc.nat(5),
    colon: fc.constantFrom(':', ' :\n'),
    comma: fc.constantFrom(',', '\t,\n '),
    before: fc.constantFrom('', '\n'),
    after: fc.constantFrom('', ' '),
    remainder: fc.constantFrom('', '\r\n'),
    indentation: fc.constantFrom('', '\t'),
  },
  { requiredKeys: [] },
);

/** A document and one operation near its pointers, which can be invalid or have wildcards. */
const UNCHECKED_CASES = createJsonTextArbitrary().chain(documentText => {
  const pointers = fc
    .tuple(
      fc.constantFrom(...listPointers(JSON.parse(documentText))),
      fc.boolean(),
      fc.constantFrom('', '', '', '/-', '/0', '/a', '/*'),
    )
    .map(
      ([pointer, hasWildcards, suffix]) =>
        (hasWildcards ? pointer.replace(/\/\d/g, '/*') : pointer) + suffix,
    );
  const operation = fc.record({
    op: fc.constantFrom('add', 'remove', 'replace', 'move', 'move', 'copy', 'test'),
    from: pointers,
    path: pointers,
    value: fc.constantFrom(null, [1]),
  });
  return fc.record({
    documentText: fc.constant(documentText),
    operation,
    sourceFormatting: FORMATTINGS,
  });
});

function applyUncheckedOperation(documentText: string, operation: object) {
  const parsed = parsePatch(JSON.stringify([operation]));
  return parsed.ok
    ? applyPatchWithProof(documentText, parsed.patch, { expandsWildcards: true })
    : parsed;
}

test('any operation either fails with a typed error or has an exact inverse', () => {
  const property = fc.property(UNCHECKED_CASES, fc.boolean(), (testCase, hasFormatting) => {
    const { documentText, operation, sourceFormatting } = testCase;

    const result = applyUncheckedOperation(
      documentText,
      hasFormatting ? { ...operation, sourceFormatting } : operation,
    );

    expect(result.ok ? result.restoredText : documentText).toBe(documentText);
  });
  fc.assert(property, getPropertyParameters(500));
});

test('sourceFormatting never changes a value', () => {
  const property = fc.property(UNCHECKED_CASES, ({ documentText, operation, sourceFormatting }) => {
    const [plainValue, formattedValue] = [operation, { ...operation, sourceFormatting }]
      .map(variant => applyUncheckedOperation(documentText, variant))
      .map(result => (result.ok ? JSON.parse(result.resultText) : 'failure'));

    expect(formattedValue).toEqual(plainValue);
  });
  fc.assert(property, getPropertyParameters(200));
});
