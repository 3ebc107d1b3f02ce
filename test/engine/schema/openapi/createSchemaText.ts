import { formatSchemaObjectUri } from '../../../../src/engine/schema/document/drafts';
import type { OpenApiVersion } from '../../../../src/engine/schema/types';
import { refer } from './loadComponent';

/** Returns the first of `schemas` as a picked component. */
export function createSchemaText(schemas: object, version: OpenApiVersion = '3.0') {
  const root = refer(Object.keys(schemas)[0]);
  return JSON.stringify({
    $schema: formatSchemaObjectUri(version),
    ...root,
    components: { schemas },
  });
}
