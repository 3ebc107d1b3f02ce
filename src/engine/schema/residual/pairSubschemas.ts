import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getKeywordValue } from '../document/getKeywordValue';
import type { ValueForm } from '../document/keywordSyntax';
import { getKeywordSyntax, isAppliedKeyword, type SchemaNode } from '../document/SchemaNode';
import type { SubschemaCompiler } from '../evaluation/createSubschemaCompiler';

/** A keyword of a pair, through which it applies another pair. */
type Use = { pair: SubschemaPair; keyword: string };

/** The subschemas at one location in the baseline and in the candidate. */
export type SubschemaPair = {
  baseline: SchemaNode;
  candidate: SchemaNode;
  /** The keywords whose own values differ, apart from what is inside their subschemas. */
  editedKeywords: string[];
  /** The edited keywords and those with a changed subschema. Empty when the two are equivalent. */
  changedKeywords: string[];
  uses: Use[];
};

/** Each pair is listed under both of its nodes. */
export type PairsByNode = Map<SchemaNode, SubschemaPair>;

function listSubschemaKeys(value: JsonValue, form: ValueForm): (string | undefined)[] {
  const keys: (string | undefined)[] = [];
  form.forEachSubschema?.(value, (_, key) => keys.push(key ?? undefined));
  return keys;
}

/** Errors name their location, so a subschema that has moved counts as changed. */
function hasSameLocation(left: SchemaNode | null, right: SchemaNode | null): boolean {
  if (left === null || right === null) {
    return left === right;
  }
  return (
    left.path.length === right.path.length &&
    left.path.every((token, index) => token === right.path[index]) &&
    hasSameLocation(left.parent, right.parent)
  );
}

/** Marks the keyword of `changedUse` as changed, and likewise whatever applies its pair. */
function markChanged(changedUse: Use): void {
  const pendingUses = [changedUse];
  for (let use = pendingUses.pop(); use !== undefined; use = pendingUses.pop()) {
    const { changedKeywords, uses } = use.pair;
    if (changedKeywords.length === 0) {
      uses.forEach(outerUse => pendingUses.push(outerUse));
    }
    if (!changedKeywords.includes(use.keyword)) {
      changedKeywords.push(use.keyword);
    }
  }
}

/** Compares two documents without `$dynamicRef`, from their roots down. */
export function pairSubschemas(
  baseline: SubschemaCompiler,
  candidate: SubschemaCompiler,
): PairsByNode {
  const pairs: PairsByNode = new Map();
  const pendingPairs: SubschemaPair[] = [];

  /** Returns false when the two are known to differ. Otherwise a later change reaches `use`. */
  function pairNodes(baselineNode: SchemaNode, candidateNode: SchemaNode, use?: Use): boolean {
    const left = baseline.resolveAlias(baselineNode);
    const right = candidate.resolveAlias(candidateNode);
    if (left.resource.draft !== right.resource.draft || !hasSameLocation(left, right)) {
      return false;
    }
    if (typeof left.schema === 'boolean' || typeof right.schema === 'boolean') {
      return left.schema === right.schema;
    }
    let pair = pairs.get(left);
    // Copies of a node share its location, and each node can be in one pair only.
    if (pair !== pairs.get(right)) {
      return false;
    }
    if (pair === undefined) {
      pair = {
        baseline: left,
        candidate: right,
        editedKeywords: [],
        changedKeywords: [],
        uses: [],
      };
      pairs.set(left, pair).set(right, pair);
      pendingPairs.push(pair);
    }
    if (use !== undefined) {
      pair.uses.push(use);
    }
    return pair.changedKeywords.length === 0;
  }

  /** Returns false when the keyword is edited. */
  function compareKeyword(use: Use): boolean {
    const { pair, keyword } = use;
    const left = getKeywordValue(pair.baseline, keyword);
    const right = getKeywordValue(pair.candidate, keyword);
    const form = getKeywordSyntax(pair.candidate, keyword)?.valueForm;
    if (left === undefined || right === undefined || form === undefined) {
      return left === right;
    }
    if (form.isReference) {
      const leftTarget = baseline.document.resolveReference(pair.baseline, left as string);
      const rightTarget = candidate.document.resolveReference(pair.candidate, right as string);
      return leftTarget !== null && rightTarget !== null && pairNodes(leftTarget, rightTarget, use);
    }
    const rightKeys = listSubschemaKeys(right, form);
    if (rightKeys.length === 0) {
      return areValuesEqual(left, right);
    }
    const leftKeys = new Set(listSubschemaKeys(left, form));
    const commonKeys = rightKeys.filter(key => leftKeys.has(key));
    for (const key of commonKeys) {
      const leftNode = baseline.document.getSubschema(pair.baseline, keyword, key);
      if (
        !pairNodes(leftNode, candidate.document.getSubschema(pair.candidate, keyword, key), use)
      ) {
        markChanged(use);
      }
    }
    const hasSameKeys = commonKeys.length === leftKeys.size && leftKeys.size === rightKeys.length;
    return hasSameKeys && (!form.isComparedWhole || areValuesEqual(left, right));
  }

  pairNodes(baseline.document.root, candidate.document.root);
  for (let pair = pendingPairs.pop(); pair !== undefined; pair = pendingPairs.pop()) {
    const keywords = {
      ...(pair.baseline.schema as JsonObject),
      ...(pair.candidate.schema as JsonObject),
    };
    for (const keyword in keywords) {
      if (isAppliedKeyword(pair.candidate, keyword) && !compareKeyword({ pair, keyword })) {
        pair.editedKeywords.push(keyword);
        markChanged({ pair, keyword });
      }
    }
  }
  return pairs;
}
