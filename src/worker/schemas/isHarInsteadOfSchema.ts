import { containsHar } from '../../formats/capture/scanHarEntries';
import { isOpenApiDescription } from '../../formats/openapi/readOpenApiDescription';

/** A schema holds instances only under these keywords. */
const INSTANCE_KEY = /"(const|default|enum|examples?)"\s*:/;

/** Whether `text` has HAR entries other than as examples in a contract. */
export function isHarInsteadOfSchema(text: string): boolean {
  return containsHar(text) && !INSTANCE_KEY.test(text) && !isOpenApiDescription(text);
}
