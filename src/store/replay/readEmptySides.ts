import { readContent, readContentSizes } from '../../database/contentRepository';
import type { Database } from '../../database/createDatabase';
import type { SchemaSide } from '../../engine/schema/types';
import { decodeUtf8 } from '../../models/utf8';
import { createQueryThunk } from '../createAppThunk';

export type EmptySides = Record<SchemaSide, boolean>;

const EMPTY_SCHEMA = /^\s*(?:\{\s*\}|true)\s*$/;
/** A larger schema is not read. */
const MAX_EMPTY_SCHEMA_BYTES = 64;

async function isSchemaEmpty(database: Database, sha256: string): Promise<boolean> {
  const [sizeBytes] = await readContentSizes(database, [sha256]);
  return (
    sizeBytes <= MAX_EMPTY_SCHEMA_BYTES &&
    EMPTY_SCHEMA.test(decodeUtf8(await readContent(database, sha256)))
  );
}

/** Says for each side of a run whether it was `{}` or `true`, which accept any payload. */
export const readEmptySides = createQueryThunk(
  'replay/readEmptySides',
  async (shas: { baselineSha: string; candidateSha: string }, { extra }): Promise<EmptySides> => ({
    baseline: await isSchemaEmpty(extra.database, shas.baselineSha),
    candidate: await isSchemaEmpty(extra.database, shas.candidateSha),
  }),
);
