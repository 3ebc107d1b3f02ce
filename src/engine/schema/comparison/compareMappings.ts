import { getOrInsert } from '../../collections';
import type { JsonObject, JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import type { SchemaNode } from '../document/SchemaNode';
import { TYPE_MASKS } from '../typeMasks';
import type { SchemaSide } from '../types';
import { listDecidingValues } from './listDecidingValues';
import { mapSides, SIDES, type Sides } from './sides';
import type { Change, KeywordSlot, PairBuilder, SchemaView, Selector } from './types';
import { createBooleanNode, getPresence, getSlot, getSlotNode, getViewValue } from './views';

/** The objects that one entry of `mapping`, or `defaultMapping`, selects on at least one side. */
type MappedCase = { slots: Sides<KeywordSlot>; selector: Selector; change?: Change };

function createNode(view: SchemaView, schema: JsonObject): SchemaNode {
  return { ...createBooleanNode(view, true), schema };
}

function createSelector(views: Sides<SchemaView>, propertyName: string, value: string): Selector {
  const conditions = mapSides(views, view =>
    createNode(view, {
      type: 'object',
      required: [propertyName],
      properties: { [propertyName]: { enum: [value] } },
    }),
  );
  return { kind: 'conditional', conditions, isThen: true };
}

/** The change of a discriminator that was added, removed, or moved to another property. */
function createWholeChange({ getSlots }: PairBuilder): Change {
  const slots = mapSides(getSlots('mapping'), slot => ({
    ...slot,
    value: slot.value && getKeywordValue(slot.owner, 'discriminator'),
  }));
  return { slots, key: null };
}

function listCases(builder: PairBuilder): MappedCase[] {
  const { views } = builder;
  const names = mapSides(views, view => getViewValue(view, 'propertyName') as string | undefined);
  const isSameProperty = names.baseline === names.candidate;
  const change = isSameProperty ? undefined : createWholeChange(builder);
  const cases = new Map<string, MappedCase>();

  function addCase(side: SchemaSide, propertyName: string, value: string): void {
    getOrInsert(cases, JSON.stringify([propertyName, value]), () => ({
      slots: mapSides(builder.getSlots('mapping', value), (slot, own) =>
        own === side || isSameProperty ? slot : { ...slot, value: undefined },
      ),
      selector: createSelector(views, propertyName, value),
      change,
    }));
  }

  for (const side of SIDES) {
    const { schema, owners } = views[side];
    const propertyName = names[side];
    if (owners.mapping && propertyName !== undefined) {
      listDecidingValues(schema.document, owners.mapping).forEach(value =>
        addCase(side, propertyName, value),
      );
    }
  }
  const defaultCase: MappedCase = {
    slots: builder.getSlots('defaultMapping'),
    selector: { kind: 'self', typeMask: TYPE_MASKS.object },
  };
  return Array.from(cases.values()).concat(
    builder.hasKeyword('defaultMapping') ? [defaultCase] : [],
  );
}

/** Returns the slot of the subschema that applies in a case, whose value is undefined for none. */
function getAppliedSlot(view: SchemaView, slot: KeywordSlot): KeywordSlot {
  return slot.value === undefined ? getSlot(view, 'defaultMapping') : slot;
}

/** Compares the subschemas that the discriminators select. Where one selects none, that is `true`. */
export function compareMappings(builder: PairBuilder): void {
  for (const mappedCase of listCases(builder)) {
    const nodes = mapSides(builder.views, (view, side) =>
      getSlotNode(view, getAppliedSlot(view, mappedCase.slots[side])),
    );
    builder.addEdge({ ...mappedCase, nodes, isInPlace: true });
  }
}

/** Where only one side selects a subschema, compares that with the other side's union `keyword`. */
export function compareReplacedUnion(builder: PairBuilder, keyword: string): void {
  if (!builder.hasKeyword('mapping')) {
    return;
  }
  const { views } = builder;
  for (const mappedCase of listCases(builder)) {
    const slots = mapSides(views, (view, side) => getAppliedSlot(view, mappedCase.slots[side]));
    const isMapped = getPresence(slots);
    const unionSide = SIDES.find(side => !isMapped[side] && keyword in views[side].owners);
    if (unionSide !== undefined) {
      const nodes = mapSides(views, (view, side) =>
        side === unionSide
          ? {
              ...(view.owners[keyword] as SchemaNode),
              schema: { [keyword]: getViewValue(view, keyword) as JsonValue },
            }
          : getSlotNode(view, slots[side]),
      );
      builder.addEdge({ ...mappedCase, nodes, isInPlace: true });
    }
  }
}
