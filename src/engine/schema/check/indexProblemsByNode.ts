import { getOrInsert } from '../../collections';
import type { SchemaDocument } from '../document/createSchemaDocument';
import type { SchemaNode } from '../document/SchemaNode';
import { listAppliedSubschemas } from '../query/subschemas';
import type { KeywordProblem } from './findKeywordProblems';

/** With this bound, the work grows with the document and not with the number of its problems. */
const MAX_PROBLEMS_PER_NODE = 20;

/** Returns the schemas that apply each subschema, directly or by reference. */
function indexUsersByNode(document: SchemaDocument): Map<SchemaNode, SchemaNode[]> {
  const usersByNode = new Map<SchemaNode, SchemaNode[]>();
  for (const node of document.nodes) {
    for (const subschema of listAppliedSubschemas(document, node)) {
      getOrInsert(usersByNode, subschema, () => []).push(node);
    }
  }
  return usersByNode;
}

/** Returns the first problems that each node reaches. A node that reaches none is absent. */
export function indexProblemsByNode(
  document: SchemaDocument,
  problems: KeywordProblem[],
): Map<SchemaNode, KeywordProblem[]> {
  const problemsByNode = new Map<SchemaNode, KeywordProblem[]>();
  if (problems.length === 0) {
    return problemsByNode;
  }
  const usersByNode = indexUsersByNode(document);
  for (const problem of problems) {
    const pendingNodes = [problem.node];
    for (let node = pendingNodes.pop(); node !== undefined; node = pendingNodes.pop()) {
      const reached = getOrInsert(problemsByNode, node, () => []);
      // The users of a node with a full list have full lists too.
      if (reached.length < MAX_PROBLEMS_PER_NODE && reached[reached.length - 1] !== problem) {
        reached.push(problem);
        usersByNode.get(node)?.forEach(user => pendingNodes.push(user));
      }
    }
  }
  return problemsByNode;
}
