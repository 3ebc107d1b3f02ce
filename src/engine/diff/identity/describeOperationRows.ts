import type { OperationChange } from '../../api/diff/changes';
import { OPERATION_NOUNS } from '../../api/diff/compareLifecycle';
import type { LoadedDescription } from '../../api/loadDescription';
import { removeParameterNames } from '../../api/reading/readOperations';
import { getOrInsert } from '../../collections';
import type { Sides } from '../../schema/comparison/sides';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import type { ChangeDescription } from './createChangeDescriber';
import { createSchemaHasher, includeDefinitions, type SchemaHasher } from './createSchemaHasher';
import { type HashPart, hashParts, listSortedTexts } from './hashParts';
import { createLocator, removeIndexes } from './locations';

/** The keywords of the rows for an added or removed operation. */
const OPERATION_KEYWORDS = Object.values(OPERATION_NOUNS);

/** Returns one description for each of `rowChanges`, which are the changes of one row each. */
export function describeOperationRows(
  descriptions: Sides<LoadedDescription>,
  rowChanges: OperationChange[][],
): ChangeDescription[] {
  const locateInBaseline = createLocator(descriptions.baseline.description.root, () => '');
  const hashers = new Map<SchemaDocument, SchemaHasher>();

  /** No other row covers this schema, so all that it refers to is part of the change. */
  function describeAddedSchema({ finding: { addedSchema } }: OperationChange): HashPart {
    if (addedSchema === undefined) {
      return null;
    }
    const { document, findEntry } = descriptions.candidate.getSchemas(addedSchema.messageKind);
    const node = findEntry(addedSchema.pointer);
    const hasher = getOrInsert(hashers, document, () => createSchemaHasher(document));
    return node && includeDefinitions(hasher, hasher.hashSchema(node), () => true);
  }

  function formatLocation({ subject, finding }: OperationChange): string {
    const part = finding.part ?? [removeParameterNames(subject.field), finding.key ?? null];
    return JSON.stringify([removeIndexes(subject.pointer), finding.keyword, part]);
  }

  /**
   * They count so that adding a shared parameter to another operation differs. The side that lacks
   * a whole operation points at its path only while that has other methods, so those do not count.
   */
  function describeSourcePointers({ subject, finding }: OperationChange): HashPart {
    const { baseline, candidate } = subject.sourcePointers;
    return OPERATION_KEYWORDS.includes(finding.keyword)
      ? null
      : [locateInBaseline(baseline), removeIndexes(candidate)];
  }

  function formatValues(change: OperationChange): string {
    const { finding } = change;
    return JSON.stringify([
      describeSourcePointers(change),
      finding.wholeValues
        ? [finding.wholeValues.baseline, finding.wholeValues.candidate].map(listSortedTexts)
        : [finding.beforeText, finding.afterText],
      describeAddedSchema(change),
    ]);
  }

  return rowChanges.map(changes => ({
    locations: [hashParts(listSortedTexts(changes.map(formatLocation)))],
    values: [hashParts(listSortedTexts(changes.map(formatValues)))],
  }));
}
