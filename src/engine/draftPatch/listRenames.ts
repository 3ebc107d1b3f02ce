import type { JsonObject } from '../json/types';
import { isJsonObject } from '../json/values/isJsonObject';
import { appendToken } from '../pointer/formatPointer';
import { getValueAtPointer } from '../pointer/getValueAtPointer';
import { listPossibleSchemasAt } from '../schema/query/childSchemas';
import { listNames } from '../schema/query/keywordValues';
import { listOtherSchemas, listSchemasOfError } from './contextSchemas';
import { findOnlyRespelling, isRespelling } from '../text/isRespelling';
import { listRespelledNames } from './missingMembers';
import type { Fix, FixContext } from './types';

const MAX_RENAME_CHOICE_COUNT = 6;

type Rename = { oldName: string; newName: string };

/** `moves` has one item when `isUnambiguous`. Otherwise they are choices, the likeliest first. */
type Renames = { isUnambiguous: boolean; moves: Fix[] };

/** The member that an error concerns: the forbidden `oldName`, or the missing `newName`. */
type RenamedMember = { oldName: string } | { newName: string };

/** Lists the names that only one of the two schemas declares at the object. */
function listChangedNames(
  context: FixContext,
  { objectPointer, object }: { objectPointer: string; object: JsonObject },
  member: RenamedMember,
): { oldNames: string[]; newNames: string[] } {
  const otherNames = new Set(listNames(listOtherSchemas(context, objectPointer), 'properties'));
  const ownSchemas = listPossibleSchemasAt(context.document, objectPointer);
  const ownNames = new Set(listNames(ownSchemas, 'properties'));
  if ('oldName' in member) {
    // The error's subschemas leave out the names of other union branches.
    const branchNames = listNames(listSchemasOfError(context), 'properties');
    const newNames = branchNames.filter(
      name => name !== member.oldName && ownNames.has(name) && !otherNames.has(name),
    );
    return { oldNames: [member.oldName], newNames };
  }
  const similarNames = listRespelledNames(object, member.newName);
  const sourceNames = new Set([...otherNames, ...similarNames]);
  return {
    oldNames: Array.from(sourceNames).filter(name => !ownNames.has(name)),
    newNames: Array.from(new Set(ownNames).add(member.newName)).filter(
      name => !otherNames.has(name),
    ),
  };
}

/** A rename is unambiguous only when each of its names is the only respelling of the other. */
export function listRenames(
  context: FixContext,
  objectPointer: string,
  member: RenamedMember,
): Renames {
  const object = getValueAtPointer(context.instance, objectPointer);
  if (!isJsonObject(object)) {
    return { isUnambiguous: false, moves: [] };
  }
  const { oldNames, newNames } = listChangedNames(context, { objectPointer, object }, member);
  const isPending = ({ oldName, newName }: Rename): boolean =>
    Object.hasOwn(object, oldName) && !Object.hasOwn(object, newName);
  const getSimilarity = ({ oldName, newName }: Rename): number =>
    Number(isRespelling(oldName, newName));
  const convertToMove = ({ oldName, newName }: Rename): Fix => ({
    op: 'move',
    from: appendToken(objectPointer, oldName),
    path: appendToken(objectPointer, newName),
  });

  const renames = newNames
    .filter(newName => 'oldName' in member || newName === member.newName)
    .flatMap(newName => oldNames.map(oldName => ({ oldName, newName })))
    // An old name that has its respelling is no choice for another new name.
    .filter(({ oldName, newName }) =>
      [null, newName].includes(findOnlyRespelling(oldName, newNames)),
    )
    .filter(rename => isPending(rename) || !context.isForOnePayload);
  const unambiguousRename = renames.find(
    rename =>
      isPending(rename) &&
      findOnlyRespelling(rename.oldName, newNames) === rename.newName &&
      findOnlyRespelling(rename.newName, oldNames) === rename.oldName,
  );
  if (unambiguousRename !== undefined) {
    return { isUnambiguous: true, moves: [convertToMove(unambiguousRename)] };
  }
  if ('newName' in member) {
    // A respelled member can hold the missing value even if its name did not change in the schema.
    const { newName } = member;
    const unlistedNames = listRespelledNames(object, newName).filter(
      oldName => !renames.some(rename => rename.oldName === oldName),
    );
    renames.push(...unlistedNames.map(oldName => ({ oldName, newName })));
  }
  renames.sort((left, right) => getSimilarity(right) - getSimilarity(left));
  return {
    isUnambiguous: false,
    moves: renames.slice(0, MAX_RENAME_CHOICE_COUNT).map(convertToMove),
  };
}
