import { useDebouncedValue } from '../../../Components/hooks/useDebouncedValue';
import type { CaptureOptions } from '../../../formats/capture/types';
import type { ScanPreview } from '../../../formats/scan/types';
import type { Failure } from '../../../models/failure';
import { scanPreviewQuery } from '../../../store/scans/scanPreviewQuery';
import type { LocalFile } from '../../../store/state/openedFilesSlice';
import { findPointerError } from '../capture/findPointerError';
import { useLastValue } from '../queries/useLastValue';
import { useQuery } from '../queries/useQuery';

export type FilePreviewState = {
  /** The latest preview, which stays on the screen while the next one is computed. */
  preview: ScanPreview | null;
  /** True once the file has been read with the current options, and they can give records. */
  isUsable: boolean;
  failure: Failure | null;
  retry(): void;
};

/** Reads the start of `file` again whenever `options` change, unless their pointer is invalid. */
export function useFilePreview(file: LocalFile, options: CaptureOptions): FilePreviewState {
  const isDebouncing = useDebouncedValue(options) !== options;
  const canRead = !isDebouncing && findPointerError(options) === null;
  const query = useQuery(scanPreviewQuery, canRead ? { file, options } : null);
  return {
    preview: useLastValue(query),
    isUsable: query.status === 'ready' && query.value.problem === null,
    failure: query.status === 'error' ? query.failure : null,
    retry: query.retry,
  };
}
