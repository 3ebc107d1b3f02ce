import type { CaptureFormat } from '../../../formats/capture/types';

export const FORMAT_LABELS: Record<CaptureFormat, string> = {
  lines: 'JSON Lines',
  values: 'JSON values, one after another',
  har: 'HAR',
  yaml: 'YAML documents',
  array: 'JSON array',
  document: 'JSON files',
};
