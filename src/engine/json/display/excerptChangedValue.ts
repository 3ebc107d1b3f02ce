import { getValueAtPointer } from '../../pointer/getValueAtPointer';
import { getLastToken, getParentPointer } from '../../pointer/splitPointer';
import type { JsonValue } from '../types';
import { isJsonObject } from '../values/isJsonObject';
import { mapInLoop } from '../values/mapInLoop';
import { stringifyJson } from '../values/stringifyJson';
import { type ChangedLines, listChangedLines } from './listChangedLines';

type ValueLocation = { root: JsonValue; pointer: string };

/** `label` is the quoted member name with its colon, or empty for an item and the root. */
type Child = { label: string; value: JsonValue };

/** What fits on one line of a phone. */
const MAX_INLINE_LENGTH = 36;
const INDENT = '  ';

function formatLabel(key: string): string {
  return `${JSON.stringify(key)}: `;
}

function listChildren(parent: JsonValue): Child[] {
  if (isJsonObject(parent)) {
    return Object.keys(parent).map(key => ({ label: formatLabel(key), value: parent[key] }));
  }
  return Array.isArray(parent) ? parent.map(value => ({ label: '', value })) : [];
}

function getBrackets(value: JsonValue): string {
  return Array.isArray(value) ? '[]' : '{}';
}

function formatInline({ label, value }: Child, childTexts: string[]): string {
  const content = childTexts.join(', ');
  return Array.isArray(value) ? `${label}[${content}]` : `${label}{ ${content} }`;
}

/** Lines end without commas, so that appending a child does not change the line before it. */
function formatLines(child: Child): string[] {
  const { label, value } = child;
  const lines = mapInLoop(listChildren(value), formatLines);
  if (lines.length === 0) {
    return [label + stringifyJson(value)];
  }
  const childLines = lines.flat();
  const inlineText = childLines.length === lines.length ? formatInline(child, childLines) : null;
  if (inlineText !== null && inlineText.length <= MAX_INLINE_LENGTH) {
    return [inlineText];
  }
  const [opening, closing] = getBrackets(value);
  return [label + opening].concat(
    childLines.map(line => INDENT + line),
    closing,
  );
}

/** One line that omits nested values, because a sibling can hold most of the document. */
function formatSibling(sibling: Child): string {
  const childTexts = listChildren(sibling.value).map(({ label, value }) => {
    const [opening, closing] = getBrackets(value);
    return (
      label + (listChildren(value).length > 0 ? `${opening}…${closing}` : stringifyJson(value))
    );
  });
  return childTexts.length === 0 ? formatLines(sibling)[0] : formatInline(sibling, childTexts);
}

function findChild({ root, pointer }: ValueLocation): Child | null {
  const value = getValueAtPointer(root, pointer);
  const isMember =
    pointer !== '' && !Array.isArray(getValueAtPointer(root, getParentPointer(pointer)));
  const label = isMember ? formatLabel(getLastToken(pointer)) : '';
  return value === undefined ? null : { label, value };
}

/** Puts `lines` between the siblings of `location`, or between the brackets of its parent. */
function addContext(lines: string[], { root, pointer }: ValueLocation): string[] {
  const parent = pointer === '' ? null : findChild({ root, pointer: getParentPointer(pointer) });
  if (parent === null) {
    return lines;
  }
  const siblings = listChildren(parent.value);
  const index = Object.keys(parent.value ?? {}).indexOf(getLastToken(pointer));
  const [opening, closing] = getBrackets(parent.value);
  const formatContext = (siblingIndex: number, bracketLine: string): string =>
    siblingIndex in siblings ? INDENT + formatSibling(siblings[siblingIndex]) : bracketLine;
  return [formatContext(index - 1, parent.label + opening)].concat(
    lines.map(line => INDENT + line),
    formatContext(index + 1, closing),
  );
}

/**
 * The lines of one value in two documents, laid out alike whatever their own whitespace. A null
 * location means that the document lacks the value. Line numbers do not refer to either document.
 */
export function excerptChangedValue(
  before: ValueLocation | null,
  after: ValueLocation | null,
): ChangedLines {
  const contextLocation = after ?? before;
  const formatText = (location: ValueLocation | null): string => {
    const child = location && findChild(location);
    const lines = child === null ? [] : formatLines(child);
    return (contextLocation === null ? lines : addContext(lines, contextLocation)).join('\n');
  };
  const changedLines = listChangedLines(formatText(before), formatText(after));
  const lastHunk = changedLines.hunks[changedLines.hunks.length - 1];
  // After omitted lines, a line of context would look like the end of the value.
  if (changedLines.omittedLineCount > 0 && lastHunk[lastHunk.length - 1].mark === 'none') {
    lastHunk.pop();
  }
  return changedLines;
}
