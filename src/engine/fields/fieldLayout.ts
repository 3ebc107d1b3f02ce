import type { PayloadAddress } from '../api/types';
import type { Replayer } from '../replay/createReplayer';
import { mapSides, SIDES, type Sides } from '../schema/comparison/sides';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import { hasRootAssertion } from '../schema/query/hasRootAssertion';
import { createRootField, type SchemaField } from './SchemaField';
import type { FieldSurvey } from './types';

/** What decides the fields of a body. See `createRootField` for `mapPaths`. */
export type FieldLayout = { addresses: PayloadAddress[]; mapPaths: string[] };

export function findDocuments(
  replayer: Replayer,
  address: PayloadAddress,
): Sides<SchemaDocument | null> {
  return mapSides(
    replayer.getValidators(address),
    validator => validator?.compiler.document ?? null,
  );
}

export function createBodyRoot(replayer: Replayer, layout: FieldLayout): SchemaField {
  const sources = SIDES.flatMap(side =>
    layout.addresses.flatMap(address => {
      const document = findDocuments(replayer, address)[side];
      return document !== null && hasRootAssertion(document) ? { side, document } : [];
    }),
  );
  return createRootField(sources, layout.mapPaths);
}

/**
 * An object with too many names for the survey is a map. Returns the layout with which to count
 * its members again as one field, or null when `survey` has no such object.
 */
export function addMapsToLayout(layout: FieldLayout, survey: FieldSurvey): FieldLayout | null {
  const newPaths = survey
    .filter(({ path, exceedsMemberLimit }) => exceedsMemberLimit && !layout.mapPaths.includes(path))
    .map(({ path }) => path);
  return newPaths.length === 0 ? null : { ...layout, mapPaths: layout.mapPaths.concat(newPaths) };
}
