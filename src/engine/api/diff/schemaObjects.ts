import { getValueAtPointer } from '../../pointer/getValueAtPointer';
import type { Sides } from '../../schema/comparison/sides';
import { ObjectReader } from '../reading/ObjectReader';
import type { ApiDescription, Located } from '../types';

/** Follows `$ref`. Returns null for a boolean schema and for a broken reference. */
export function readSchemaObject(
  { root, version }: ApiDescription,
  pointer: string | null,
): Located | null {
  if (pointer === null) {
    return null;
  }
  const reader = new ObjectReader(root, version);
  return reader.resolveReference(
    reader.readInlineObject(getValueAtPointer(root, pointer) ?? null, pointer),
  );
}

/** `unknown` stands for a schema without `type`. */
export type ValueShape = 'scalar' | 'array' | 'object' | 'unknown';

export function getValueShape(schema: Located | null): ValueShape {
  const types = [schema?.value.type ?? []].flat();
  if (types.length === 0) {
    return 'unknown';
  }
  return (['object', 'array'] as const).find(type => types.includes(type)) ?? 'scalar';
}

/** The shape of the values that both schemas allow. A change of the type is a finding of its own. */
export function getCommonShape({ baseline, candidate }: Sides<Located | null>): ValueShape {
  return getValueShape(candidate) === 'scalar' ? 'scalar' : getValueShape(baseline);
}
