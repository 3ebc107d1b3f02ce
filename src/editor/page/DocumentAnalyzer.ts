import { isolateHistory } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import type { ParseError } from '../../engine/json/types';
import type { TextChange } from '../applyTextChanges';
import type { EditorSyntax } from '../messages';
import type { AnalysisRequest, AnalysisResponse, AnalysisResult } from '../analysisMessages';
import { revealError, revealRange, setMarks } from './marks';

/** The bundle of analysisWorker.ts, which the build script defines. */
declare const ANALYSIS_WORKER_SOURCE: string;

const ANALYSIS_DELAY_MS = 300;

/** Runs the engine in a Web Worker, so that parsing a large document never delays a keystroke. */
export class DocumentAnalyzer {
  private readonly view: EditorView;
  private readonly onSyntaxError: (error: ParseError | null) => void;
  private readonly worker: Worker;
  private syntax: EditorSyntax = 'plain';
  private warningPointers: string[] = [];
  private changeCount = 0;
  private analysisTimer: number | undefined;

  constructor(view: EditorView, onSyntaxError: (error: ParseError | null) => void) {
    this.view = view;
    this.onSyntaxError = onSyntaxError;
    const workerScript = new Blob([ANALYSIS_WORKER_SOURCE], { type: 'text/javascript' });
    this.worker = new Worker(window.URL.createObjectURL(workerScript));
    this.worker.addEventListener('message', ({ data }: MessageEvent<AnalysisResponse>) => {
      // The offsets of a result are valid only for the text that produced it.
      if (data.changeCount === this.changeCount) {
        this.applyResult(data.result);
      }
    });
  }

  setSyntax(syntax: EditorSyntax): void {
    this.syntax = syntax;
    this.scheduleAnalysis();
  }

  setWarningPointers(pointers: string[]): void {
    this.warningPointers = pointers;
    this.scheduleAnalysis();
  }

  applyChanges(changes: TextChange[]): void {
    this.changeCount += 1;
    this.postRequest({ type: 'applyChanges', changes });
    this.scheduleAnalysis();
  }

  analyzeDocument(): void {
    clearTimeout(this.analysisTimer);
    const { syntax, warningPointers } = this;
    this.postRequest({ type: 'analyze', syntax, warningPointers });
  }

  revealPointer(pointer: string): void {
    this.postRequest({ type: 'locate', pointer });
  }

  formatDocument(): void {
    this.postRequest({ type: 'format' });
  }

  private scheduleAnalysis(): void {
    clearTimeout(this.analysisTimer);
    this.analysisTimer = setTimeout(() => this.analyzeDocument(), ANALYSIS_DELAY_MS);
  }

  private postRequest(request: AnalysisRequest): void {
    this.worker.postMessage(request);
  }

  private applyResult(result: AnalysisResult): void {
    switch (result.type) {
      case 'analyze':
        this.view.dispatch({
          effects: [
            setMarks.of({ kind: 'error', ranges: result.error === null ? [] : [result.error] }),
            setMarks.of({ kind: 'warning', ranges: result.warningRanges }),
          ],
        });
        return this.onSyntaxError(result.error);
      case 'locate':
        return result.range === null ? undefined : revealRange(this.view, result.range);
      case 'format':
        return result.text === null ? revealError(this.view) : this.applyFormat(result.text);
    }
  }

  private applyFormat(formattedText: string): void {
    const { doc, selection } = this.view.state;
    if (formattedText === doc.toString()) {
      return;
    }
    const formattedDoc = this.view.state.toText(formattedText);
    const lineNumber = Math.min(doc.lineAt(selection.main.head).number, formattedDoc.lines);
    this.view.dispatch({
      changes: { from: 0, to: doc.length, insert: formattedDoc },
      selection: { anchor: formattedDoc.line(lineNumber).to },
      scrollIntoView: true,
      annotations: isolateHistory.of('full'),
    });
  }
}
