import type { ValidationError } from '../schema/evaluation/types';
import { MAX_CAUSES_PER_PAYLOAD } from './causeLimits';

/**
 * Keeps the first error of each cause of one payload. The first cause of each constraint comes
 * ahead of all further ones, so that the keys of one map cannot displace another constraint.
 */
export class CauseCollector {
  exceedsLimit = false;

  private readonly causeKeys = new Set<string>();
  private readonly firstByConstraint = new Map<string, ValidationError>();
  private readonly furtherErrors: ValidationError[] = [];

  addError(error: ValidationError, instancePattern: string): void {
    const { schemaPointer, keyword, message } = error;
    const causeKey = `${keyword}\n${message}\n${instancePattern}`;
    if (this.causeKeys.has(causeKey)) {
      return;
    }
    this.exceedsLimit = this.causeKeys.size >= MAX_CAUSES_PER_PAYLOAD;
    const constraintKey = `${message}\n${schemaPointer}`;
    if (!this.firstByConstraint.has(constraintKey)) {
      this.firstByConstraint.set(constraintKey, error);
      this.causeKeys.add(causeKey);
    } else if (!this.exceedsLimit) {
      this.furtherErrors.push(error);
      this.causeKeys.add(causeKey);
    }
  }

  listExamples(): ValidationError[] {
    return Array.from(this.firstByConstraint.values())
      .concat(this.furtherErrors)
      .slice(0, MAX_CAUSES_PER_PAYLOAD);
  }
}
