import type { SchemaPair } from '../schema/types';
import { compareSchemas } from './compareSchemas';
import type { SchemaDiff } from './types';

/** Lists every difference between the two schemas that can affect validation, and of `format`. */
export function diffSchemas(schemas: SchemaPair): SchemaDiff {
  return compareSchemas(schemas).diff;
}
