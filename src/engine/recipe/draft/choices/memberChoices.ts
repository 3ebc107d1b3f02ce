import type { JsonValue } from '../../../json/types';
import { appendToken } from '../../../pointer/formatPointer';
import { parsePointer } from '../../../pointer/parsePointer';
import { getLastToken } from '../../../pointer/splitPointer';
import { joinWithAnd } from '../../../text/joinWithAnd';
import { WILDCARD } from '../../../wildcards/listMatches';
import { previewRecipe } from '../../applyRecipe';
import type { RecipeStep, StepAction } from '../../types';
import {
  listMembers,
  listTransfers,
  selectDisjointTransfers,
  type Transfer,
} from '../propose/listTransfers';
import { listDestinationFields } from '../stepFields';
import type { ObjectFinding, SourceMember, StepChoice, TargetMember } from '../types';
import { formatName, formatValue } from './formatChoiceText';

const MAX_TRANSFER_CHOICE_COUNT = 6;

function listNames(members: { name: string }[]): string {
  return joinWithAnd(members.map(({ name }) => formatName(name)));
}

/** Runs a split or a join on strings of the corpus. */
function describeExample(objectField: string, { action, sources }: Transfer): string | null {
  const separator = action.kind === 'split' ? action.separator : '';
  const object = Object.fromEntries(
    sources.map(({ name, strings }) => [
      name,
      strings.find(text => text.includes(separator)) ?? '',
    ]),
  );
  const instance = (parsePointer(objectField) ?? []).reduceRight<JsonValue>(
    (child, token) => (token === WILDCARD ? [child] : { [token]: child }),
    object,
  );
  const result = previewRecipe(JSON.stringify(instance), { steps: [action] }, null);
  const example = result.ok ? result.steps[0].example : null;
  return (
    example &&
    [example.before, example.after]
      .map(values => joinWithAnd(values.map(({ valueText }) => formatValue(valueText))))
      .join(' → ')
  );
}

function describeTransfer({ action, sources, targets }: Transfer, namesSource: boolean): string {
  const subject = namesSource ? ` ${listNames(sources)}` : '';
  if (action.kind === 'join') {
    return `Join ${listNames(sources)} into ${listNames(targets)}`;
  }
  if (action.kind === 'split') {
    return `Split${subject} into ${listNames(targets)}`;
  }
  const [destination] = listDestinationFields(action);
  const addedDepth = destination.split('/').length - action.field.split('/').length;
  if (addedDepth < 0) {
    return `Move ${listNames(sources)}/${formatName(getLastToken(action.field))} to ${listNames(targets)}`;
  }
  return addedDepth > 0
    ? `Move${subject} to ${listNames(targets)}/${formatName(getLastToken(destination))}`
    : `Rename${subject} to ${listNames(targets)}`;
}

/** A transfer comes first if it leaves the other members their own likeliest ones. */
function listTransfersOf(
  finding: ObjectFinding,
  steps: RecipeStep[],
  member: SourceMember | TargetMember,
): Transfer[] {
  const transfers = listTransfers(finding, steps);
  return Array.from(new Set([...selectDisjointTransfers(transfers), ...transfers]))
    .filter(transfer => listMembers(transfer).includes(member))
    .slice(0, MAX_TRANSFER_CHOICE_COUNT);
}

function createTransferChoice(field: string, transfer: Transfer, namesSource: boolean): StepChoice {
  const { action, sources } = transfer;
  const detail =
    action.kind === 'move'
      ? `For example ${formatValue(sources[0].example)}`
      : describeExample(field, transfer);
  return { label: describeTransfer(transfer, namesSource), detail, step: action };
}

function createSetAction(field: string, name: string, value: string | null): StepAction {
  return { kind: 'set', field: appendToken(field, name), value };
}

export function createRemovalChoice(field: string): StepChoice {
  return {
    label: 'Remove it',
    detail: 'Its values are discarded',
    step: { kind: 'remove', field },
  };
}

/** For a member that the candidate forbids or no longer declares. */
export function listSourceChoices(
  finding: ObjectFinding,
  steps: RecipeStep[],
  source: SourceMember,
): StepChoice[] {
  const { field } = finding;
  const transfers = listTransfersOf(finding, steps, source);
  const choices = transfers.map(transfer => createTransferChoice(field, transfer, false));
  const missingTarget = transfers
    .flatMap(({ targets }) => targets)
    .find(target => target.isMissing);
  if (!source.isForbidden && missingTarget !== undefined) {
    const { name, defaultValue } = missingTarget;
    choices.push({
      label: `Keep it, and set ${formatName(name)}`,
      detail: defaultValue && `To its default, ${formatValue(defaultValue)}`,
      step: createSetAction(field, name, defaultValue),
    });
  }
  return [...choices, createRemovalChoice(appendToken(field, source.name))];
}

/** For a missing member. */
export function listTargetChoices(
  finding: ObjectFinding,
  steps: RecipeStep[],
  target: TargetMember,
): StepChoice[] {
  const { field } = finding;
  const transferChoices = listTransfersOf(finding, steps, target).map(transfer =>
    createTransferChoice(field, transfer, true),
  );
  const valueChoices = target.suggestedValues.map(value => ({
    label: `Set it to ${formatValue(value)}`,
    detail: null,
    step: createSetAction(field, target.name, value),
  }));
  return [...transferChoices, ...valueChoices];
}
