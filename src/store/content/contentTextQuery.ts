import { readContent } from '../../database/contentRepository';
import { decodeUtf8 } from '../../models/utf8';
import { defineQuery } from '../core/queries';

export const contentTextQuery = defineQuery(
  'contentText',
  async ({ sha256 }: { sha256: string }, { extra }) =>
    decodeUtf8(await readContent(extra.database, sha256)),
);
