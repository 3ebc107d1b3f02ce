import { FormatError } from '../FormatError';
import { type CutRecord, type Cutter, TextWindow, TruncationError } from './cutting/TextWindow';
import type { ScanPlan } from './planScan';
import type { ScanEnding } from './types';

/** `ending` is null until the last record has been cut. */
type CutResult = { records: CutRecord[]; ending: ScanEnding | null };

/** Runs the cutter of a plan over the slices of a file's text. */
export class RecordCutter {
  readonly plan: ScanPlan;
  private readonly window: TextWindow;
  private cutter: Cutter | null = null;

  constructor(plan: ScanPlan) {
    this.plan = plan;
    this.window = new TextWindow(plan.maxRecordLength);
  }

  /** Returns the records that `text` completes. */
  cutSlice(text: string, isLastSlice: boolean): CutResult {
    this.window.text += text;
    this.window.isFinal = isLastSlice;
    const ending = this.resumeCutter();
    return { records: this.window.takeRecords(), ending };
  }

  private resumeCutter(): ScanEnding | null {
    try {
      this.cutter ??= this.plan.cutRecords(this.window);
      return this.cutter.next().done ? { kind: 'complete' } : null;
    } catch (error) {
      if (!(error instanceof FormatError)) {
        throw error;
      }
      const kind = error instanceof TruncationError ? 'truncated' : 'damaged';
      return { kind, reason: error.message };
    }
  }
}
