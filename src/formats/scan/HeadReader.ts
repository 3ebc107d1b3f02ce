import type { CaptureOptions } from '../capture/types';
import { MAX_WRAPPER_LENGTH, planScan, type ScanPlan } from './planScan';

/** The format is recognized by this many code units, however the file is sliced. */
const HEAD_LENGTH = 1024 * 1024;

/** Collects the first text of a file until it shows how to cut the file. */
export class HeadReader {
  private readonly fileName: string;
  private readonly options: CaptureOptions;
  private text = '';
  private headLength = HEAD_LENGTH;

  constructor(fileName: string, options: CaptureOptions) {
    this.fileName = fileName;
    this.options = options;
  }

  /** Returns null while it needs more text. */
  addSlice(text: string, isLastSlice: boolean): ScanPlan | null {
    this.text += text;
    if (this.text.length <= this.headLength && !isLastSlice) {
      return null;
    }
    const isWholeFile = this.text.length <= this.headLength;
    const head = {
      fileName: this.fileName,
      text: this.text.slice(0, this.headLength),
      isWholeFile,
    };
    const plan = planScan(head, this.options);
    if (plan.isTentative && !isWholeFile && this.headLength < MAX_WRAPPER_LENGTH) {
      this.headLength = MAX_WRAPPER_LENGTH;
      return this.addSlice('', isLastSlice);
    }
    this.text = '';
    return plan;
  }
}
