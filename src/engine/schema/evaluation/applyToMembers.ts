import type { JsonObject } from '../../json/types';
import { appendToken } from '../../pointer/formatPointer';
import type { Assertion, Subschema } from './types';

/** In UTF-16 code units. An object that is used as a map can have any number of names. */
const MAX_CACHED_NAME_LENGTH = 20_000;

/** `pointerSuffix` is cached on the member's first error. */
type CheckedMember = { subschema: Subschema; pointerSuffix: string | null };

/**
 * Builds the assertion of a keyword that applies at most one subschema to each member. Payloads
 * repeat their names, so it selects the subschema of a name once. False stands for none.
 */
export function applyToMembers(
  selectSubschema: (name: string) => Subschema | false,
): Assertion<JsonObject> {
  const members: Record<string, CheckedMember | false | undefined> = Object.create(null);
  let cachedNameLength = 0;

  /** Returns false for a member that cannot fail. */
  function selectAndCache(name: string): CheckedMember | false {
    const subschema = selectSubschema(name);
    const member = subschema &&
      subschema.node.schema !== true && { subschema, pointerSuffix: null };
    if (cachedNameLength + name.length <= MAX_CACHED_NAME_LENGTH) {
      cachedNameLength += name.length;
      members[name] = member;
    }
    return member;
  }

  return {
    isValid: instance => {
      for (const name in instance) {
        const member = members[name] ?? selectAndCache(name);
        if (member && !member.subschema.isValid(instance[name])) {
          return false;
        }
      }
      return true;
    },
    reportErrors: (instance, reporter) => {
      for (const name in instance) {
        const member = members[name] ?? selectAndCache(name);
        if (member && !member.subschema.isValid(instance[name])) {
          member.pointerSuffix ??= appendToken('', name);
          reporter.reportChild(member.subschema, instance[name], name, member.pointerSuffix);
          if (reporter.isFinished) {
            return;
          }
        }
      }
    },
    evaluatesChild: name => selectSubschema(name as string) !== false,
  };
}
