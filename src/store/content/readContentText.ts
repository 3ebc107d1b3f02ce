import { readContent } from '../../database/contentRepository';
import { decodeUtf8 } from '../../models/utf8';
import { createQueryThunk } from '../core/createAppThunk';

export const readContentText = createQueryThunk(
  'content/readContentText',
  async ({ sha256 }: { sha256: string }, { extra }) =>
    decodeUtf8(await readContent(extra.database, sha256)),
);
