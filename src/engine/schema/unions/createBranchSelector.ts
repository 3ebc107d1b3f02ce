import type { JsonType, JsonValue } from '../../json/types';
import { getJsonType } from '../../json/values/getJsonType';
import { formatPointer } from '../../pointer/formatPointer';
import type { BranchSelection, KeywordContext, Reporter, Subschema } from '../evaluation/types';
import { formatAllowedValues, formatSchemaValue } from '../formatSchemaValue';
import { acceptsType } from '../query/describeSchemas';
import { formatTypeNames } from '../typeMasks';
import { createFitLister } from './createFitLister';
import { createTrialRunner } from './createTrialRunner';
import { findTags, readTagValue, type UnionTag } from './findTags';
import { listAlternatives, type Alternative } from './listAlternatives';
import { selectClosestBranch, type FlatUnion } from './selectClosestBranch';

/** Chooses the branch that `instance`, which fails them all, was meant for. */
export type BranchSelector = (instance: JsonValue, reporter: Reporter) => BranchSelection;

function formatTagMismatch({ path, branchesByValue }: UnionTag): string {
  const [key] = path;
  const location = path.length === 1 && typeof key === 'string' ? key : formatPointer(path);
  const values = formatAllowedValues(Array.from(branchesByValue.keys()));
  return `must have ${formatSchemaValue(location)} set to ${values}`;
}

function formatTypeMismatch(alternatives: Alternative[]): string {
  return `must be ${formatTypeNames(alternatives.flatMap(({ typeNames }) => typeNames ?? []))}`;
}

/** The selector narrows the union's alternatives by its tag or else by type, then takes the closest. */
export function createBranchSelector(
  { document, node, usesFastPaths }: KeywordContext,
  keyword: string,
  branches: Subschema[],
): BranchSelector {
  const alternatives = listAlternatives(
    document,
    branches.map(branch => branch.node),
  );
  const tags = findTags(document, alternatives);
  const union: FlatUnion = {
    keyword,
    branches,
    listBestFits: createFitLister(tags, usesFastPaths),
    runTrials: createTrialRunner({ node, keyword }, branches, usesFastPaths),
    usesFastPaths,
  };
  const tag = tags.length > 0 && !tags[0].isWeak ? tags[0] : null;

  const alternativesByType: Partial<Record<JsonType, Alternative[]>> = {};
  let tagMessage: string | undefined;
  let typeMessage: string | undefined;

  return (instance, reporter) => {
    const type = getJsonType(instance);
    const typeMatches = (alternativesByType[type] ??= alternatives.filter(alternative =>
      acceptsType(alternative, type),
    ));
    if (typeMatches.length === 0) {
      return (typeMessage ??= formatTypeMismatch(alternatives));
    }
    const value = tag === null ? undefined : readTagValue(instance, tag);
    if (tag === null || value === undefined) {
      return selectClosestBranch(union, typeMatches, instance, reporter);
    }
    const tagMatches =
      tag.branchesByValue.get(value) ??
      typeMatches.filter(alternative => !tag.valuesByBranch.has(alternative));
    return tagMatches.length === 0
      ? (tagMessage ??= formatTagMismatch(tag))
      : selectClosestBranch(union, tagMatches, instance, reporter);
  };
}
