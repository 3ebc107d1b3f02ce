import { formatQuantity } from '../../../models/formatCount';
import type { Payload } from '../../../models/payload';
import type { TargetSelection } from '../../../store/state/patchTypes';

/** For example "order-1.json", "29 payloads" or "All 1,240 payloads". */
export function describeTargets(selection: TargetSelection, targets: Payload[]): string {
  if (targets.length === 0) {
    return 'None chosen';
  }
  if (targets.length === 1) {
    return targets[0].fileName;
  }
  const quantity = formatQuantity(targets.length, 'payload');
  return selection.kind === 'all' ? `All ${quantity}` : quantity;
}
