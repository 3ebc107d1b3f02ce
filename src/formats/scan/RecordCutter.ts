import type { CaptureOptions } from '../capture/types';
import { FormatError } from '../FormatError';
import { type CutRecord, type Cutter, TextWindow, TruncationError } from './cutting/TextWindow';
import { MAX_WRAPPER_LENGTH, planScan, type ScanPlan } from './planScan';
import type { ScanEnding } from './types';

/** The format is recognized by this many code units, however the file is sliced. */
const HEAD_LENGTH = 1024 * 1024;

/** Recognizes the format of a file from its first slices of text, and cuts it into records. */
export class RecordCutter {
  /** Null until the head has been read. */
  plan: ScanPlan | null = null;
  /** Null until the last record has been cut. */
  ending: ScanEnding | null = null;
  private readonly fileName: string;
  private readonly options: CaptureOptions;
  private pendingSlices: string[] = [];
  private pendingLength = 0;
  private headLength = HEAD_LENGTH;
  private window: TextWindow | null = null;
  private cutter: Cutter | null = null;

  constructor(fileName: string, options: CaptureOptions) {
    this.fileName = fileName;
    this.options = options;
  }

  /** Returns the records that `text` completes. */
  addSlice(text: string, isLastSlice: boolean): CutRecord[] {
    this.pendingSlices.push(text);
    this.pendingLength += text.length;
    this.plan ??= this.choosePlan(isLastSlice);
    if (this.plan === null) {
      return [];
    }
    const window = (this.window ??= new TextWindow(this.plan.maxRecordLength));
    const slices = this.pendingSlices.splice(0);
    for (let index = 0; index < slices.length && this.ending === null; index++) {
      window.text += slices[index];
      window.isFinal = isLastSlice && index === slices.length - 1;
      this.ending = this.resumeCutter(this.plan, window);
    }
    return window.takeRecords();
  }

  private choosePlan(isLastSlice: boolean): ScanPlan | null {
    if (this.pendingLength <= this.headLength && !isLastSlice) {
      return null;
    }
    const text = this.pendingSlices.join('').slice(0, this.headLength);
    const isWholeFile = text.length === this.pendingLength;
    const plan = planScan({ fileName: this.fileName, text, isWholeFile }, this.options);
    if (!plan.isTentative || isWholeFile || this.headLength === MAX_WRAPPER_LENGTH) {
      return plan;
    }
    this.headLength = MAX_WRAPPER_LENGTH;
    return this.choosePlan(isLastSlice);
  }

  private resumeCutter(plan: ScanPlan, window: TextWindow): ScanEnding | null {
    try {
      this.cutter ??= plan.cutRecords(window);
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
