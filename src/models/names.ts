import { FailureError } from './failure';

// SQLite truncates text at NUL, and a line break in a name would break a row or a report.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]/g;

function normalizeName(name: string): string {
  return name.toWellFormed().replace(CONTROL_CHARACTERS, ' ').trim();
}

/** Returns why a typed name is refused, as text for users, or null when it is accepted. */
export function findNameProblem(name: string, maxLength: number): string | null {
  const length = Array.from(normalizeName(name)).length;
  if (length === 0) {
    return 'Enter a name.';
  }
  return length > maxLength ? `Use at most ${maxLength} characters. This has ${length}.` : null;
}

/** Returns the form of a typed name that is stored. Throws when the name is refused. */
export function parseName(name: string, maxLength: number): string {
  const reason = findNameProblem(name, maxLength);
  if (reason !== null) {
    throw new FailureError({ code: 'invalidName', reason });
  }
  return normalizeName(name);
}

/** Makes a name from a file or a package storable, instead of refusing it. */
export function sanitizeName(name: string, maxLength: number): string {
  return Array.from(normalizeName(name)).slice(0, maxLength).join('').trimEnd() || 'Untitled';
}

/** Appends " (2)", " (3)" and so on until the name is unused, within `maxLength`. */
export function findUnusedName(name: string, usedNames: string[], maxLength: number): string {
  let unusedName = name;
  for (let copyNumber = 2; usedNames.includes(unusedName); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    unusedName = sanitizeName(name, maxLength - suffix.length) + suffix;
  }
  return unusedName;
}
