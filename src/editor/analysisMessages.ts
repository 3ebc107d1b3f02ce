import type { Repair } from '../engine/json/repair/repairs';
import type { ParseError, SourceRange } from '../engine/json/types';
import type { TextChange } from '../engine/text/applyTextChanges';
import type { EditorSyntax } from './messages';

export type AnalysisQuery =
  | { type: 'analyze'; syntax: EditorSyntax; warningPointers: string[] }
  | { type: 'locate'; pointer: string }
  | { type: 'findPointer'; offset: number }
  | { type: 'format' }
  | { type: 'repair'; repair: Repair };

/** `range` and `text` are null when the document has no such pointer or does not parse. */
export type AnalysisResult =
  | { type: 'analyze'; error: ParseError | null; warningRanges: SourceRange[] }
  | { type: 'locate'; range: SourceRange | null }
  | { type: 'findPointer'; pointer: string | null }
  | { type: 'format'; text: string | null }
  | { type: 'repair'; text: string };

/** From the page to its worker, which keeps its own copy of the text. */
export type AnalysisRequest = AnalysisQuery | { type: 'applyChanges'; changes: TextChange[] };

/** `changeCount` is the number of `applyChanges` requests that preceded the result. */
export type AnalysisResponse = { changeCount: number; result: AnalysisResult };
