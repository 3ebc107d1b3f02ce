// The steps that add, remove and move members. Each function handles one match of a step's field.

import { describeLocation } from '../../patch/OperationError';
import { getNodeText } from '../../patch/sourceTree';
import { isAncestor } from '../../pointer/parsePointer';
import { quoteText } from '../../text/clipText';
import type { Match } from '../../wildcards/listMatches';
import { readString } from '../valueTexts';
import type { Locator } from './compileLocator';
import { checkDestinations, listMissingParents, replaceMembers } from './destinations';
import { createMove, createRemoval, createWrite } from './operations';
import type { StepRun } from './StepRun';

export function setMissingMember(run: StepRun, match: Match, valueText: string | null): void {
  if (match.node || !match.parent?.childrenByKey) {
    return;
  }
  if (valueText === null) {
    run.reportUndecided(match, 'It is missing, and no value has been chosen for it.');
    return;
  }
  run.applyChange([], [match], () => run.apply(createWrite('add', match.tokens, valueText)));
}

export function removeField(run: StepRun, match: Match): void {
  if (match.node) {
    run.reportDiscarded(match, getNodeText(match.node));
    run.applyChange([match], [], () => run.apply(createRemoval(match.tokens)));
  }
}

export function moveMember(run: StepRun, source: Match, findDestination: Locator | null): void {
  const { node } = source;
  if (!node) {
    return;
  }
  if (findDestination === null) {
    run.reportUndecided(source, 'No new name has been chosen for it.');
    return;
  }
  const destination = findDestination(run, source);
  const isNesting = isAncestor(source.tokens, destination.tokens);
  const isDone = destination.node === node || (isNesting && destination.node);
  if (isDone || !checkDestinations(run, [source], [destination])) {
    return;
  }
  run.applyChange([source], [destination], () => {
    if (isNesting) {
      // RFC 6902, 4.4 forbids a move into the value itself.
      replaceMembers(run, [source], [destination], [getNodeText(node)]);
      return;
    }
    if (destination.parent === null) {
      for (const tokens of listMissingParents(run, destination.tokens)) {
        run.apply(createWrite('add', tokens, '{}'));
      }
    }
    run.apply(createMove(source.tokens, destination.tokens));
  });
}

export function splitMember(
  run: StepRun,
  source: Match,
  separator: string,
  findDestinations: Locator[],
): void {
  const valueText = source.node ? getNodeText(source.node) : 'null';
  if (valueText === 'null') {
    return;
  }
  const destinations = findDestinations.map(findDestination => findDestination(run, source));
  const isDone =
    destinations.every(({ node }) => node) &&
    destinations.some(
      ({ node, tokens }) => node === source.node || isAncestor(source.tokens, tokens),
    );
  if (isDone) {
    return;
  }
  const parts = readString(valueText)?.split(separator);
  if (parts === undefined) {
    run.reportUndecided(source, 'It is not text.');
  } else if (parts.length < destinations.length) {
    const reason = `It does not have ${destinations.length} parts separated by ${quoteText(separator)}.`;
    run.reportUndecided(source, reason);
  } else if (checkDestinations(run, [source], destinations)) {
    const rest = parts.splice(destinations.length - 1).join(separator);
    const valueTexts = parts.concat(rest).map(part => JSON.stringify(part));
    run.applyChange([source], destinations, () =>
      replaceMembers(run, [source], destinations, valueTexts),
    );
  }
}

export function joinMembers(
  run: StepRun,
  sources: Match[],
  separator: string,
  destination: Match,
): void {
  const isDone = sources.every(
    ({ node, tokens }) =>
      !node ||
      node === destination.node ||
      (destination.node && isAncestor(tokens, destination.tokens)),
  );
  if (isDone) {
    return;
  }
  const parts = sources.map(({ node }) => (node ? readString(getNodeText(node)) : null));
  const unusable = sources[parts.indexOf(null)];
  if (unusable) {
    const reason = `It is ${unusable.node ? 'not text' : 'missing'}, so ${describeLocation(destination.tokens)} cannot be joined.`;
    run.reportUndecided(unusable, reason);
  } else if (checkDestinations(run, sources, [destination])) {
    run.applyChange(sources, [destination], () =>
      replaceMembers(run, sources, [destination], [JSON.stringify(parts.join(separator))]),
    );
  }
}
