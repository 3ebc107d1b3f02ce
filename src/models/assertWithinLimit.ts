import { FailureError } from './failure';
import { LIMITS, type LimitName } from './limits';

export function assertWithinLimit(
  limitName: LimitName,
  actualValue: number,
  fileName: string | null,
): void {
  if (actualValue > LIMITS[limitName]) {
    throw new FailureError({ code: 'limitExceeded', limitName, actualValue, fileName });
  }
}
