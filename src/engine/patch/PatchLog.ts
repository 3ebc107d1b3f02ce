import { countCommonPrefix } from '../collections';
import { BYTES_PER_MEGABYTE } from '../limits';
import { formatPointer } from '../pointer/formatPointer';
import { addDiscardedValue, createLocatedValue, discardsPreState } from './discardedValues';
import { findNode } from './findTarget';
import { formatOperation, formatPatch } from './formatPatch';
import { OperationError } from './OperationError';
import { createDocument, getNodeText } from './sourceTree';
import type {
  DiscardedValues,
  Operation,
  OperationEffect,
  OperationRecord,
  PatchSuccess,
} from './types';

/** A short patch that copies and removes a large value again and again would exhaust memory. */
const MAX_LOG_MEGABYTES = 64;

/**
 * An operation with its inverse and record takes about 300 bytes, so a longer expansion would soon
 * be larger than the document. It is recorded as one `replace` of the value that it has edited.
 */
export const MAX_EXPANDED_OPERATION_COUNT = 10_000;

/** What the operations that ran on one document did, and how to undo it. */
export class PatchLog {
  /** Null when the operations are expanded, and so are not written down yet. */
  private readonly plainPatchText: string | null;
  private readonly records: OperationRecord[] = [];
  private readonly plainTexts: string[] = [];
  /** In the reverse of the order in which they must run. */
  private readonly inverseTexts: string[] = [];
  private readonly discarded: DiscardedValues = { count: 0, examples: [] };
  /** The total length of the texts and pre-states. */
  private length = 0;
  private operationCount = 0;
  /** The deepest value that contains every location of every operation. */
  private enclosingTokens: string[] | null = null;

  constructor(plainPatchText: string | null) {
    this.plainPatchText = plainPatchText;
  }

  addOperation(index: number, operation: Operation, effect: OperationEffect): void {
    const { preState } = effect;
    if (preState.kind === 'value' && discardsPreState(operation, preState.text)) {
      addDiscardedValue(this.discarded, operation.path, preState.text);
    }
    this.operationCount++;
    this.encloseLocation(operation.pathTokens);
    if (operation.from !== null) {
      this.encloseLocation(operation.fromTokens);
    }
    if (!this.isCondensed()) {
      this.writeOperation(index, operation, effect);
    }
  }

  createResult(documentText: string, resultText: string): PatchSuccess {
    const patches = this.isCondensed()
      ? this.createReplacement(documentText, resultText)
      : {
          plainPatchText: this.plainPatchText ?? formatPatch(this.plainTexts),
          inversePatchText: formatPatch(this.inverseTexts.reverse()),
          operations: this.records,
        };
    return { ok: true, resultText, ...patches, discarded: this.discarded };
  }

  private isCondensed(): boolean {
    return this.plainPatchText === null && this.operationCount > MAX_EXPANDED_OPERATION_COUNT;
  }

  private encloseLocation(tokens: string[]): void {
    const enclosingTokens = (this.enclosingTokens ??= tokens.slice());
    const depth = Math.min(countCommonPrefix(enclosingTokens, tokens), tokens.length - 1);
    if (depth < enclosingTokens.length) {
      enclosingTokens.length = Math.max(depth, 0);
    }
  }

  private writeOperation(index: number, operation: Operation, effect: OperationEffect): void {
    const { op, path, from } = operation;
    const { preState, inverse } = effect;
    this.records.push({ index, op, path, from, preState });
    this.length += preState.kind === 'value' ? preState.text.length : 0;
    if (this.plainPatchText === null) {
      const plainText = formatOperation(operation);
      this.plainTexts.push(plainText);
      this.length += plainText.length;
    }
    for (let inverseIndex = inverse.length - 1; inverseIndex >= 0; inverseIndex--) {
      const inverseText = formatOperation(inverse[inverseIndex]);
      this.inverseTexts.push(inverseText);
      this.length += inverseText.length;
    }
    if (this.length > MAX_LOG_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new OperationError(
        `The record of this patch would exceed ${MAX_LOG_MEGABYTES} MB; split it into smaller patches`,
      );
    }
  }

  /** The record's pre-state is clipped, because the inverse holds all of it. */
  private createReplacement(
    documentText: string,
    resultText: string,
  ): Pick<PatchSuccess, 'plainPatchText' | 'inversePatchText' | 'operations'> {
    const tokens = this.enclosingTokens ?? [];
    const path = formatPointer(tokens);
    const node = findNode(createDocument(documentText), tokens);
    const before = getNodeText(node);
    // The text around the value is the same in the result.
    const growth = resultText.length - documentText.length;
    const after = resultText.slice(node.startOffset, node.startOffset + before.length + growth);
    const formatReplacement = (valueText: string): string =>
      formatPatch([
        formatOperation({ op: 'replace', path, from: null, valueText, formatting: {} }),
      ]);
    const preState = { kind: 'value', text: createLocatedValue(path, before).valueText } as const;
    return {
      plainPatchText: formatReplacement(after),
      inversePatchText: formatReplacement(before),
      operations: [{ index: this.records[0].index, op: 'replace', path, from: null, preState }],
    };
  }
}
