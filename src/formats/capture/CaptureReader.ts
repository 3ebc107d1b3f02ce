import type { Sliced } from '../../engine/slices';
import { MAX_CHUNK_BYTES, MAX_CHUNK_ITEMS } from '../../models/chunks';
import { encodeUtf8, tryDecodeUtf8 } from '../../models/utf8';
import { concatenateBytes } from '../concatenateBytes';
import { getSourceFormat } from '../conversion/sourceFormat';
import { YamlStreamCache } from '../conversion/YamlStreamCache';
import { isGzip } from './isGzip';
import { type CaptureFile, openCaptureFile } from './openCaptureFile';
import { PayloadExtractor } from './PayloadExtractor';
import { addSkippedItem, type SkippedItem } from '../../models/skippedItems';
import type {
  CaptureChunk,
  CaptureEntry,
  CaptureOptions,
  CaptureSlice,
  CaptureSummary,
  CaptureText,
  CallCounts,
} from './types';

type OpenFile = {
  fileName: string;
  entries: Iterator<CaptureEntry>;
  textLength: number;
  hasPayloads: boolean;
};

/** Bounds the time of a chunk whose entries are only counted. */
const MAX_ENTRIES_PER_CHUNK = 10_000;

/** Turns files into payloads. Its memory depends on their size, not on their number of entries. */
export class CaptureReader {
  private readonly summary: Omit<CaptureSummary, keyof CallCounts | 'jsonStringCount'> = {
    formats: [],
    arrayPointers: [],
    convertedFileNames: [],
    skipGroups: [],
    excessCount: 0,
  };
  private readonly extractor: PayloadExtractor;
  private readonly options: CaptureOptions;
  private readonly yamlCache: YamlStreamCache;
  /** The files that are whole but not open yet. Converting one can take several chunks. */
  private readonly openings: Sliced<void>[] = [];
  private readonly openFiles: OpenFile[] = [];
  private pendingSlices: Uint8Array[] = [];

  constructor(options: CaptureOptions, yamlCache = new YamlStreamCache()) {
    this.options = options;
    this.extractor = new PayloadExtractor(options);
    this.yamlCache = yamlCache;
  }

  addSlice({ fileName, bytes, isLastSlice, isArchived }: CaptureSlice): void {
    this.pendingSlices.push(bytes);
    if (!isLastSlice) {
      return;
    }
    const fileBytes = concatenateBytes(this.pendingSlices);
    const text = tryDecodeUtf8(fileBytes);
    this.pendingSlices = [];
    if (text === null) {
      this.skipItem({ name: fileName, reason: isGzip(fileBytes) ? 'gzipped' : 'notUtf8' });
      return;
    }
    this.openings.push(this.openFile({ fileName, text, isArchived }));
  }

  private *openFile(file: CaptureFile): Sliced<void> {
    const { fileName, text } = file;
    if (getSourceFormat(fileName) === 'YAML') {
      yield* this.yamlCache.prepareStream(text);
    }
    const {
      format,
      entries,
      arrayPointers = [],
    } = openCaptureFile(file, this.options, this.yamlCache);
    this.openFiles.push({ fileName, entries, textLength: text.length, hasPayloads: false });
    if (!this.summary.formats.includes(format)) {
      this.summary.formats.push(format);
    }
    if (this.summary.arrayPointers.length === 0) {
      this.summary.arrayPointers = arrayPointers;
    }
  }

  getSummary(): CaptureSummary {
    return { ...this.summary, ...this.extractor.getCounts() };
  }

  /** Returns at most `maxPayloadCount` payloads. When that is 0, it counts them as excess. */
  readChunk(maxPayloadCount: number): CaptureChunk {
    for (; this.openings.length > 0; this.openings.shift()) {
      const opening = this.openings[0].next();
      if (!opening.done) {
        return { payloads: [], readFraction: opening.value, isComplete: false };
      }
    }
    const payloads: CaptureChunk['payloads'] = [];
    const fullCount = Math.min(maxPayloadCount || Infinity, MAX_CHUNK_ITEMS);
    let readFraction = 0;
    let readLength = 0;
    for (let entryCount = 0; this.openFiles.length > 0; entryCount++) {
      const isFull = payloads.length === fullCount || readLength > MAX_CHUNK_BYTES;
      if (isFull || entryCount === MAX_ENTRIES_PER_CHUNK) {
        return { payloads, readFraction, isComplete: false };
      }
      const file = this.openFiles[0];
      const next = file.entries.next();
      if (next.done) {
        this.openFiles.shift();
        continue;
      }
      readFraction = next.value.endOffset / Math.max(file.textLength, 1);
      const payload = this.extractPayload(next.value);
      if (payload !== null && maxPayloadCount === 0) {
        this.summary.excessCount++;
      } else if (payload !== null) {
        const { text, ...members } = payload;
        payloads.push({ ...members, bytes: encodeUtf8(text) });
        this.recordPayload(file);
      }
      readLength += payload?.text.length ?? 0;
    }
    return { payloads, readFraction: 1, isComplete: true };
  }

  private recordPayload(file: OpenFile): void {
    if (!file.hasPayloads && getSourceFormat(file.fileName) !== null) {
      this.summary.convertedFileNames.push(file.fileName);
    }
    file.hasPayloads = true;
  }

  /** Returns null for an entry that is skipped. */
  private extractPayload({ content, call }: CaptureEntry): CaptureText | null {
    const payload = this.extractor.extractPayload(content, call);
    return 'reason' in payload ? this.skipItem(payload) : payload;
  }

  private skipItem(item: SkippedItem): null {
    addSkippedItem(this.summary.skipGroups, item);
    return null;
  }
}
