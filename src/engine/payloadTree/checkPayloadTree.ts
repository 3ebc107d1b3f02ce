import type { PayloadAddress } from '../api/types';
import { isSchemaEmpty } from '../diff/compareSchemas';
import type { Replayer } from '../replay/createReplayer';
import type { ValidationError } from '../schema/evaluation/types';
import type { PayloadNode } from './PayloadNode';
import { listEntryPath } from './treeEntries';

/** `rowKeys` leads from a top-level row to the row of the failing value. It is empty for the root. */
export type RowError = Pick<ValidationError, 'instancePointer' | 'keyword' | 'message'> & {
  rowKeys: string[];
};

/**
 * `unmatched`: neither description has a route for the payload. `undescribed`: the candidate has none.
 * `unconstrained`: its schema accepts any value. `aborted`: a limit ended the evaluation.
 */
export type UncheckedReason =
  'failsClosed' | 'unmatched' | 'undescribed' | 'unconstrained' | 'aborted';

export type TreeCheck =
  | { isChecked: true; errors: RowError[]; omittedCount: number }
  | { isChecked: false; reason: UncheckedReason };

function findMissingValidatorReason(replayer: Replayer, address: PayloadAddress): UncheckedReason {
  if (replayer.unsupported.candidate.length > 0) {
    return 'failsClosed';
  }
  const route = replayer.getRoute(address);
  if (route === null) {
    return 'unmatched';
  }
  return route.missingSide === 'candidate' ? 'undescribed' : 'failsClosed';
}

/** Validates a payload against the candidate. The errors are in the order of the text. */
export function checkPayloadTree(
  root: PayloadNode,
  replayer: Replayer,
  address: PayloadAddress,
): TreeCheck {
  const validator = replayer.getValidators(address).candidate;
  if (validator === null) {
    return { isChecked: false, reason: findMissingValidatorReason(replayer, address) };
  }
  if (isSchemaEmpty({ document: validator.compiler.document, validator })) {
    return { isChecked: false, reason: 'unconstrained' };
  }
  const { errors, omittedCount, isAborted } = validator.findErrors(root.value);
  if (isAborted) {
    return { isChecked: false, reason: 'aborted' };
  }
  const rowErrors = errors
    .map(error => ({ error, node: root.findNearestNode(error.instancePointer) }))
    .sort((left, right) => left.node.startOffset - right.node.startOffset)
    .map(({ error: { instancePointer, keyword, message }, node }) => ({
      instancePointer,
      keyword,
      message,
      rowKeys: listEntryPath(node).map(({ key }) => key),
    }));
  return { isChecked: true, errors: rowErrors, omittedCount };
}
