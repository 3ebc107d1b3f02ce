import { testPattern } from '../../pattern/compilePattern';
import type { SchemaSide } from '../types';
import { CHANGES } from './effects';
import { getEvaluationEffect, getRestSlot } from './evaluationTracking';
import { mapSides, mergeNames, type Sides } from './sides';
import type { KeywordSlot, PairBuilder, Selector } from './types';
import { createBooleanNode, getPresence, getSlot, getSlotNode, listViewKeys } from './views';

/** Returns the side that lacks a value, or null when both have one. */
function findAbsentSide({ baseline, candidate }: Sides<KeywordSlot>): SchemaSide | null {
  if (baseline.value === undefined) {
    return 'baseline';
  }
  return candidate.value === undefined ? 'candidate' : null;
}

/** True for a declared property that is `readOnly` in a request, or `writeOnly` in a response. */
function isExcluded({ owner, key, value }: KeywordSlot): boolean {
  return value !== undefined && (owner.excludedNames?.has(key as string) ?? false);
}

/** An excluded property is no part of this kind of message, so it is listed like an absent one. */
function compareExcludedProperty(
  builder: PairBuilder,
  slots: Sides<KeywordSlot>,
  name: string,
): void {
  const listedSlots = mapSides(slots, slot =>
    isExcluded(slot) ? { ...slot, value: undefined } : slot,
  );
  if (listedSlots.baseline.value !== undefined || listedSlots.candidate.value !== undefined) {
    const nodes = mapSides(slots, (slot, side) => getSlotNode(builder.views[side], slot));
    builder.addEdge({ slots: listedSlots, nodes, selector: { kind: 'member', name } });
  }
}

/** A name or pattern that one side does not declare is compared with what applied there instead. */
export function compareMembers(builder: PairBuilder): void {
  const { views, tracking } = builder;
  const names = mapSides(views, view => listViewKeys(view, 'properties'));
  const patterns = mapSides(views, view => listViewKeys(view, 'patternProperties'));
  const restSlots = mapSides(views, view =>
    getRestSlot(views, view, 'additionalProperties', 'unevaluatedProperties'),
  );
  const hasRest = getPresence(restSlots);

  function testName(pattern: string, name: string): boolean | null {
    return testPattern(views.baseline.schema.compilePattern(pattern), name);
  }

  function isDeclared(side: SchemaSide, name: string): boolean {
    return (
      getSlot(views[side], 'properties', name).value !== undefined ||
      patterns[side].some(pattern => testName(pattern, name))
    );
  }

  /** With `usesRest`, the side without a value has its `additionalProperties`, and else `true`. */
  function addMemberEdge(slots: Sides<KeywordSlot>, selector: Selector, usesRest: boolean): void {
    const isPresent = getPresence(slots);
    const nodes = mapSides(views, (view, side) =>
      isPresent[side] || usesRest
        ? getSlotNode(view, isPresent[side] ? slots[side] : restSlots[side])
        : createBooleanNode(view, true),
    );
    const evaluates = mapSides(isPresent, (value, side) => value || !usesRest || hasRest[side]);
    const evaluationEffect = getEvaluationEffect(tracking.members, evaluates);
    builder.addEdge({ slots, selector, nodes, evaluationEffect });
  }

  function compareProperty(name: string): void {
    const slots = builder.getSlots('properties', name);
    if (isExcluded(slots.baseline) || isExcluded(slots.candidate)) {
      return compareExcludedProperty(builder, slots, name);
    }
    const absentSide = findAbsentSide(slots);
    if (absentSide === null) {
      return builder.addEdge({ slots, selector: { kind: 'member', name } });
    }
    if (patterns[absentSide].some(pattern => testName(pattern, name) === null)) {
      return builder.addChange(slots, CHANGES, name);
    }
    addMemberEdge(slots, { kind: 'member', name }, !isDeclared(absentSide, name));
  }

  function comparePattern(pattern: string): void {
    const slots = builder.getSlots('patternProperties', pattern);
    const absentSide = findAbsentSide(slots);
    const createSelector = (isIncluded: (name: string) => boolean): Selector => ({
      kind: 'members',
      pattern,
      matchesName: name => testName(pattern, name) !== false && isIncluded(name),
    });
    if (absentSide === null) {
      return builder.addEdge({ slots, selector: createSelector(() => true) });
    }
    const undeclaredNames = createSelector(name => !isDeclared(absentSide, name));
    addMemberEdge(slots, undeclaredNames, true);
    const canOverlap =
      patterns[absentSide].length > 0 ||
      names[absentSide].some(name => testName(pattern, name) !== false);
    if (canOverlap) {
      const declaredNames = createSelector(name => isDeclared(absentSide, name));
      addMemberEdge(slots, declaredNames, false);
    }
  }

  mergeNames(names).forEach(compareProperty);
  mergeNames(patterns).forEach(comparePattern);
  if (hasRest.baseline || hasRest.candidate) {
    const matchesName = (name: string): boolean =>
      !isDeclared('baseline', name) && !isDeclared('candidate', name);
    addMemberEdge(restSlots, { kind: 'members', pattern: null, matchesName }, true);
  }
}
