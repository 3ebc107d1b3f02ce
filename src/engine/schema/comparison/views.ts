import type { JsonObject, JsonValue } from '../../json/types';
import { getKeywordValue } from '../document/getKeywordValue';
import { getKeywordSyntax, getNodePointer, type SchemaNode } from '../document/SchemaNode';
import { findReferenceTarget } from '../query/subschemas';
import type { ComparedSchema } from './createComparedSchema';
import { getOtherSide, mapSides, SIDES, type Sides } from './sides';
import type { KeywordSlot, SchemaView } from './types';

/** Lists the keywords of `node` whose changes the diff reports. */
export function listComparedKeywords(node: SchemaNode): string[] {
  const keywords: string[] = [];
  for (const keyword in node.schema as JsonObject) {
    const definition = node.resource.dialect[keyword];
    if (definition && 'compare' in definition && getKeywordValue(node, keyword) !== undefined) {
      keywords.push(keyword);
    }
  }
  return keywords;
}

export function createView(schema: ComparedSchema, node: SchemaNode): SchemaView {
  const owners: SchemaView['owners'] = Object.create(null);
  for (const keyword of listComparedKeywords(node)) {
    owners[keyword] = node;
  }
  return { schema, node, owners };
}

/** True for `true`, and for a schema that has nothing but annotations. */
export function isEmptySchema(schema: ComparedSchema, node: SchemaNode): boolean {
  return node.schema !== false && Object.keys(createView(schema, node).owners).length === 0;
}

function getSiblings(view: SchemaView, keyword: string): string[] | 'all' {
  return getKeywordSyntax(view.owners[keyword] ?? view.node, keyword)?.siblings ?? [];
}

/** A keyword of `target` cannot join itself or a sibling in `view`, whichever names the other. */
function canInlineKeyword(view: SchemaView, target: SchemaView, keyword: string): boolean {
  const siblings = getSiblings(target, keyword);
  const isIndependent = (other: string): boolean => {
    const otherSiblings = getSiblings(view, other);
    // A keyword that depends on all its siblings already sees those behind `$ref`.
    const isNamedByOther = otherSiblings !== 'all' && otherSiblings.includes(keyword);
    return other !== keyword && !siblings.includes(other) && !isNamedByOther;
  };
  return (
    keyword === '$ref' || (siblings !== 'all' && Object.keys(view.owners).every(isIndependent))
  );
}

/** Replaces `$ref` with the keywords of its target, as far as that keeps the meaning. */
export function inlineReferences(view: SchemaView): SchemaView {
  const { schema, node, owners } = view;
  const target = owners.$ref && findReferenceTarget(schema.document, owners.$ref);
  if (!target) {
    return view;
  }
  const targetView = createView(schema, schema.resolveAlias(target));
  const canInline = Object.keys(targetView.owners).every(name =>
    canInlineKeyword(view, targetView, name),
  );
  if (!canInline || targetView.node.schema === false) {
    return view;
  }
  const mergedOwners = Object.assign(Object.create(null), owners);
  delete mergedOwners.$ref;
  return inlineReferences({ schema, node, owners: Object.assign(mergedOwners, targetView.owners) });
}

/** True when the `$ref` of `view` leads to a definition that `other` lacks and that has a `$ref`. */
function hasExtraReference({ schema, owners }: SchemaView, other: ComparedSchema): boolean {
  const alias = owners.$ref && findReferenceTarget(schema.document, owners.$ref);
  const target = alias && schema.resolveAlias(alias);
  if (!target || findReferenceTarget(schema.document, target) === null) {
    return false;
  }
  return other.document.findNode(getNodePointer(target)) === null;
}

/** When one side has a `$ref` more, inlines it, so that moving keywords to `$defs` is no change. */
export function createViews(
  schemas: Sides<ComparedSchema>,
  nodes: Sides<SchemaNode>,
): Sides<SchemaView> {
  const views = mapSides(nodes, (node, side) => createView(schemas[side], node));
  const haveSameForm =
    !views.baseline.owners.$ref === !views.candidate.owners.$ref &&
    !SIDES.some(side => hasExtraReference(views[side], schemas[getOtherSide(side)]));
  return haveSameForm ? views : mapSides(views, inlineReferences);
}

export function getViewValue(view: SchemaView, keyword: string): JsonValue | undefined {
  return (view.owners[keyword]?.schema as JsonObject | undefined)?.[keyword];
}

export function listViewKeys(view: SchemaView, keyword: string): string[] {
  return Object.keys(getViewValue(view, keyword) ?? {});
}

export function getSlot(view: SchemaView, keyword: string, key: string | null = null): KeywordSlot {
  let value = getViewValue(view, keyword);
  if (key !== null && value !== undefined) {
    value = Object.hasOwn(value as JsonObject, key) ? (value as JsonObject)[key] : undefined;
  }
  return { owner: view.owners[keyword] ?? view.node, keyword, key, value };
}

/** Returns the subschema in `slot`, or the boolean schema that its absence equals. */
export function getSlotNode(view: SchemaView, slot: KeywordSlot, absentSchema = true): SchemaNode {
  return slot.value === undefined
    ? createBooleanNode(view, absentSchema)
    : view.schema.document.getSubschema(slot.owner, slot.keyword, slot.key ?? undefined);
}

export function createBooleanNode({ node }: SchemaView, schema: boolean): SchemaNode {
  return { schema, parent: node, path: [], resource: node.resource };
}

export function getPresence({ baseline, candidate }: Sides<KeywordSlot>): Sides<boolean> {
  return { baseline: baseline.value !== undefined, candidate: candidate.value !== undefined };
}
