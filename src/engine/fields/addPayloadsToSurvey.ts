import { listReachable } from '../collections';
import type { JsonValue } from '../json/types';
import { EMPTY_STATISTICS, StatisticsCollector } from './StatisticsCollector';
import type { Field, FieldSurvey, SurveyedField } from './types';
import { walkFields } from './walkFields';

/** Bounds an object whose keys are data. It counts the members that no schema declares. */
export const MAX_MEMBER_COUNT = 500;
export const MAX_FIELD_COUNT = 5000;

/** Without `countsValues`, the `values` of each field are null. */
type SurveyOptions = { maxDepth?: number; countsValues?: boolean };

type SurveyNode = {
  field: SurveyedField;
  collector: StatisticsCollector;
  children: SurveyNode[];
  depth: number;
  undeclaredCount: number;
};

/** Keeps the MAX_FIELD_COUNT fields that are nearest to the root. */
function flattenTree(root: SurveyNode): FieldSurvey {
  const nearestNodes = listReachable([root], node => node.children, MAX_FIELD_COUNT);
  const keptNodes = new Set(nearestNodes.slice(0, MAX_FIELD_COUNT));
  const survey: FieldSurvey = [];
  function addSubtree({ field, collector, children }: SurveyNode): void {
    const keptChildren = children.filter(child => keptNodes.has(child));
    survey.push({
      ...field,
      statistics: collector.getStatistics(),
      hasOmittedChildren: field.hasOmittedChildren || keptChildren.length < children.length,
    });
    for (const child of keptChildren) {
      addSubtree(child);
    }
  }
  addSubtree(root);
  return survey;
}

/** Returns `survey` with `instances` added, so that a corpus can be read in chunks. */
export function addPayloadsToSurvey(
  survey: FieldSurvey,
  root: Field,
  instances: JsonValue[],
  { maxDepth = Infinity, countsValues = true }: SurveyOptions = {},
): FieldSurvey {
  const nodesByPath = new Map<string | null, SurveyNode>();

  function addNode(field: SurveyedField): SurveyNode {
    const parent = nodesByPath.get(field.parentPath);
    const node = {
      field: { ...field },
      collector: new StatisticsCollector(field.statistics),
      children: [],
      depth: parent ? parent.depth + 1 : 0,
      undeclaredCount: 0,
    };
    if (parent) {
      parent.children.push(node);
      parent.undeclaredCount += field.isDeclared ? 0 : 1;
    }
    nodesByPath.set(field.path, node);
    return node;
  }

  /** Returns null for a field that is beyond a limit. */
  function addField({ path, parent, step, isDeclared }: Field): SurveyNode | null {
    const parentPath = parent && parent.path;
    const parentNode = nodesByPath.get(parentPath);
    if (parentNode && parentNode.depth >= maxDepth) {
      parentNode.field.hasOmittedChildren = true;
      return null;
    }
    if (parentNode && !isDeclared && parentNode.undeclaredCount >= MAX_MEMBER_COUNT) {
      parentNode.field.exceedsMemberLimit = true;
      return null;
    }
    const statistics = countsValues ? EMPTY_STATISTICS : { ...EMPTY_STATISTICS, values: null };
    const flags = { exceedsMemberLimit: false, hasOmittedChildren: false };
    return addNode({ path, parentPath, step, isDeclared, statistics, ...flags });
  }

  survey.forEach(addNode);
  instances.forEach((instance, payloadIndex) =>
    walkFields(root, instance, (field, value) => {
      const node = nodesByPath.get(field.path) ?? addField(field);
      node?.collector.addValue(value, payloadIndex);
      return node !== null;
    }),
  );
  const rootNode = nodesByPath.get(root.path);
  return rootNode ? flattenTree(rootNode) : [];
}
