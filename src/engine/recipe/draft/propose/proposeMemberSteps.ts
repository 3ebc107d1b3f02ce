import { appendToken } from '../../../pointer/formatPointer';
import type { RecipeStep, StepAction } from '../../types';
import { isRespelledAs } from '../memberNames';
import { includesScope } from '../stepFields';
import type { ObjectFinding, Proposal, SourceMember, TargetMember } from '../types';
import {
  listDecidedRenames,
  listTransfers,
  MIN_RELATED_SCORE,
  selectDisjointTransfers,
  type Transfer,
} from './listTransfers';

/** True when one question about the transfer's source can stand for those about its members. */
function needsDecision({ sources, targets, score }: Transfer): boolean {
  const needsValue = targets.some(target => target.isMissing && target.defaultValue === null);
  return sources[0].isForbidden || (score >= MIN_RELATED_SCORE && needsValue);
}

/** Moves come first, so that a member that exists under another name never gets a default. */
export function proposeMemberSteps(finding: ObjectFinding, steps: RecipeStep[]): Proposal[] {
  const { scope, count } = finding;
  const getField = (name: string): string => appendToken(finding.field, name);
  const proposals: Proposal[] = [];
  const coveredNames = new Set<string>();

  function propose(action: StepAction, names: string[]): void {
    proposals.push({ step: { ...action, ...scope }, fields: names.map(getField), count });
    names.forEach(name => coveredNames.add(name));
  }

  function proposeUndecidedMove(source: SourceMember, members: { name: string }[]): void {
    const names = [source, ...members].map(({ name }) => name);
    propose({ kind: 'move', field: getField(source.name), to: null }, names);
  }

  const missingTargets = finding.targets.filter(target => target.isMissing);
  const renamedNames = new Set<string>();
  for (const [oldName, newName] of listDecidedRenames(finding)) {
    const fixesFailure =
      finding.sources.some(source => source.name === oldName && source.isForbidden) ||
      missingTargets.some(target => target.name === newName);
    if (fixesFailure) {
      propose({ kind: 'move', field: getField(oldName), to: getField(newName) }, [
        oldName,
        newName,
      ]);
      renamedNames.add(newName);
    }
  }

  // The user may have answered a question about a dropped member by keeping it.
  const hasSetStep = ({ name }: TargetMember): boolean =>
    steps.some(
      step => step.kind === 'set' && step.field === getField(name) && includesScope(step, scope),
    );
  const transfers = listTransfers(finding, steps).filter(
    transfer => needsDecision(transfer) && !transfer.targets.some(hasSetStep),
  );
  for (const { sources, targets } of selectDisjointTransfers(transfers)) {
    proposeUndecidedMove(sources[0], [...sources.slice(1), ...targets]);
  }
  for (const source of finding.sources.filter(({ name }) => !coveredNames.has(name))) {
    const respelledTargets = missingTargets.filter(
      target => isRespelledAs(source, target) && !hasSetStep(target),
    );
    if (source.isForbidden || respelledTargets.length > 0) {
      proposeUndecidedMove(source, respelledTargets);
    }
  }

  // After a rename, the next round finds the objects that still miss the member.
  for (const { name, defaultValue } of missingTargets) {
    if (defaultValue === null ? !coveredNames.has(name) : !renamedNames.has(name)) {
      propose({ kind: 'set', field: getField(name), value: defaultValue }, [name]);
    }
  }
  return proposals;
}
