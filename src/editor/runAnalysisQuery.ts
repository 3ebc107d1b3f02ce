import { formatJson } from '../engine/json/display/formatJson';
import { parseJson } from '../engine/json/parsing/parseJson';
import { REPAIRS } from '../engine/json/repair/repairs';
import type { SourceRange } from '../engine/json/types';
import { findPointerAtOffset } from '../engine/pointer/findPointerAtOffset';
import { getWholeRange, locatePointers } from '../engine/pointer/locatePointer';
import type { AnalysisQuery, AnalysisResult } from './analysisMessages';
import { findSyntaxError } from './findSyntaxError';

export function runAnalysisQuery(text: string, query: AnalysisQuery): AnalysisResult {
  switch (query.type) {
    case 'analyze': {
      const error = findSyntaxError(text, query.syntax);
      const canLocate = error === null && query.syntax !== 'plain';
      const warningRanges = canLocate ? findPointerRanges(text, query.warningPointers) : [];
      return { type: 'analyze', error, warningRanges };
    }
    case 'locate': {
      const ranges = parseJson(text).ok ? findPointerRanges(text, [query.pointer]) : [];
      return { type: 'locate', range: ranges[0] ?? null };
    }
    case 'findPointer':
      return { type: 'findPointer', pointer: findPointerAtOffset(text, query.offset) };
    case 'format': {
      const result = formatJson(text);
      return { type: 'format', text: result.ok ? result.text : null };
    }
    case 'repair':
      return { type: 'repair', text: REPAIRS[query.repair](text) };
  }
}

/** A pointer without a value has no range. */
function findPointerRanges(validText: string, pointers: string[]): SourceRange[] {
  if (pointers.length === 0) {
    return [];
  }
  return locatePointers(validText, pointers)
    .filter(location => location !== null)
    .map(getWholeRange);
}
