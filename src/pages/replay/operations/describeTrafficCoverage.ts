import { formatCount, formatQuantity } from '../../../models/formatCount';
import type { OperationCounts } from '../../../models/replay';

export function describeTrafficCoverage({ covered, total }: OperationCounts): string {
  return `Traffic covers ${formatCount(covered)} of ${formatQuantity(total, 'operation')}`;
}
