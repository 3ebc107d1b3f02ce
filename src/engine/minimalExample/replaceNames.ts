import { getOrInsert } from '../collections';
import { listSubstitutions } from '../counterexamples/instances/visitStrings';
import { testPattern } from '../pattern/compilePattern';
import { generateMatchingText } from '../pattern/generateMatchingText';
import { createPatternCompiler } from '../schema/createPatternCompiler';
import { listNames } from '../schema/query/keywordValues';
import { applyPlaceholders } from './applyPlaceholders';
import { createPlaceholderLister } from './createPlaceholderLister';
import { listNodes, type ExampleNode, type NodeEdit } from './ExampleNode';
import type { Reduction } from './Reduction';
import type { Reducing } from './types';

const MAX_NAMES_PER_MEMBER = 4;
const STEPS_PER_PATTERN = 500;
const MIN_MATCHING_LENGTH = 4;

/** The names that the members of one object have or are offered, and how many were offered some. */
type ObjectNames = { takenNames: Set<unknown>; memberCount: number };

/** Replaces the undeclared member names. Returns the nodes that the steps did not suffice for. */
export function* replaceNames(reduction: Reduction): Reducing<Set<ExampleNode>> {
  const listPlaceholders = createPlaceholderLister(reduction);
  const compilePattern = createPatternCompiler();
  const namesByObject = new Map<ExampleNode, ObjectNames>();

  function listMatchingNames(pattern: string, variant: number): string[] {
    reduction.spendSteps(STEPS_PER_PATTERN);
    const text =
      generateMatchingText(pattern, { minLength: MIN_MATCHING_LENGTH + variant }) ??
      generateMatchingText(pattern);
    return text === null ? [] : [text].concat(listSubstitutions(text));
  }

  /** The names match the same `patternProperties` as `name`, so the same subschemas apply. */
  function listSimilarNames(parent: ExampleNode, name: string, variant: number): string[] {
    const location = parent.getLocation();
    const patterns = listNames(location.nodes, 'patternProperties');
    const listMatches = (text: string): string[] =>
      patterns.filter(pattern => testPattern(compilePattern(pattern), text));
    const matches = listMatches(name);
    const names = [
      `key${variant + 1}`,
      ...(listPlaceholders(location.getNameLocation(), name, variant) as string[]),
      ...matches.flatMap(pattern => listMatchingNames(pattern, variant)),
    ];
    return names.filter(other => listMatches(other).join() === matches.join());
  }

  function listEdits(node: ExampleNode): NodeEdit[] {
    const parent = node.parent as ExampleNode;
    const { declaredNames } = parent.getLocation();
    const object = getOrInsert(namesByObject, parent, () => ({
      takenNames: new Set(parent.listChildren().map(child => child.key)),
      memberCount: 0,
    }));
    const names = listSimilarNames(parent, String(node.key), object.memberCount++)
      .filter(
        name => name === node.key || !(object.takenNames.has(name) || declaredNames.has(name)),
      )
      .slice(0, MAX_NAMES_PER_MEMBER);
    names.forEach(name => object.takenNames.add(name));
    return names.map(name => ({ name }));
  }

  const members = listNodes(reduction.root).filter(node => node.hasUndeclaredName());
  return yield* applyPlaceholders(reduction, members, listEdits);
}
