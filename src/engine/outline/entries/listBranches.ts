import { getOrInsert } from '../../collections';
import { findTitle } from '../../diff/rows/words/formatField';
import { joinWords } from '../../diff/rows/words/phrases';
import type { JsonValue } from '../../json/types';
import type { SchemaDocument } from '../../schema/document/createSchemaDocument';
import { getKeywordValue } from '../../schema/document/getKeywordValue';
import { getNodePointer, type SchemaNode } from '../../schema/document/SchemaNode';
import { describeSchemas } from '../../schema/query/describeSchemas';
import { listNames } from '../../schema/query/keywordValues';
import { findReferenceTarget, findSubschema } from '../../schema/query/subschemas';
import { findDiscriminator } from '../../schema/unions/findDiscriminator';
import { resolveSchema, type SchemaUnion } from '../resolveSchema';
import { formatPlainValue } from '../words/formatValues';
import { findTypeName } from '../words/formatType';
import { getEntrySchema, linkEntry, type SchemaEntry } from './OutlineEntry';

/** A choice among schemas, and the member whose value makes it, if there is one. */
export type Choice = {
  discriminatorName: string | null;
  branches: { node: SchemaNode; values: JsonValue[] }[];
};

function getTargetPointer(document: SchemaDocument, node: SchemaNode): string {
  return getNodePointer(findReferenceTarget(document, node) ?? node);
}

/** OpenAPI's discriminator selects a branch of the union beside it, or else a subtype. */
function findMappedChoice(
  document: SchemaDocument,
  owner: SchemaNode,
  branches?: SchemaNode[],
): Choice | null {
  const discriminatorName = getKeywordValue(owner, 'propertyName');
  if (typeof discriminatorName !== 'string') {
    return null;
  }
  const mapped = new Map<string, Choice['branches'][number]>();
  for (const value of listNames([owner], 'mapping')) {
    const node = findSubschema(document, owner, 'mapping', value);
    if (node !== null && !owner.aliasValues?.includes(value)) {
      const pointer = getTargetPointer(document, node);
      getOrInsert(mapped, pointer, () => ({ node, values: [] })).values.push(value);
    }
  }
  return {
    discriminatorName,
    branches:
      branches?.map(node => ({
        node,
        values: mapped.get(getTargetPointer(document, node))?.values ?? [],
      })) ?? Array.from(mapped.values()),
  };
}

function findUnionChoice(document: SchemaDocument, union: SchemaUnion): Choice {
  const branches = union.branches.map(node => ({ node, values: [] as JsonValue[] }));
  const descriptions = union.branches.map(node => describeSchemas(document, [node]));
  const discriminator = findDiscriminator(document, branches, descriptions);
  discriminator?.branchesByValue.forEach((selected, value) =>
    selected.forEach(({ values }) => values.push(value)),
  );
  return { discriminatorName: discriminator?.name ?? null, branches };
}

export function listChoices(entry: SchemaEntry): Choice[] {
  const { document } = entry;
  const { parts, unions } = getEntrySchema(entry);
  const subtypeChoices = parts
    .filter(part => unions.every(({ owner }) => owner !== part))
    .flatMap(part => findMappedChoice(document, part) ?? []);
  return unions
    .map(
      union =>
        findMappedChoice(document, union.owner, union.branches) ?? findUnionChoice(document, union),
    )
    .concat(subtypeChoices);
}

/** Returns what tells a branch from the others: its discriminator values, its name or its title. */
export function findBranchName(
  document: SchemaDocument,
  { node, values }: Choice['branches'][number],
): string | null {
  if (values.length > 0) {
    return joinWords(values.map(formatPlainValue), 'or');
  }
  const { parts } = resolveSchema(document, [node]);
  return findTitle(node) ?? findTypeName(parts);
}

/** Lists the branches of the unions of `owner`, as children of `parent`. */
export function listBranches(parent: SchemaEntry, owner: SchemaEntry): SchemaEntry[] {
  const { document } = owner;
  const choices = listChoices(owner);
  return choices.flatMap(({ discriminatorName, branches }, choiceIndex) =>
    branches.map((branch, index): SchemaEntry => {
      const branchName = findBranchName(document, branch) ?? `Option ${index + 1}`;
      return {
        ...linkEntry(parent, `branch ${choiceIndex}.${index}`),
        kind: 'branch',
        name: branch.values.length > 0 ? `${discriminatorName} = ${branchName}` : branchName,
        document,
        nodes: [branch.node],
        pathStep: '',
        ownerParts: getEntrySchema(owner).parts,
        note: choices.length > 1 ? `Choice ${choiceIndex + 1} of ${choices.length}` : undefined,
      };
    }),
  );
}
