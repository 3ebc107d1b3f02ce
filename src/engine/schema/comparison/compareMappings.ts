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

const ANY_OBJECT: Selector = { kind: 'self', typeMask: TYPE_MASKS.object };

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

/** A schema that inherits its discriminator has only the effective keywords. */
function getDiscriminator(node: SchemaNode): JsonValue {
  const propertyName = getKeywordValue(node, 'propertyName') as string;
  return getKeywordValue(node, 'discriminator') ?? { propertyName };
}

/** The change of a discriminator that was added, removed, or moved to another property. */
function createWholeChange({ getSlots }: PairBuilder): Change {
  const slots = mapSides(getSlots('mapping'), slot => ({
    ...slot,
    value: slot.value && getDiscriminator(slot.owner),
  }));
  return { slots, key: null };
}

function getPropertyName(view: SchemaView): string | undefined {
  return getViewValue(view, 'propertyName') as string | undefined;
}

function hasSameProperty({ baseline, candidate }: Sides<SchemaView>): boolean {
  return getPropertyName(baseline) === getPropertyName(candidate);
}

/** Discriminators on different properties have no case in common, so each is one-sided then. */
function listCases(builder: PairBuilder): MappedCase[] {
  const { views } = builder;
  const isSameProperty = hasSameProperty(views);
  const change = isSameProperty ? undefined : createWholeChange(builder);
  const cases = new Map<string, MappedCase>();

  /** `value` is undefined for `defaultMapping`. */
  function addCase(side: SchemaSide, propertyName: string, value?: string): void {
    const slots = builder.getSlots(value === undefined ? 'defaultMapping' : 'mapping', value);
    getOrInsert(cases, JSON.stringify([propertyName, value]), () => ({
      slots: mapSides(slots, (slot, own) =>
        own === side || isSameProperty ? slot : { ...slot, value: undefined },
      ),
      selector: value === undefined ? ANY_OBJECT : createSelector(views, propertyName, value),
      change,
    }));
  }

  for (const side of SIDES) {
    const { schema, owners } = views[side];
    const propertyName = getPropertyName(views[side]);
    if (owners.mapping && propertyName !== undefined) {
      const values = listDecidingValues(schema.document, owners.mapping);
      values.forEach(value => addCase(side, propertyName, value));
      if (owners.defaultMapping) {
        addCase(side, propertyName);
      }
    }
  }
  return Array.from(cases.values());
}

/** Returns the slot of the subschema that applies in a case, whose value is undefined for none. */
function getAppliedSlot(view: SchemaView, slot: KeywordSlot): KeywordSlot {
  return slot.value === undefined ? getSlot(view, 'defaultMapping') : slot;
}

/** Compares the subschemas that the discriminators select. Where none is certain, that is `true`. */
export function compareMappings(builder: PairBuilder): void {
  const isSameProperty = hasSameProperty(builder.views);
  for (const mappedCase of listCases(builder)) {
    const nodes = mapSides(builder.views, (view, side) => {
      const slot = mappedCase.slots[side];
      return getSlotNode(view, isSameProperty ? getAppliedSlot(view, slot) : slot);
    });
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
