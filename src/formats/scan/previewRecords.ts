import { clipText } from '../../engine/text/clipText';
import { PayloadExtractor } from '../capture/PayloadExtractor';
import { addSkippedItem, type SkipGroup } from '../../models/skippedItems';
import type { CaptureOptions } from '../capture/types';
import { readChunkRecords } from './readChunkRecords';
import type { RecordPreview, ScanChunk } from './types';

const SAMPLE_COUNT = 3;
const EXCERPT_LENGTH = 600;

export function previewRecords(chunks: ScanChunk[], options: CaptureOptions): RecordPreview {
  const extractor = new PayloadExtractor(options);
  const skipGroups: SkipGroup[] = [];
  const samples: RecordPreview['samples'] = [];
  let recordCount = 0;
  for (const chunk of chunks) {
    for (const record of readChunkRecords(chunk, options, extractor)) {
      if ('reason' in record) {
        addSkippedItem(skipGroups, record);
      } else if (++recordCount <= SAMPLE_COUNT) {
        samples.push({ name: record.name, excerpt: clipText(record.text, EXCERPT_LENGTH) });
      }
    }
  }
  return { ...extractor.getCounts(), skipGroups, recordCount, samples };
}
