import { addContentSizes, readContent } from '../../database/contentRepository';
import type { SchemaSide } from '../../engine/schema/types';
import { isLargeDescription, type SchemaPairReference } from '../../models/schema';
import { decodeUtf8 } from '../../models/utf8';
import { findDescriptionShas } from '../content/findDescriptionShas';
import { defineQuery, fetchQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';

/** True for a description that is too large for the editor, or has no line for each location. */
export const opensInPartsQuery = defineQuery(
  'opensInParts',
  async (sha256: string, { extra }) => {
    const [content] = await addContentSizes(extra.database, [{ sha256 }]);
    if (isLargeDescription(content)) {
      return true;
    }
    const text = decodeUtf8(await readContent(extra.database, sha256));
    const isMinified = !text.trim().includes('\n');
    return isMinified && (await findDescriptionShas(extra, [sha256])).has(sha256);
  },
  { keepUnusedDataFor: Infinity },
);

/** The stored text, or null for a description that opens in parts. */
export const documentTextQuery = defineQuery(
  'documentText',
  async ({ sha256, isSchema }: { sha256: string; isSchema?: true }, { dispatch, extra }) =>
    isSchema && (await fetchQuery(dispatch, opensInPartsQuery, sha256))
      ? null
      : decodeUtf8(await readContent(extra.database, sha256)),
);

type PartAddress = { reference: SchemaPairReference; side: SchemaSide; pointer: string };

/** Null when `pointer` is in no single operation or component. */
export const descriptionPartQuery = defineQuery(
  'descriptionPart',
  ({ reference, ...input }: PartAddress, { extra }) =>
    runSchemaTask(extra, reference, 'readDescriptionPart', input),
);
