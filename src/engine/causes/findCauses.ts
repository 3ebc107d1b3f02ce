import type { JsonValue } from '../json/types';
import type { ValidationError } from '../schema/evaluation/types';
import { clipText } from '../text/clipText';
import { collapseArrayIndices, NUMERIC_TOKEN } from './collapseArrayIndices';
import type { Cause } from './types';

/** An object that is used as a map has a cause for each of its keys, so a bound is unavoidable. */
export const MAX_CAUSES_PER_PAYLOAD = 1000;

/** In UTF-16 code units. A key can have megabytes, and one query reads up to 1,000 causes. */
export const MAX_INSTANCE_PATTERN_LENGTH = 2000;

type LocatedError = Omit<ValidationError, 'union'>;

/** A cause, and the first error that has it. */
export type FoundCause<Example> = { cause: Cause; example: Example };

/** Only the instance tells whether such a token is an index or a member named "0". */
export function hasNumericToken(errors: LocatedError[]): boolean {
  return errors.some(error => NUMERIC_TOKEN.test(error.instancePointer));
}

/** Equal causes give equal JSON text. */
export function encodeCause({ instancePattern, keyword, message, routeLabel }: Cause): string {
  return JSON.stringify({ instancePattern, keyword, message, routeLabel });
}

/**
 * Collects the distinct causes of one payload. The first cause of each constraint comes ahead of
 * all further ones, so that the keys of one map cannot displace another constraint.
 */
export class CauseCollector<Example extends LocatedError> {
  exceedsLimit = false;

  private readonly causeKeys = new Set<string>();
  private readonly firstByConstraint = new Map<string, FoundCause<Example>>();
  private readonly furtherCauses: FoundCause<Example>[] = [];

  addError(example: Example, wholePattern: string): void {
    const { schemaPointer, keyword, message } = example;
    const instancePattern = clipText(wholePattern, MAX_INSTANCE_PATTERN_LENGTH);
    const causeKey = `${keyword}\n${message}\n${instancePattern}`;
    if (this.causeKeys.has(causeKey)) {
      return;
    }
    this.exceedsLimit = this.causeKeys.size >= MAX_CAUSES_PER_PAYLOAD;
    const found = { cause: { instancePattern, keyword, message }, example };
    const constraintKey = `${message}\n${schemaPointer}`;
    if (!this.firstByConstraint.has(constraintKey)) {
      this.firstByConstraint.set(constraintKey, found);
      this.causeKeys.add(causeKey);
    } else if (!this.exceedsLimit) {
      this.furtherCauses.push(found);
      this.causeKeys.add(causeKey);
    }
  }

  listCauses(): FoundCause<Example>[] {
    return Array.from(this.firstByConstraint.values())
      .concat(this.furtherCauses)
      .slice(0, MAX_CAUSES_PER_PAYLOAD);
  }
}

/** The distinct causes of the errors of one payload. `payloadText` is valid JSON. */
export function findCauses(payloadText: string, errors: LocatedError[]): Cause[] {
  // Rounded numbers do not matter here.
  const instance: JsonValue = hasNumericToken(errors) ? JSON.parse(payloadText) : null;
  const collector = new CauseCollector();
  for (const error of errors) {
    collector.addError(error, collapseArrayIndices(instance, error.instancePointer));
  }
  return collector.listCauses().map(({ cause }) => cause);
}
