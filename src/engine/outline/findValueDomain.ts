import type { JsonValue } from '../json/types';
import { getCanonicalKey } from '../json/values/getCanonicalKey';
import type { SchemaDocument } from '../schema/document/createSchemaDocument';
import type { SchemaNode } from '../schema/document/SchemaNode';
import { listConjuncts } from '../schema/query/inPlaceSchemas';
import { getAllowedValues, listDeclaredTypes, UNION_KEYWORDS } from '../schema/query/keywordValues';
import { listSubschemas } from '../schema/query/subschemas';
import {
  ALL_TYPES,
  getInstanceTypeMask,
  getTypeMask,
  TYPE_MASKS,
  type TypeMask,
} from '../schema/typeMasks';

/** Unions nested deeper count as unrestricted. This also ends a cycle of references. */
const MAX_UNION_DEPTH = 12;

/** What `type`, `enum` and `const` leave possible. `values` is null when they list none. */
export type ValueDomain = { typeMask: TypeMask; values: JsonValue[] | null };

const ANY_DOMAIN: ValueDomain = { typeMask: ALL_TYPES, values: null };

const domainsByBranch = new WeakMap<SchemaNode, ValueDomain>();

function getOwnDomain(node: SchemaNode): ValueDomain {
  const typeNames = listDeclaredTypes([node]);
  const typeMask = typeNames.length > 0 ? getTypeMask(typeNames) : ALL_TYPES;
  return { typeMask: node.schema === false ? 0 : typeMask, values: getAllowedValues(node) };
}

function intersectValues(left: JsonValue[] | null, right: JsonValue[] | null): JsonValue[] | null {
  if (left === null || right === null) {
    return left ?? right;
  }
  const rightKeys = new Set(right.map(getCanonicalKey));
  return left.filter(value => rightKeys.has(getCanonicalKey(value)));
}

function intersectDomains(left: ValueDomain, right: ValueDomain): ValueDomain {
  const typeMask = left.typeMask & right.typeMask;
  const values = intersectValues(left.values, right.values);
  return {
    typeMask,
    values: values && values.filter(value => getInstanceTypeMask(value) & typeMask),
  };
}

/** The types of the listed values, or else the declared ones. */
export function getPossibleTypeMask({ typeMask, values }: ValueDomain): TypeMask {
  return values?.reduce<number>((mask, value) => mask | getInstanceTypeMask(value), 0) ?? typeMask;
}

export function uniteDomains(domains: ValueDomain[]): ValueDomain {
  const typeMask = domains.reduce((mask, domain) => mask | getPossibleTypeMask(domain), 0);
  const isListed = (domain: ValueDomain): boolean =>
    domain.values !== null || (domain.typeMask & ~TYPE_MASKS.null) === 0;
  if (!domains.every(isListed) || domains.every(({ values }) => values === null)) {
    return { typeMask, values: null };
  }
  const values = domains.flatMap(domain => domain.values ?? (domain.typeMask ? [null] : []));
  const valuesByKey = new Map(values.map(value => [getCanonicalKey(value), value]));
  return { typeMask, values: Array.from(valuesByKey.values()) };
}

/** Returns the domain of a value that passes all of `nodes`. */
export function findValueDomain(
  document: SchemaDocument,
  nodes: SchemaNode[],
  depth = 0,
): ValueDomain {
  function findBranchDomain(branch: SchemaNode): ValueDomain {
    const domain = domainsByBranch.get(branch) ?? findValueDomain(document, [branch], depth + 1);
    domainsByBranch.set(branch, domain);
    return domain;
  }

  let domain = ANY_DOMAIN;
  for (const node of listConjuncts(document, nodes)) {
    domain = intersectDomains(domain, getOwnDomain(node));
    for (const keyword of depth < MAX_UNION_DEPTH ? UNION_KEYWORDS : []) {
      const branches = listSubschemas(document, node, keyword);
      if (branches.length > 0) {
        domain = intersectDomains(domain, uniteDomains(branches.map(findBranchDomain)));
      }
    }
  }
  return domain;
}
