import type { SchemaField } from './SchemaField';
import type { FieldEntry, FieldEntryList, FieldSurvey, SurveyedField } from './types';

/** A body of a large API reaches most of its components, along countless paths. */
export const MAX_UNSEEN_COUNT = 2000;
const FREQUENT_VALUE_COUNT = 6;

type SeenFields = Map<SchemaField, SurveyedField>;

function resolveFields(root: SchemaField, survey: FieldSurvey): SeenFields {
  const fieldsByPath = new Map<string | null, SchemaField>();
  const seenFields: SeenFields = new Map();
  for (const surveyed of survey) {
    const field = fieldsByPath.get(surveyed.parentPath)?.getChild(surveyed.step) ?? root;
    fieldsByPath.set(surveyed.path, field);
    seenFields.set(field, surveyed);
  }
  return seenFields;
}

/** Counts the objects whose members are the children of each field. */
function countObjects(seenFields: SeenFields): Map<SchemaField | null, number> {
  const objectCounts = new Map<SchemaField | null, number>();
  seenFields.forEach(({ statistics }, { owner }) => {
    const count = statistics.typeCounts.find(({ type }) => type === 'object')?.count ?? 0;
    objectCounts.set(owner, (objectCounts.get(owner) ?? 0) + count);
  });
  return objectCounts;
}

/** Lists the counted fields that are declared below `parents`, breadth first, up to one too many. */
function listUnseenFields(parents: SchemaField[], seenFields: SeenFields): SchemaField[] {
  const unseenFields: SchemaField[] = [];
  const queue = parents.slice();
  // The queue grows while it is iterated.
  for (const parent of queue) {
    for (const step of parent.listDeclaredSteps()) {
      const child = parent.getChild(step);
      if (!seenFields.has(child)) {
        queue.push(child);
        if (child.isCounted() && unseenFields.push(child) > MAX_UNSEEN_COUNT) {
          return unseenFields;
        }
      }
    }
  }
  return unseenFields;
}

/** Joins the fields of `survey`, which was made from an equal `root`, with the declared ones. */
export function listFieldEntries(root: SchemaField, survey: FieldSurvey): FieldEntryList {
  const seenFields = resolveFields(root, survey);
  const objectCounts = countObjects(seenFields);
  // Below any other field, one that the survey lacks may have been left out of it.
  const completeFields = [...seenFields.keys()].filter(
    field => !seenFields.get(field)?.hasOmittedChildren,
  );
  const unseenFields = listUnseenFields(
    [
      ...completeFields.filter(field => objectCounts.get(field)),
      ...completeFields.filter(field => !objectCounts.get(field)),
    ],
    seenFields,
  );

  function createEntry(field: SchemaField): FieldEntry {
    const statistics = seenFields.get(field)?.statistics;
    const values = statistics?.values ?? null;
    return {
      path: field.path,
      steps: field.listSteps(),
      declaredSides: field.declaredSides,
      isCounted: field.isCounted(),
      isDeclaredByBranches: statistics !== undefined && field.isDeclaredByBranches(),
      statistics: statistics
        ? {
            ...statistics,
            values: values && values.slice(0, FREQUENT_VALUE_COUNT),
            distinctCount: values && values.length,
          }
        : null,
      parentCount: typeof field.step === 'string' ? (objectCounts.get(field.parent) ?? 0) : 0,
      repeatedPath: field.owner === field ? null : field.owner.path,
    };
  }

  return {
    entries: [...seenFields.keys(), ...unseenFields.slice(0, MAX_UNSEEN_COUNT)].map(createEntry),
    areSeenFieldsTruncated: completeFields.length < seenFields.size,
    areUnseenFieldsTruncated: unseenFields.length > MAX_UNSEEN_COUNT,
  };
}
