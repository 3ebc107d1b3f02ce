import { getNodeText } from '../../patch/sourceTree';
import { listMatches, type Match } from '../../wildcards/listMatches';
import { convertValue } from '../convertValue';
import { createValueMapper } from '../createValueMapper';
import { createDateReformatter } from '../dates/reformatDate';
import type {
  FieldPointer,
  RecipeStep,
  StepAction,
  StepCondition,
  ValueChange,
  ValueMapping,
} from '../types';
import { getValueKey } from '../valueTexts';
import { compileLocator, getTokens } from './compileLocator';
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

function applyValueChange(
  run: StepRun,
  match: Match,
  valueText: string,
  change: ValueChange,
): void {
  if (change.kind === 'undecided') {
    run.reportUndecided(match, change.reason);
  } else if (change.kind === 'changed') {
    if (change.isLossy) {
      run.reportDiscarded(match, valueText);
    }
    const replacement = createWrite('replace', match.tokens, change.valueText);
    run.applyChange([match], [match], () => run.apply(replacement));
  }
}

function createValueAction(changeValue: (valueText: string) => ValueChange): MatchAction {
  return (run, match) => {
    if (match.node) {
      const valueText = getNodeText(match.node);
      applyValueChange(run, match, valueText, changeValue(valueText));
    }
  };
}

function createMapAction(mappings: ValueMapping[]): MatchAction {
  const mapValue = createValueMapper(mappings);
  const targetKeys = new Set(mappings.flatMap(({ to }) => to ?? []).map(getValueKey));
  return (run, match) => {
    if (!match.node) {
      return;
    }
    const valueText = getNodeText(match.node);
    const change = mapValue(valueText);
    if (change.kind === 'changed' && !change.isLossy) {
      run.reportMapped(match, valueText, getValueKey(change.valueText));
    } else if (change.kind === 'unchanged' && targetKeys.has(getValueKey(valueText))) {
      run.reportPresentTarget(getValueKey(valueText));
    }
    applyValueChange(run, match, valueText, change);
  };
}

/** The action runs for each match of `field`. */
function compileAction(step: StepAction, field: FieldPointer): MatchAction {
  switch (step.kind) {
    case 'convert':
      return createValueAction(valueText => convertValue(valueText, step.to));
    case 'map':
      return createMapAction(step.mappings);
    case 'date':
      return createValueAction(createDateReformatter(step.from, step.to));
    case 'set':
      return (run, match) => setMissingMember(run, match, step.value);
    case 'remove':
      return removeField;
    case 'move': {
      const findDestination = step.to === null ? null : compileLocator(step.to, field);
      return (run, match) => moveMember(run, match, findDestination);
    }
    case 'split': {
      const findDestinations = step.into.map(pointer => compileLocator(pointer, field));
      return (run, match) => splitMember(run, match, step.separator, findDestinations);
    }
    case 'join': {
      const findDestination = compileLocator(step.field, field);
      const findSources = step.from.map(pointer => compileLocator(pointer, field));
      return (run, match) => {
        const sources = findSources.map(findSource => findSource(run, match));
        joinMembers(run, sources, step.separator, findDestination(run, match));
      };
    }
  }
}

function compileCondition(
  condition: StepCondition,
  field: FieldPointer,
): (run: StepRun, match: Match) => boolean {
  const findSubject = compileLocator(condition.field, field);
  const expectedKey = getValueKey(condition.equals);
  return (run, match) => {
    const { node } = findSubject(run, match);
    return node !== undefined && getValueKey(getNodeText(node)) === expectedKey;
  };
}

/** `step` has passed `findStepProblem`. Its condition reads the document as it was before it. */
export function compileStep(step: RecipeStep): (run: StepRun) => void {
  const field = step.kind === 'join' ? step.from[0] : step.field;
  const tokens = getTokens(field);
  const runAction = compileAction(step, field);
  const meetsCondition = step.where && compileCondition(step.where, field);
  return run => {
    const matches = listMatches(run.document.root, tokens, [], step.kind === 'remove');
    const selected = meetsCondition ? matches.filter(match => meetsCondition(run, match)) : matches;
    selected.forEach(match => runAction(run, match));
  };
}
