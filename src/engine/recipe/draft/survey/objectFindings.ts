import { getOrInsert } from '../../../collections';
import { getJsonType } from '../../../json/values/getJsonType';
import { isJsonObject } from '../../../json/values/isJsonObject';
import { stringifyJson } from '../../../json/values/stringifyJson';
import { getLastToken, getParentPointer } from '../../../pointer/splitPointer';
import type { SchemaNode } from '../../../schema/document/SchemaNode';
import { listPossibleSchemasAt } from '../../../schema/query/childSchemas';
import { listKeywordValues, listNames, UNION_KEYWORDS } from '../../../schema/query/keywordValues';
import { clipText } from '../../../text/clipText';
import { isRespelling } from '../../../text/isRespelling';
import type { RecipeStep } from '../../types';
import { measureSimilarity, SIMILARITY } from '../memberNames';
import {
  includesScope,
  listDestinationFields,
  listSourceFields,
  listStepFields,
} from '../stepFields';
import type { ObjectFinding, TargetMember } from '../types';
import type { MemberFailure } from './createFailureLister';
import { describeTarget } from './describeTarget';
import { listSchemasOfError } from './errorSchemas';

/** An object that is used as a map can have any number of forbidden members. */
const MAX_SOURCE_COUNT = 60;
const MAX_STRING_COUNT = 8;
const MAX_EXAMPLE_LENGTH = 80;

const BRANCH_KEYWORDS = [
  ...UNION_KEYWORDS,
  'if',
  'discriminator',
  'dependentSchemas',
  'dependencies',
];

/** What the two schemas say about an object with a missing or a forbidden member. */
export type ObjectSchemas = {
  nodes: SchemaNode[];
  /** The names that the failing branch declares, in order. */
  branchNames: string[];
  /** The names that any branch declares. */
  candidateNames: Set<string>;
  baselineNames: Set<string>;
  requiredNames: Set<string>;
  /** Caches the similarity of each member's name to the failure's name. */
  similarities: Map<string, number>;
};

export function readObjectSchemas(
  { validator, error, pointer }: MemberFailure,
  baselineNodes: SchemaNode[],
): ObjectSchemas {
  const { document } = validator.compiler;

  const possibleNodes = listPossibleSchemasAt(document, getParentPointer(pointer));
  // Without branches they all apply, including those that the error's subschema is combined with.
  const hasBranches =
    error.union !== null ||
    BRANCH_KEYWORDS.some(keyword => listKeywordValues(possibleNodes, keyword).length > 0);
  const nodes = Array.from(
    new Set(listSchemasOfError(document, error).concat(hasBranches ? [] : possibleNodes)),
  );
  return {
    nodes,
    branchNames: listNames(nodes, 'properties'),
    candidateNames: new Set(listNames(possibleNodes, 'properties')),
    baselineNames: new Set(listNames(baselineNodes, 'properties')),
    requiredNames: new Set(listNames(nodes, 'required')),
    similarities: new Map(),
  };
}

export function createObjectFinding({ field, scope }: MemberFailure): ObjectFinding {
  const objectField = getParentPointer(field);
  return { kind: 'object', field: objectField, scope, count: 0, sources: [], targets: [] };
}

function addTarget(
  finding: ObjectFinding,
  failure: MemberFailure,
  { nodes, branchNames, baselineNames }: ObjectSchemas,
  name: string,
): TargetMember {
  const known = finding.targets.find(target => target.name === name);
  if (known !== undefined) {
    return known;
  }
  const isNew = !baselineNames.has(name);
  const target = { ...describeTarget(failure, nodes, name), isNew, isMissing: false };
  finding.targets.push(target);
  finding.targets.sort(
    (left, right) => branchNames.indexOf(left.name) - branchNames.indexOf(right.name),
  );
  return target;
}

function recordSource(
  finding: ObjectFinding,
  failure: MemberFailure,
  schemas: ObjectSchemas,
  name: string,
): void {
  const value = failure.object[name];
  let source = finding.sources.find(other => other.name === name);
  if (source === undefined) {
    // A respelling is never left out, because its target would then get a default.
    if (
      finding.sources.length >= MAX_SOURCE_COUNT &&
      schemas.similarities.get(name) !== SIMILARITY.respelling
    ) {
      return;
    }
    const isDeclared = schemas.candidateNames.has(name);
    source = {
      name,
      isForbidden: false,
      isDeclared,
      typeName: 'null',
      strings: [],
      siblingNames: schemas.branchNames,
      memberNames: [],
      example: '',
    };
    finding.sources.push(source);
    const isTarget = (other: string): boolean =>
      other !== name && (!schemas.baselineNames.has(other) || isRespelling(other, name));
    schemas.branchNames
      .filter(isTarget)
      .forEach(other => addTarget(finding, failure, schemas, other));
  }
  source.siblingNames = source.siblingNames.filter(other => Object.hasOwn(failure.object, other));
  if (failure.kind === 'forbidden') {
    Object.assign(source, { isForbidden: true, isDeclared: false });
  }
  if (source.typeName === 'null') {
    source.typeName = getJsonType(value);
    source.memberNames = isJsonObject(value) ? Object.keys(value).slice(0, MAX_SOURCE_COUNT) : [];
    source.example = clipText(stringifyJson(value), MAX_EXAMPLE_LENGTH);
  }
  if (typeof value === 'string' && source.strings.length < MAX_STRING_COUNT) {
    source.strings.push(clipText(value, MAX_EXAMPLE_LENGTH));
  }
}

/** True when `step` was to take a member from the object, and lists it as undecided instead. */
function isUndecidedBy(step: RecipeStep, { field, object, scope }: MemberFailure): boolean {
  const isPresent = (source: string): boolean =>
    getParentPointer(source) === getParentPointer(field) &&
    Object.hasOwn(object, getLastToken(source));
  return (
    listDestinationFields(step).length > 0 &&
    listStepFields(step).includes(field) &&
    includesScope(step, scope) &&
    listSourceFields(step).some(isPresent)
  );
}

export function recordMemberFailure(
  finding: ObjectFinding,
  failure: MemberFailure,
  schemas: ObjectSchemas,
  steps: RecipeStep[],
): void {
  if (steps.some(step => isUndecidedBy(step, failure))) {
    return;
  }
  finding.count++;
  if (failure.kind === 'forbidden') {
    recordSource(finding, failure, schemas, failure.name);
    return;
  }
  addTarget(finding, failure, schemas, failure.name).isMissing = true;
  const { candidateNames, requiredNames, similarities } = schemas;
  for (const name of Object.keys(failure.object)) {
    const similarity = getOrInsert(similarities, name, () => measureSimilarity(name, failure.name));
    const minSimilarity = requiredNames.has(name) ? SIMILARITY.respelling : SIMILARITY.substring;
    if (!candidateNames.has(name) || similarity >= minSimilarity) {
      recordSource(finding, failure, schemas, name);
    }
  }
}
