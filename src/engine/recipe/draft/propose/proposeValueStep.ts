import type { StepAction } from '../../types';
import type { Proposal, ValueFinding } from '../types';
import { chooseDateFormat } from './chooseDateFormat';

/** Without a list of allowed values, the user would have to type a new value for each. */
const MAX_TYPED_VALUE_COUNT = 12;

function chooseAction(finding: ValueFinding): StepAction | null {
  const { field, conversion, expectedType, dateFormat, dateGroups, values, hasAllowedValues } =
    finding;
  if (dateFormat !== null && dateGroups.length > 0) {
    return { kind: 'date', field, from: chooseDateFormat(finding), to: dateFormat };
  }
  if (conversion !== null) {
    return { kind: 'convert', field, to: conversion };
  }
  const isMappable = hasAllowedValues || values.length <= MAX_TYPED_VALUE_COUNT;
  // These two steps list the values as undecided, so that their payloads stay unchanged.
  if (dateFormat !== null && !isMappable) {
    return { kind: 'date', field, from: null, to: dateFormat };
  }
  if (expectedType !== null && !hasAllowedValues && (!isMappable || finding.hasUnmappableValues)) {
    return { kind: 'convert', field, to: expectedType };
  }
  const mappings = values.map(({ text, respelling }) => ({ from: text, to: respelling }));
  return isMappable && mappings.length > 0 ? { kind: 'map', field, mappings } : null;
}

/** Proposes one step at most. What it leaves failing is found by the next round. */
export function proposeValueStep(finding: ValueFinding): Proposal[] {
  const { field, scope, count } = finding;
  const action = chooseAction(finding);
  return action === null ? [] : [{ step: { ...action, ...scope }, fields: [field], count }];
}
