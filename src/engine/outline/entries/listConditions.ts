import { quoteValue } from '../../diff/rows/words/phrases';
import type { SchemaNode } from '../../schema/document/SchemaNode';
import { listNames } from '../../schema/query/keywordValues';
import { findSubschema, listSubschemas } from '../../schema/query/subschemas';
import { describeCondition } from '../words/describeCondition';
import { listEnclosingParts } from './listFields';
import { getEntrySchema, linkEntry, type SchemaEntry } from './OutlineEntry';

type Condition = { kind: 'condition' | 'exclusion'; name: string; node: SchemaNode };

const DEPENDENCY_KEYWORDS = ['dependentSchemas', 'dependencies'];

/** Lists the schemas of `owner` that apply only sometimes or must fail, as children of `parent`. */
export function listConditions(parent: SchemaEntry, owner: SchemaEntry): SchemaEntry[] {
  const { document } = owner;
  const { parts } = getEntrySchema(owner);

  function describeTest(test: SchemaNode): string {
    const requiredNames = listNames(parts.concat(listEnclosingParts(owner)), 'required');
    return describeCondition(document, test, requiredNames) ?? 'a condition holds';
  }

  function listOutcomes(part: SchemaNode): Condition[] {
    return listSubschemas(document, part, 'if').flatMap(test => {
      const clause = describeTest(test);
      return ['then', 'else'].flatMap(keyword =>
        listSubschemas(document, part, keyword).map(node => ({
          kind: 'condition' as const,
          name: `${keyword === 'then' ? 'When' : 'Unless'} ${clause}`,
          node,
        })),
      );
    });
  }

  function listDependencies(part: SchemaNode): Condition[] {
    return DEPENDENCY_KEYWORDS.flatMap(keyword =>
      listNames([part], keyword).flatMap(name => {
        const node = findSubschema(document, part, keyword, name);
        return node ? { kind: 'condition', name: `When ${quoteValue(name)} is present`, node } : [];
      }),
    );
  }

  function listExclusions(part: SchemaNode): Condition[] {
    return listSubschemas(document, part, 'not').map(node => ({
      kind: 'exclusion',
      name: `Rejected when ${describeTest(node)}`,
      node,
    }));
  }

  return parts
    .flatMap(part => [...listOutcomes(part), ...listDependencies(part), ...listExclusions(part)])
    .map(({ kind, name, node }, index) => ({
      ...linkEntry(parent, `condition ${index}`),
      kind,
      name,
      document,
      nodes: [node],
      pathStep: '',
      ownerParts: parts,
    }));
}
