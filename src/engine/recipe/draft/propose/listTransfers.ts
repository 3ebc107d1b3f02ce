import { appendToken } from '../../../pointer/formatPointer';
import { findOnlyRespelling, isRespelling } from '../../../text/isRespelling';
import { convertValue } from '../../convertValue';
import type { RecipeStep, StepAction } from '../../types';
import { includesScope, listDestinationFields, listSourceFields } from '../stepFields';
import type { ObjectFinding, SourceMember, TargetMember } from '../types';
import { isRespelledAs, listPartGroups, measureSimilarity, SIMILARITY } from '../memberNames';

/** From this score on, the names of a transfer have something in common. */
export const MIN_RELATED_SCORE = SIMILARITY.sharedWord;
const NESTING_SCORE = (SIMILARITY.substring + SIMILARITY.respelling) / 2;
const TYPE_CHANGE_PENALTY = 0.1;

const SEPARATORS = [', ', ' ', ',', '/', ':', '-'];

/** One way to give the values of `sources` to `targets`. The higher `score`, the likelier it is. */
export type Transfer = {
  action: StepAction;
  sources: SourceMember[];
  targets: TargetMember[];
  score: number;
};

export function listMembers({ sources, targets }: Transfer): (SourceMember | TargetMember)[] {
  return [...sources, ...targets];
}

function acceptsType({ typeNames }: TargetMember, typeName: string): boolean {
  return (
    typeNames.length === 0 ||
    typeNames.some(name => name === typeName || (name === 'integer' && typeName === 'number'))
  );
}

function isNumberConversion({ typeName, strings }: SourceMember, target: TargetMember): boolean {
  return typeName === 'number'
    ? acceptsType(target, 'string')
    : acceptsType(target, 'number') &&
        strings.some(text => convertValue(JSON.stringify(text), 'number').kind === 'changed');
}

/** The least similarity of the names, and a bonus below 1 for the failures that it would fix. */
function scoreTransfer(sources: SourceMember[], targets: TargetMember[]): number {
  const similarities = sources.flatMap(source =>
    targets.map(target => measureSimilarity(source.name, target.name)),
  );
  const failureCount =
    sources.filter(source => source.isForbidden).length +
    targets.filter(target => target.isMissing).length;
  return Math.min(...similarities) + (failureCount + similarities.length) / 20;
}

/** A rename needs no choice when each of its names is the only respelling of the other. */
export function listDecidedRenames({ sources, targets }: ObjectFinding): [string, string][] {
  const oldNames = sources.filter(source => !source.isDeclared).map(source => source.name);
  const newNames = targets.filter(target => target.isNew).map(target => target.name);
  return oldNames.flatMap((oldName): [string, string][] => {
    const newName = findOnlyRespelling(oldName, newNames);
    const isMutual = newName !== null && findOnlyRespelling(newName, oldNames) === oldName;
    return isMutual && newName !== oldName ? [[oldName, newName]] : [];
  });
}

/** Lists a rename, and the moves into and out of an object that has a member with a similar name. */
function listMoves(field: string, source: SourceMember, target: TargetMember): Transfer[] {
  const sourceField = appendToken(field, source.name);
  const targetField = appendToken(field, target.name);
  const createMove = (from: string, to: string, score: number): Transfer => ({
    action: { kind: 'move', field: from, to },
    sources: [source],
    targets: [target],
    score,
  });
  const listSimilarNames = (names: string[], name: string): string[] =>
    names.filter(other => measureSimilarity(name, other) >= SIMILARITY.substring);
  const moves = [
    ...listSimilarNames(target.memberNames, source.name).map(name =>
      createMove(sourceField, appendToken(targetField, name), NESTING_SCORE),
    ),
    ...listSimilarNames(source.memberNames, target.name).map(name =>
      createMove(appendToken(sourceField, name), targetField, NESTING_SCORE),
    ),
  ];
  const score = scoreTransfer([source], [target]);
  const hasType = source.typeName === 'null' || acceptsType(target, source.typeName);
  if (hasType || score >= MIN_RELATED_SCORE || isNumberConversion(source, target)) {
    moves.push(createMove(sourceField, targetField, hasType ? score : score - TYPE_CHANGE_PENALTY));
  }
  return moves;
}

