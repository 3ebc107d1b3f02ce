import { getNodeText } from '../../patch/sourceTree';
import { parsePointer } from '../../pointer/parsePointer';
import { listMatches, type Match } from '../../wildcards/listMatches';
import { convertValue } from '../convertValue';
import { createValueMapper } from '../createValueMapper';
import { reformatDate } from '../dates/reformatDate';
import type { FieldPointer, RecipeStep, StepAction, StepCondition, ValueChange } from '../types';
import { getValueKey } from '../valueTexts';
import {
  joinMembers,
  moveMember,
  removeField,
  setMissingMember,
  splitMember,
} from './memberActions';
import { createWrite } from './operations';
import type { StepRun } from './StepRun';

type MatchAction = (run: StepRun, match: Match) => void;

function getTokens(pointer: FieldPointer): string[] {
  const tokens = parsePointer(pointer);
  if (tokens === null) {
    throw new Error(`pointer ${pointer} is malformed`);
  }
  return tokens;
}

function createValueAction(changeValue: (valueText: string) => ValueChange): MatchAction {
  return (run, match) => {
    if (!match.node) {
      return;
    }
    const valueText = getNodeText(match.node);
    const change = changeValue(valueText);
    if (change.kind === 'undecided') {
      run.reportUndecided(match, change.reason);
    } else if (change.kind === 'changed') {
      if (change.isLossy) {
        run.reportDiscarded(match, valueText);
      }
      const replacement = createWrite('replace', match.tokens, change.valueText);
      run.applyChange([match], [match], () => run.apply(replacement));
    }
  };
}

function compileAction(step: StepAction): MatchAction {
  switch (step.kind) {
    case 'convert':
      return createValueAction(valueText => convertValue(valueText, step.to));
    case 'map':
      return createValueAction(createValueMapper(step.mappings));
    case 'date':
      return createValueAction(valueText => reformatDate(valueText, step.from, step.to));
    case 'set':
      return (run, match) => setMissingMember(run, match, step.value);
    case 'remove':
      return removeField;
    case 'move': {
      const toTokens = step.to === null ? null : getTokens(step.to);
      return (run, match) => moveMember(run, match, toTokens);
    }
    case 'split': {
      const intoTokens = step.into.map(getTokens);
      return (run, match) => splitMember(run, match, step.separator, intoTokens);
    }
    case 'join': {
      const toTokens = getTokens(step.field);
      const fromTokens = step.from.map(getTokens);
      return (run, match) => {
        const sources = fromTokens.map(tokens => run.findPaired(tokens, match));
        joinMembers(run, sources, step.separator, toTokens);
      };
    }
  }
}

function compileCondition(condition: StepCondition): (run: StepRun, match: Match) => boolean {
  const tokens = getTokens(condition.field);
  const expectedKey = getValueKey(condition.equals);
  return (run, match) => {
    const { node } = run.findPaired(tokens, match);
    return node !== undefined && getValueKey(getNodeText(node)) === expectedKey;
  };
}

/** `step` has passed `findStepProblem`. Its condition reads the document as it was before it. */
export function compileStep(step: RecipeStep): (run: StepRun) => void {
  const tokens = getTokens(step.kind === 'join' ? step.from[0] : step.field);
  const runAction = compileAction(step);
  const meetsCondition = step.where && compileCondition(step.where);
  return run => {
    const matches = listMatches(run.document.root, tokens, [], step.kind === 'remove');
    const selected = meetsCondition ? matches.filter(match => meetsCondition(run, match)) : matches;
    selected.forEach(match => runAction(run, match));
  };
}
