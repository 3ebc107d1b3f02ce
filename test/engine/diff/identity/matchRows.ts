import { matchAcceptances } from '../../../../src/models/acceptance';
import { prepareDiff } from '../prepared/prepareDiff';

function formatText(document) {
  return typeof document === 'string' ? document : JSON.stringify(document);
}

export function listRows(baseline, candidate, options = {}) {
  return prepareDiff(formatText(baseline), formatText(candidate), options).formatted.rows;
}

/** The status of each of `rows` once all of `acceptedRows` are accepted. */
export function matchRows(acceptedRows, rows) {
  return matchAcceptances(rows, { acceptances: acceptedRows, note: '' }).map(state => state.status);
}

/** Accepts the changes of `firstCandidate`, and returns the sorted statuses of those of the second. */
export function listStatuses(baseline, firstCandidate, secondCandidate) {
  return matchRows(listRows(baseline, firstCandidate), listRows(baseline, secondCandidate)).sort();
}