function listSplits(field: string, source: SourceMember, parts: TargetMember[]): Transfer[] {
  const separator = SEPARATORS.find(candidate => {
    const matches = source.strings.filter(text => text.split(candidate).length >= parts.length);
    return matches.length > source.strings.length / 2;
  });
  if (separator === undefined) {
    return [];
  }
  // "Lovelace, Ada" starts with the last name.
  const orders = separator === ', ' && parts.length === 2 ? [parts, [...parts].reverse()] : [parts];
  return orders.map(targets => ({
    action: {
      kind: 'split',
      field: appendToken(field, source.name),
      separator,
      into: targets.map(({ name }) => appendToken(field, name)),
    },
    sources: [source],
    targets,
    score: scoreTransfer([source], targets),
  }));
}

function createJoin(field: string, sources: SourceMember[], target: TargetMember): Transfer {
  const from = sources.map(({ name }) => appendToken(field, name));
  return {
    action: { kind: 'join', field: appendToken(field, target.name), separator: ' ', from },
    sources,
    targets: [target],
    score: scoreTransfer(sources, [target]),
  };
}

/** A member can still move into an object that is already there. */
function hasFreeTargets(field: string, { action, sources }: Transfer): boolean {
  const takenFields = sources[0].siblingNames.map(name => appendToken(field, name));
  return !listDestinationFields(action).some(destination => takenFields.includes(destination));
}

/** Lists the transfers between the members that no rename or step has settled, the likeliest first. */
export function listTransfers(finding: ObjectFinding, steps: RecipeStep[]): Transfer[] {
  const { field, scope } = finding;
  const settledFields = new Set([
    ...listDecidedRenames(finding).flatMap(names => names.map(name => appendToken(field, name))),
    ...steps
      .filter(step => includesScope(step, scope) && listDestinationFields(step).length > 0)
      .flatMap(step => listSourceFields(step).concat(listDestinationFields(step))),
  ]);
  const isOpen = ({ name }: { name: string }): boolean =>
    !settledFields.has(appendToken(field, name));
  const sources = finding.sources.filter(isOpen);
  const isLikelyTarget = (target: TargetMember): boolean => target.isNew || target.isMissing;
  const textTargets = finding.targets.filter(
    target => isOpen(target) && isLikelyTarget(target) && acceptsType(target, 'string'),
  );
  const textSources = sources.filter(source => source.typeName === 'string');
  const partGroups = listPartGroups(textTargets);

  const moves = sources.flatMap(source =>
    finding.targets
      .filter(({ name }) => name !== source.name)
      .filter(
        target =>
          isRespelledAs(source, target) ||
          (isOpen(target) && isLikelyTarget(target) && !source.isDeclared),
      )
      .flatMap(target => listMoves(field, source, target)),
  );
  const splits = textSources.flatMap(source =>
    partGroups.flatMap(parts => listSplits(field, source, parts)),
  );
  const joins = listPartGroups(textSources).flatMap(parts =>
    textTargets
      .filter(target => !parts.some(({ name }) => isRespelling(name, target.name)))
      .map(target => createJoin(field, parts, target)),
  );
  const isRelated = ({ score }: Transfer): boolean => score >= MIN_RELATED_SCORE;
  const relatedMembers = new Set(
    [...moves, ...splits, ...joins].filter(isRelated).flatMap(listMembers),
  );
  // Any two texts could be joined, which is worth offering only for members with nothing likelier.
  const textTransfers = [...splits, ...joins].filter(
    transfer =>
      isRelated(transfer) || !listMembers(transfer).some(member => relatedMembers.has(member)),
  );
  return [...moves, ...textTransfers]
    .filter(transfer => hasFreeTargets(field, transfer))
    .sort((left, right) => right.score - left.score);
}

/** Picks the likeliest of `transfers` that share no member. */
export function selectDisjointTransfers(transfers: Transfer[]): Transfer[] {
  const usedMembers = new Set<SourceMember | TargetMember>();
  return transfers.filter(transfer => {
    const members = listMembers(transfer);
    const isDisjoint = !members.some(member => usedMembers.has(member));
    if (isDisjoint) {
      members.forEach(member => usedMembers.add(member));
    }
    return isDisjoint;
  });
}
