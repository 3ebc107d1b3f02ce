import type { AST } from '@eslint-community/regexpp';
import {
  areFirstSetsDisjoint,
  createFirstSetFinder,
  EMPTY_FIRST_SET,
  type FirstSet,
  uniteFirstSets,
} from './firstSets';
import { hasModifiers, type ParsedPattern } from './parsePattern';

/** Upper bounds for one part of a pattern, entered once and backtracked to exhaustion. */
type Cost = {
  stepCount: number;
  /** How often the rest of the pattern is entered and does not fail on its first character. */
  exitCount: number;
};

/** First sets describe left-to-right matching, so they do not apply inside a lookbehind. */
type Context = { followSet: FirstSet; isBackward: boolean };

function isAnchoredAtStart(alternative: AST.Alternative): boolean {
  const element: AST.Element | undefined = alternative.elements[0];
  if (element?.type === 'Group' || element?.type === 'CapturingGroup') {
    return !hasModifiers(element) && element.alternatives.every(isAnchoredAtStart);
  }
  return element?.type === 'Assertion' && element.kind === 'start';
}

function isInRepetition({ parent }: AST.Node): boolean {
  return (
    parent !== null && ((parent.type === 'Quantifier' && parent.max > 1) || isInRepetition(parent))
  );
}

/**
 * Hermes resets a group's iteration count when an outer repetition enters it again, and does not
 * restore the count on backtracking. There `(/([a-z]+)?)+` backtracks like `(/([a-z]+)*)+`.
 */
function getEffectiveMax(quantifier: AST.Quantifier): number {
  const isGroup = 'alternatives' in quantifier.element;
  return isGroup && isInRepetition(quantifier) ? Infinity : quantifier.max;
}

/** An upper bound on the steps that a backtracking engine takes on a text of `textLength`. */
export function estimateSteps(pattern: ParsedPattern, textLength: number): number {
  const { alternatives } = pattern;
  const { findForAlternative, findForElement } = createFirstSetFinder(pattern);

  function estimateSequence({ elements }: AST.Alternative, context: Context): Cost {
    const { isBackward } = context;
    let { followSet } = context;
    let stepCount = 1;
    let exitCount = 1;
    // From the element that runs last to the one that runs first.
    for (const element of isBackward ? elements : elements.slice().reverse()) {
      const cost = estimateElement(element, { followSet, isBackward });
      stepCount = cost.stepCount + cost.exitCount * stepCount;
      exitCount *= cost.exitCount;
      const isEnd = element.type === 'Assertion' && element.kind === 'end';
      followSet = isEnd ? EMPTY_FIRST_SET : findForElement(element, followSet);
    }
    return { stepCount, exitCount };
  }

  function estimateDisjunction(branches: AST.Alternative[], context: Context): Cost {
    let stepCount = 0;
    let totalExitCount = 0;
    let maxExitCount = 0;
    let precedingSet = EMPTY_FIRST_SET;
    let isDeterministic = !context.isBackward;
    for (const branch of branches) {
      const cost = estimateSequence(branch, context);
      const firstSet = findForAlternative(branch);
      stepCount += cost.stepCount;
      totalExitCount += cost.exitCount;
      maxExitCount = Math.max(maxExitCount, cost.exitCount);
      isDeterministic &&= areFirstSetsDisjoint(precedingSet, firstSet);
      precedingSet = uniteFirstSets(precedingSet, firstSet);
    }
    return { stepCount, exitCount: isDeterministic ? maxExitCount : totalExitCount };
  }

  function estimateRepetition(quantifier: AST.Quantifier, context: Context): Cost {
    const { element, min } = quantifier;
    const max = getEffectiveMax(quantifier);
    const { followSet, isBackward } = context;
    const bodySet = findForElement(element, null);
    const bodyFollowSet = max > 1 ? uniteFirstSets(bodySet, followSet) : followSet;
    const body = estimateElement(element, { followSet: bodyFollowSet, isBackward });
    // Only the first `min` iterations can be empty (ECMA-262, RepeatMatcher).
    const iterationCount = Math.max(1, Math.min(max, min + textLength));
    const entryCount = body.exitCount === 1 ? 1 : body.exitCount ** (iterationCount - 1);
    const isDeterministic = !isBackward && areFirstSetsDisjoint(bodySet, followSet);
    const stopCount = isDeterministic ? 1 : Math.min(max - min, textLength) + 1;
    return {
      stepCount: iterationCount * entryCount * (body.stepCount + 1),
      exitCount: entryCount * body.exitCount * stopCount,
    };
  }

  function estimateElement(element: AST.Element, context: Context): Cost {
    if (element.type === 'Quantifier') {
      return estimateRepetition(element, context);
    }
    if (element.type === 'Group' || element.type === 'CapturingGroup') {
      return estimateDisjunction(element.alternatives, context);
    }
    if (element.type === 'Assertion' && 'alternatives' in element) {
      const isBackward = element.kind === 'lookbehind';
      const body = estimateDisjunction(element.alternatives, {
        followSet: EMPTY_FIRST_SET,
        isBackward,
      });
      return { stepCount: body.stepCount, exitCount: 1 };
    }
    return { stepCount: element.type === 'Backreference' ? textLength + 1 : 1, exitCount: 1 };
  }

  return alternatives.reduce((totalStepCount, alternative) => {
    const cost = estimateSequence(alternative, { followSet: EMPTY_FIRST_SET, isBackward: false });
    const startCount = isAnchoredAtStart(alternative) ? 1 : textLength + 1;
    return totalStepCount + startCount * cost.stepCount;
  }, 0);
}

const REPEATED_GROUP_OR_BACKREFERENCE = /\)[*+{]|\\[1-9k]/;

/** A coarse bound for a pattern that `parsePattern` refuses. Escaped operators only raise it. */
export function estimateUnparsedSteps(source: string, textLength: number): number {
  if (REPEATED_GROUP_OR_BACKREFERENCE.test(source)) {
    return Infinity;
  }
  const repetitionCount = source.match(/[*+]|\{\d+,/g)?.length ?? 0;
  const choiceCount = source.match(/[?|]/g)?.length ?? 0;
  const startCount = source.startsWith('^') && !source.includes('|') ? 1 : textLength + 1;
  const pathCount = (textLength + 1) ** repetitionCount * 2 ** choiceCount;
  return startCount * pathCount * (source.length + (source.includes('{') ? textLength : 0));
}
