import type { EditorView } from '@codemirror/view';
import type { Repair } from '../../engine/json/repair/repairs';
import type { TextChange } from '../../engine/text/applyTextChanges';
import type { EditorSettings, PageMessage } from '../messages';
import type { SourceRange } from '../../engine/json/types';
import type { AnalysisRequest, AnalysisResponse, AnalysisResult } from '../analysisMessages';
import { revealError, revealRange, setMarks } from './marks';

/** The bundle of analysisWorker.ts, which the build script defines. */
declare const ANALYSIS_WORKER_SOURCE: string;

const ANALYSIS_DELAY_MS = 300;
const POINTER_DELAY_MS = 100;

type AnalysisSettings = Pick<EditorSettings, 'syntax' | 'placeholder'>;

/** Runs the engine in a Web Worker, so that parsing a large document never delays a keystroke. */
export class DocumentAnalyzer {
  private readonly view: EditorView;
  private readonly postMessage: (message: PageMessage) => void;
  private readonly worker: Worker;
  private settings: AnalysisSettings = { syntax: 'plain', placeholder: null };
  private warningPointers: string[] = [];
  private changeCount = 0;
  private analysisTimer: number | undefined;
  private pointerTimer: number | undefined;

  constructor(view: EditorView, postMessage: (message: PageMessage) => void) {
    this.view = view;
    this.postMessage = postMessage;
    const workerScript = new Blob([ANALYSIS_WORKER_SOURCE], { type: 'text/javascript' });
    this.worker = new Worker(window.URL.createObjectURL(workerScript));
    this.worker.addEventListener('message', ({ data }: MessageEvent<AnalysisResponse>) => {
      // The offsets of a result are valid only for the text that produced it.
      if (data.changeCount === this.changeCount) {
        this.applyResult(data.result);
      }
    });
    this.worker.addEventListener('error', event => {
      event.preventDefault();
      this.handleWorkerError();
    });
  }

  setSettings(settings: AnalysisSettings): void {
    this.settings = settings;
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
    const { settings, warningPointers } = this;
    const showsPlaceholder = settings.placeholder !== null && this.view.state.doc.length === 0;
    const syntax = showsPlaceholder ? 'plain' : settings.syntax;
    this.postRequest({ type: 'analyze', syntax, warningPointers });
  }

  /** Reports the pointer at the cursor, once the cursor has stopped. */
  scheduleCursorPointer(): void {
    clearTimeout(this.pointerTimer);
    this.pointerTimer = setTimeout(() => {
      if (this.settings.syntax === 'json') {
        this.postRequest({ type: 'findPointer', offset: this.view.state.selection.main.head });
      }
    }, POINTER_DELAY_MS);
  }

  revealPointer(pointer: string): void {
    this.postRequest({ type: 'locate', pointer });
  }

  formatDocument(): void {
    this.postRequest({ type: 'format' });
  }

  repairDocument(repair: Repair): void {
    this.postRequest({ type: 'repair', repair });
  }

  private scheduleAnalysis(): void {
    clearTimeout(this.analysisTimer);
    this.analysisTimer = setTimeout(() => this.analyzeDocument(), ANALYSIS_DELAY_MS);
  }

  private postRequest(request: AnalysisRequest): void {
    this.worker.postMessage(request);
  }

  /** After an exception the worker's copy of the text is unreliable, so no later result counts. */
  private handleWorkerError(): void {
    this.worker.terminate();
    this.showMarks([], []);
    this.postMessage({ type: 'analysisError' });
  }

  private showMarks(errorRanges: SourceRange[], warningRanges: SourceRange[]): void {
    this.view.dispatch({
      effects: [
        setMarks.of({ kind: 'error', ranges: errorRanges }),
        setMarks.of({ kind: 'warning', ranges: warningRanges }),
      ],
    });
  }

  private applyResult(result: AnalysisResult): void {
    switch (result.type) {
      case 'analyze':
        this.showMarks(result.error === null ? [] : [result.error], result.warningRanges);
        return this.postMessage({ type: 'syntaxError', error: result.error });
      case 'locate':
        return result.range === null ? undefined : revealRange(this.view, result.range);
      case 'findPointer':
        return this.postMessage({ type: 'cursorPointer', pointer: result.pointer });
      case 'format':
        return result.text === null ? revealError(this.view) : this.rewriteDocument(result.text);
      case 'repair':
        return this.rewriteDocument(result.text);
    }
  }

  private rewriteDocument(newText: string): void {
    const { doc, selection } = this.view.state;
    if (newText === doc.toString()) {
      return;
    }
    const newDoc = this.view.state.toText(newText);
    const lineNumber = Math.min(doc.lineAt(selection.main.head).number, newDoc.lines);
    this.view.dispatch({
      changes: { from: 0, to: doc.length, insert: newDoc },
      selection: { anchor: newDoc.line(lineNumber).to },
      scrollIntoView: true,
    });
  }
}
