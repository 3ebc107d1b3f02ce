import type { JsonObject, JsonValue } from '../../json/types';
import { areValuesEqual } from '../../json/values/areValuesEqual';
import { getKeywordValue } from '../document/getKeywordValue';
import type { ValueForm } from '../document/keywordSyntax';
import { getKeywordSyntax, isAppliedKeyword, type SchemaNode } from '../document/SchemaNode';
import type { SubschemaCompiler } from '../evaluation/createSubschemaCompiler';

/** The subschemas at one location in the baseline and in the candidate. */
export type SubschemaPair = {
  baseline: SchemaNode;
  candidate: SchemaNode;
  /** The keywords whose own values differ, apart from what is inside their subschemas. */
  editedKeywords: string[];
  /** The edited keywords and those with a changed subschema. Empty when the two are equivalent. */
  changedKeywords: string[];
  /** The pairs that apply this one, and the keyword through which each does. */
  uses: { pair: SubschemaPair; keyword: string }[];
};

/** Returns the pair of two subschemas, or null when they were not compared with each other. */
export type PairFinder = (baseline: SchemaNode, candidate: SchemaNode) => SubschemaPair | null;

function listSubschemaKeys(value: JsonValue, form: ValueForm): (string | null)[] {
  const keys: (string | null)[] = [];
  form.forEachSubschema?.(value, (_, key) => keys.push(key));
  return keys;
}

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

/** Errors name their location, so a subschema that has moved counts as changed. */
function areComparable(left: SchemaNode, right: SchemaNode): boolean {
  return (
    typeof left.schema === 'object' &&
    typeof right.schema === 'object' &&
    left.resource.draft === right.resource.draft &&
    hasSameLocation(left, right)
  );
}

/** Adds `changedKeyword` to the changes of `changedPair`, and propagates that to whatever applies it. */
function markChanged(changedPair: SubschemaPair, changedKeyword: string): void {
  const pending = [{ pair: changedPair, keyword: changedKeyword }];
  for (let use = pending.pop(); use !== undefined; use = pending.pop()) {
    const { changedKeywords, uses } = use.pair;
    if (changedKeywords.length === 0) {
      uses.forEach(outerUse => pending.push(outerUse));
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
): PairFinder {
  const pairs = new Map<SchemaNode, SubschemaPair>();

  const findPair: PairFinder = (baselineNode, candidateNode) => {
    const pair = pairs.get(candidate.resolveAlias(candidateNode));
    return pair?.baseline === baseline.resolveAlias(baselineNode) ? pair : null;
  };

  function addPair(baselineNode: SchemaNode, candidateNode: SchemaNode): SubschemaPair | null {
    const left = baseline.resolveAlias(baselineNode);
    const right = candidate.resolveAlias(candidateNode);
    let pair = pairs.get(right);
    if (pair === undefined && areComparable(left, right)) {
      pair = {
        baseline: left,
        candidate: right,
        editedKeywords: [],
        changedKeywords: [],
        uses: [],
      };
      pairs.set(right, pair);
    }
    return pair?.baseline === left ? pair : null;
  }

  function compareSubschemas(
    pair: SubschemaPair,
    keyword: string,
    left: SchemaNode | null,
    right: SchemaNode | null,
  ): void {
    if (
      typeof left?.schema === 'boolean' &&
      left.schema === right?.schema &&
      hasSameLocation(left, right)
    ) {
      return;
    }
    const innerPair = left && right && addPair(left, right);
    innerPair?.uses.push({ pair, keyword });
    if (innerPair === null || innerPair.changedKeywords.length > 0) {
      markChanged(pair, keyword);
    }
  }

  /** Returns false when the keyword is edited. */
  function compareKeyword(pair: SubschemaPair, keyword: string): boolean {
    const left = getKeywordValue(pair.baseline, keyword);
    const right = getKeywordValue(pair.candidate, keyword);
    const form = getKeywordSyntax(pair.candidate, keyword)?.valueForm;
    if (left === undefined || right === undefined || form === undefined) {
      return left === right;
    }
    if (form.isReference) {
      const leftTarget = baseline.document.resolveReference(pair.baseline, left as string);
      const rightTarget = candidate.document.resolveReference(pair.candidate, right as string);
      compareSubschemas(pair, keyword, leftTarget, rightTarget);
      return true;
    }
    const rightKeys = listSubschemaKeys(right, form);
    if (rightKeys.length === 0) {
      return areValuesEqual(left, right);
    }
    const leftKeys = new Set(listSubschemaKeys(left, form));
    const commonKeys = rightKeys.filter(key => leftKeys.has(key));
    commonKeys.forEach(key => {
      const leftNode = baseline.document.getSubschema(pair.baseline, keyword, key ?? undefined);
      const rightNode = candidate.document.getSubschema(pair.candidate, keyword, key ?? undefined);
      compareSubschemas(pair, keyword, leftNode, rightNode);
    });
    const hasSameKeys = commonKeys.length === leftKeys.size && leftKeys.size === rightKeys.length;
    // `dependencies` also holds lists of names, and the message of `not` quotes its whole value.
    const isComparedWhole = keyword === 'dependencies' || keyword === 'not';
    return hasSameKeys && (!isComparedWhole || areValuesEqual(left, right));
  }

  function comparePair(pair: SubschemaPair): void {
    for (const keyword in {
      ...(pair.baseline.schema as JsonObject),
      ...(pair.candidate.schema as JsonObject),
    }) {
      if (isAppliedKeyword(pair.candidate, keyword) && !compareKeyword(pair, keyword)) {
        pair.editedKeywords.push(keyword);
        markChanged(pair, keyword);
      }
    }
  }

  addPair(baseline.document.root, candidate.document.root);
  // Iterating a Map also visits the entries that are added meanwhile.
  pairs.forEach(comparePair);
  return findPair;
}
