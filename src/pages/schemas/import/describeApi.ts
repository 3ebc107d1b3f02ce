import { formatBytes } from '../../../Components/formatters/formatBytes';
import { OPENAPI_DRAFTS } from '../../../engine/schema/document/drafts';
import { formatQuantity } from '../../../models/formatCount';
import type { ApiSummary } from '../../../store/state/schemaImportTypes';

/** For example "OpenAPI 3.0 · 62 operations · 1.4 MB". */
export function describeApi({ version, operationCount, sizeBytes }: ApiSummary): string {
  const operations = formatQuantity(operationCount, 'operation');
  // A line break would otherwise leave the unit alone on the second line.
  const size = formatBytes(sizeBytes).replace(' ', '\u00a0');
  return `${OPENAPI_DRAFTS[version]} · ${operations} · ${size}`;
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
