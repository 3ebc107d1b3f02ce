import { getOrInsert } from '../../collections';
import type { JsonValue } from '../../json/types';
import { getCanonicalKey } from '../../json/values/getCanonicalKey';
import { COMBINATORS } from '../../schema/comparison/compareCombinators';
import { hasDefaultValue } from '../../schema/comparison/compareValues';
import type { ComparedSchema } from '../../schema/comparison/createComparedSchema';
import type { Sides } from '../../schema/comparison/sides';
import type { BranchContext, SchemaView } from '../../schema/comparison/types';
import { createView, getSlot, inlineReferences } from '../../schema/comparison/views';
import { getKeywordSyntax, type SchemaNode } from '../../schema/document/SchemaNode';
import { findReferenceTarget } from '../../schema/query/subschemas';
import { getTypeMask } from '../../schema/typeMasks';
import type { SchemaSide } from '../../schema/types';

type ChildDescriber = (node: SchemaNode) => string | number;

function listKeywordFeatures(
  view: SchemaView,
  keyword: string,
  describeChild: ChildDescriber,
): string[] {
  const slot = getSlot(view, keyword);
  const { owner, value } = slot;
  if (value === undefined || hasDefaultValue(slot)) {
    return [];
  }
  if (keyword === 'type') {
    return [`type ${getTypeMask(value)}`];
  }
  if (keyword === 'required' || keyword === 'enum') {
    return (value as JsonValue[]).map(item => `${keyword} ${getCanonicalKey(item)}`);
  }
  if (keyword === '$ref') {
    return [`$ref ${describeChild(findReferenceTarget(view.schema.document, owner) ?? owner)}`];
  }
  const features: string[] = [];
  getKeywordSyntax(owner, keyword)?.valueForm.forEachSubschema?.(value, (_, key) => {
    const child = view.schema.document.getSubschema(owner, keyword, key ?? undefined);
    features.push(`${keyword} ${COMBINATORS.includes(keyword) ? '' : key} ${describeChild(child)}`);
  });
  return features.length > 0 ? features : [`${keyword} ${getCanonicalKey(value)}`];
}

/** Describes each keyword, or each part of it, regardless of order, spelling and `$ref`. */
export function listFeatures(
  schema: ComparedSchema,
  node: SchemaNode,
  describeChild: ChildDescriber,
): string[] {
  const view = inlineReferences(createView(schema, schema.resolveAlias(node)));
  return view.node.schema === false
    ? ['false']
    : Object.keys(view.owners).flatMap(name => listKeywordFeatures(view, name, describeChild));
}

/** Subschemas of either side get the same number when their first `depth` levels look the same. */
export function createFingerprinter(
  schemas: Sides<ComparedSchema>,
): BranchContext['getFingerprint'] {
  const fingerprintsByText = new Map<string, number>();
  const fingerprintsByDepth: Map<SchemaNode, number>[] = [];

  function getFingerprint(side: SchemaSide, alias: SchemaNode, depth: number): number {
    if (depth === 0) {
      return -1;
    }
    const node = schemas[side].resolveAlias(alias);
    return getOrInsert((fingerprintsByDepth[depth] ??= new Map()), node, () => {
      const describeChild = (child: SchemaNode): number => getFingerprint(side, child, depth - 1);
      const text = listFeatures(schemas[side], node, describeChild).sort().join('\n');
      return getOrInsert(fingerprintsByText, text, () => fingerprintsByText.size);
    });
  }

  return getFingerprint;
}
