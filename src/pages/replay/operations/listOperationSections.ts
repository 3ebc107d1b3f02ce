import { formatCount } from '../../../models/formatCount';
import type { RunFindings, RunOperation } from '../../../models/replay';
import { SEVERITIES } from '../../../models/severities';
import type { OperationGroup } from '../../../store/state/navigationTypes';
import { createWordMatcher } from '../../shared/search/createWordMatcher';
import type { BodyResults } from './groupResultsByBody';

export type OperationItem =
  | { kind: 'body'; body: BodyResults }
  | { kind: 'uncovered'; operation: RunOperation }
  | { kind: 'fault'; operation: RunOperation; fault: NonNullable<RunOperation['fault']> };

type OperationSection = { title: string; group: OperationGroup; items: OperationItem[] };

/** The titles of the sections and of their chips. */
export type CoverageLabels = Record<'covered' | 'uncovered' | 'changed' | 'others', string>;

const TRAFFIC_LABELS: CoverageLabels = {
  covered: 'With traffic',
  uncovered: 'Without',
  changed: 'Changed, without traffic',
  others: 'Others without traffic',
};

const CORPUS_LABELS: CoverageLabels = {
  covered: 'In the corpus',
  uncovered: 'Not in it',
  changed: 'Changed, not in the corpus',
  others: 'Others not in the corpus',
};

/** A scan can have traffic for an operation that the corpus lacks. */
export function getCoverageLabels({ scan }: RunFindings): CoverageLabels {
  return scan === undefined ? TRAFFIC_LABELS : CORPUS_LABELS;
}

function getItemLabel(item: OperationItem): string {
  return item.kind === 'body' ? item.body.label : item.operation.label;
}

function countOperations(items: OperationItem[]): number {
  const names = items.map(item =>
    item.kind === 'body' ? item.body.route.operation : item.operation,
  );
  return new Set(names.flatMap(name => name?.key ?? [])).size;
}

/** What a replay could not show comes first: changes without traffic, then faults. */
export function listOperationSections(
  operations: RunOperation[],
  bodies: BodyResults[],
  labels: CoverageLabels,
): OperationSection[] {
  const coveredKeys = new Set(bodies.map(({ route }) => route.operation?.key));
  const uncoveredOperations = operations.filter(({ key }) => !coveredKeys.has(key));
  const getRank = ({ severity }: RunOperation): number => SEVERITIES.indexOf(severity ?? 'safe');
  const listUncovered = (isListed: (operation: RunOperation) => boolean): OperationItem[] =>
    uncoveredOperations
      .filter(isListed)
      .sort((left, right) => getRank(left) - getRank(right))
      .map(operation => ({ kind: 'uncovered', operation }));
  return [
    {
      title: labels.changed,
      group: 'uncovered',
      items: listUncovered(({ changeCount }) => changeCount > 0),
    },
    {
      title: 'Fail closed',
      group: 'failClosed',
      items: operations.flatMap(operation =>
        operation.fault === null ? [] : { kind: 'fault', operation, fault: operation.fault },
      ),
    },
    {
      title: labels.covered,
      group: 'covered',
      items: bodies.map(body => ({ kind: 'body', body })),
    },
    {
      title: labels.others,
      group: 'uncovered',
      items: listUncovered(({ changeCount }) => changeCount === 0),
    },
  ];
}

/** Each title gains the number of its operations that match. */
export function filterOperationSections(
  sections: OperationSection[],
  group: OperationGroup,
  searchText: string,
): OperationSection[] {
  const matchesSearch = createWordMatcher(searchText);
  return sections
    .filter(section => group === 'all' || section.group === group)
    .map(section => {
      const items = section.items.filter(item => matchesSearch(getItemLabel(item)));
      const count = countOperations(items);
      const title = count === 0 ? section.title : `${section.title} · ${formatCount(count)}`;
      return { ...section, title, items };
    });
}
