import { formatBytes } from '../../../Components/formatters/formatBytes';
import { OPENAPI_DRAFTS } from '../../../engine/schema/document/drafts';
import { formatQuantity } from '../../../models/formatCount';
import type { ApiSummary } from '../../../store/state/schemaImportTypes';

/** For example "OpenAPI 3.0 · 62 operations · 1.4 MB". */
export function describeApi({ version, operationCount, sizeBytes }: ApiSummary): string {
  // No-break spaces keep each figure beside its unit.
  return [
    OPENAPI_DRAFTS[version],
    formatQuantity(operationCount, 'operation'),
    formatBytes(sizeBytes),
  ]
    .map(part => part.replace(' ', '\u00a0'))
    .join(' · ');
}

/** `faultCount` is not 0. The message names the first operation and the location of its fault. */
export function describeFaults({ faultCount, faults }: ApiSummary): {
  title: string;
  message: string;
} {
  const [{ operation, message }] = faults;
  return {
    title: `${formatQuantity(faultCount, 'operation fails', 'operations fail')} closed`,
    message: `${operation.label}: ${message}`,
  };
}
