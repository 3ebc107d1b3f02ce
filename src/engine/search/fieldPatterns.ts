import { parsePointer } from '../pointer/parsePointer';
import { WILDCARD } from '../wildcards/listMatches';
import { normalizeSearchText } from './normalizeSearchText';
import type { FieldPattern, PathStep, ValuePath } from './types';
import { unescapeText } from './unescapeText';

/** Captures the index of `[2]`, the name of `["odd.name"]`, or the name of `.name`. */
const LEADING_STEP = /^(?:\[(\d*|\*)\]|\["((?:[^"\\]|\\.)*)"\]|\.?([^.[\]]+))/;

function createMemberStep(name: string): PathStep {
  return { name: normalizeSearchText(name) };
}

function createStep([, indexText, quotedName, name]: RegExpExecArray): PathStep {
  if (indexText !== undefined) {
    return { index: indexText === '' || indexText === WILDCARD ? null : Number(indexText) };
  }
  if (quotedName !== undefined) {
    return createMemberStep(unescapeText(quotedName));
  }
  return name === WILDCARD ? { name: null } : createMemberStep(name);
}

/** Reads text such as `items[].sku`. Returns null when it is malformed. */
function parsePath(text: string): PathStep[] | null {
  const steps: PathStep[] = [];
  for (let remainder = text; remainder !== '';) {
    const match = LEADING_STEP.exec(remainder);
    if (match === null) {
      return null;
    }
    steps.push(createStep(match));
    remainder = remainder.slice(match[0].length);
  }
  return steps;
}

/** Other tools write `items[0].sku` as `items.0.sku` or `$.items[0].sku`. */
function convertPathNotation(text: string): string {
  return text.replace(/^\$(?=[.[])/, '').replace(/\.(\d+)(?=$|[.[])/g, '[$1]');
}

export function createNamePattern(name: string): FieldPattern {
  return { kind: 'path', steps: [createMemberStep(name)] };
}

/** Returns every reading of `text`, because a name such as `editor.fontSize` is a path too. */
export function parseFieldPatterns(text: string): FieldPattern[] {
  const patterns = [createNamePattern(text)];
  const tokens = parsePointer(normalizeSearchText(text));
  if (tokens !== null) {
    patterns.push({ kind: 'pointer', tokens });
  }
  for (const pathText of new Set([text, convertPathNotation(text)])) {
    const steps = parsePath(pathText);
    if (steps !== null) {
      patterns.push({ kind: 'path', steps });
    }
  }
  return patterns;
}

/** A member step passes over array indexes, so `tags` and `items.sku` reach into arrays. */
function endsWithSteps(path: ValuePath, steps: PathStep[]): boolean {
  let depth = path.length - 1;
  for (let stepIndex = steps.length - 1; stepIndex >= 0; stepIndex--, depth--) {
    const step = steps[stepIndex];
    while ('name' in step && typeof path[depth] === 'number') {
      depth--;
    }
    const token = path[depth];
    const isMatch =
      'name' in step
        ? typeof token === 'string' &&
          (step.name === null || step.name === normalizeSearchText(token))
        : typeof token === 'number' && (step.index === null || step.index === token);
    if (!isMatch) {
      return false;
    }
  }
  return true;
}

export function matchesFieldPattern(path: ValuePath, pattern: FieldPattern): boolean {
  if (pattern.kind === 'path') {
    return endsWithSteps(path, pattern.steps);
  }
  return (
    path.length === pattern.tokens.length &&
    pattern.tokens.every(
      (token, depth) => token === WILDCARD || token === normalizeSearchText(String(path[depth])),
    )
  );
}

/** The innermost member name that `pattern` requires, or null if it names none. */
export function findLastName(pattern: FieldPattern): string | null {
  const names =
    pattern.kind === 'path'
      ? pattern.steps.flatMap(step => ('name' in step ? (step.name ?? []) : []))
      : pattern.tokens.filter(token => token !== WILDCARD && !/^\d+$/.test(token));
  return names.length === 0 ? null : names[names.length - 1];
}
