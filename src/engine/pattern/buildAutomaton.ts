import type { AST } from '@eslint-community/regexpp';
import { hasModifiers, type ParsedPattern } from './parsePattern';

type AutomatonNode =
  | { kind: 'accept' }
  | { kind: 'character'; regExp: RegExp; next: number }
  | { kind: 'assertion'; bit: number; isNegated: boolean; next: number }
  | { kind: 'split'; targets: number[] };

/** A condition on a position of the text. */
type PositionAssertion =
  { kind: 'start' | 'end' | 'word' } | { kind: 'lookaround'; automaton: Automaton };

/** A nondeterministic finite automaton. Nodes refer to each other by their index in `nodes`. */
export type Automaton = {
  nodes: AutomatonNode[];
  startIndex: number;
  /** The assertion at index `i` has the bit `1 << i`. */
  assertions: PositionAssertion[];
  isBackward: boolean;
  isUnicode: boolean;
};

/** Counted repetitions are unrolled, so a short pattern can need many elements. */
const MAX_ELEMENT_COUNT = 30_000;
const MAX_ASSERTION_COUNT = 30;
const ACCEPT_INDEX = 0;

/** Thompson's construction. Returns null for a backreference, modifiers or an exceeded limit. */
export function buildAutomaton(pattern: ParsedPattern): Automaton | null {
  let elementCount = 0;
  let isSupported = true;

  function buildForBody(body: AST.Alternative[], isBackward: boolean): Automaton {
    const nodes: AutomatonNode[] = [{ kind: 'accept' }];
    const assertions: PositionAssertion[] = [];
    const bitsBySource = new Map<string, number>();

    function addNode(node: AutomatonNode): number {
      return nodes.push(node) - 1;
    }

    function createAssertion(node: AST.Assertion): PositionAssertion {
      if (node.kind !== 'lookahead' && node.kind !== 'lookbehind') {
        return { kind: node.kind };
      }
      // One backward scan finds every position at which the body of a lookahead can start.
      const automaton = buildForBody(node.alternatives, node.kind === 'lookahead');
      return { kind: 'lookaround', automaton };
    }

    function addAssertion(node: AST.Assertion, next: number): number {
      let bit = bitsBySource.get(node.raw);
      if (bit === undefined) {
        bit = 1 << assertions.length;
        bitsBySource.set(node.raw, bit);
        assertions.push(createAssertion(node));
        isSupported &&= assertions.length <= MAX_ASSERTION_COUNT;
      }
      return addNode({ kind: 'assertion', bit, isNegated: 'negate' in node && node.negate, next });
    }

    function addDisjunction(alternatives: AST.Alternative[], next: number): number {
      const targets = alternatives.map(({ elements }) =>
        (isBackward ? elements : elements.slice().reverse()).reduce(
          (successor, element) => addElement(element, successor),
          next,
        ),
      );
      return targets.length === 1 ? targets[0] : addNode({ kind: 'split', targets });
    }

    function addRepetition({ element, min, max }: AST.Quantifier, next: number): number {
      let start = next;
      if (max === Infinity) {
        const targets = [next];
        start = addNode({ kind: 'split', targets });
        targets.push(addElement(element, start));
      } else {
        for (let count = min; count < max && isSupported; count++) {
          start = addNode({ kind: 'split', targets: [next, addElement(element, start)] });
        }
      }
      for (let count = 0; count < min && isSupported; count++) {
        start = addElement(element, start);
      }
      return start;
    }

    /** Returns the index of the node that matches `element` and continues at `next`. */
    function addElement(element: AST.Element, next: number): number {
      elementCount++;
      if (
        elementCount > MAX_ELEMENT_COUNT ||
        element.type === 'Backreference' ||
        hasModifiers(element)
      ) {
        isSupported = false;
        return next;
      }
      switch (element.type) {
        case 'Assertion':
          return addAssertion(element, next);
        case 'Quantifier':
          return addRepetition(element, next);
        case 'Group':
        case 'CapturingGroup':
          return addDisjunction(element.alternatives, next);
        default:
          return addNode({ kind: 'character', regExp: pattern.getCharacterRegExp(element), next });
      }
    }

    const startIndex = addDisjunction(body, ACCEPT_INDEX);
    return { nodes, startIndex, assertions, isBackward, isUnicode: pattern.isUnicode };
  }

  const automaton = buildForBody(pattern.alternatives, false);
  return isSupported ? automaton : null;
}
