import { addContentSizes, readContent } from '../../database/contentRepository';
import type { SchemaSide } from '../../engine/schema/types';
import type { SchemaPairReference } from '../../models/schema';
import { decodeUtf8 } from '../../models/utf8';
import { defineQuery } from '../core/queries';
import { runSchemaTask } from '../core/runSchemaTask';
import { isLargeDescription } from './schemaSelectors';

/** The stored text, or null for a description that is too large to be shown whole. */
export const documentTextQuery = defineQuery(
  'documentText',
  async ({ sha256 }: { sha256: string }, { extra: { database } }) => {
    const [content] = await addContentSizes(database, [{ sha256 }]);
    return isLargeDescription(content) ? null : decodeUtf8(await readContent(database, sha256));
  },
);

type PartAddress = { reference: SchemaPairReference; side: SchemaSide; pointer: string };

/** Null when `pointer` is in no single operation or component. */
export const descriptionPartQuery = defineQuery(
  'descriptionPart',
  ({ reference, ...input }: PartAddress, { extra }) =>
    runSchemaTask(extra, reference, 'readDescriptionPart', input),
);
