import {
  EVENT_ID,
  getScalarValue,
  SCALAR_STYLE,
  type AliasEvent,
  type MappingEvent,
  type ScalarEvent,
  type SequenceEvent,
} from 'js-yaml';
import { BYTES_PER_MEGABYTE, MAX_DOCUMENT_BYTES, MAX_NESTING_DEPTH } from '../../engine/limits';
import type { FormatError } from '../FormatError';
import { convertYamlScalar, isScalarTagSupported } from './convertYamlScalar';
import { findMisreadSpace, TEMPLATE_MESSAGE } from './findYamlCause';
import { parseYamlEvents } from './parseYamlEvents';
import { createYamlError, type YamlSection } from './YamlSection';

/** The JSON text of a node. A merge key needs the `members` of a mapping or a sequence's `items`. */
export type ConvertedNode = {
  text: string;
  members?: Map<string, string>;
  items?: ConvertedNode[];
};

type ContentEvent = ScalarEvent | SequenceEvent | MappingEvent;

/** The length of text that the aliases of one file have repeated. Nested aliases multiply it. */
export type AliasBudget = { usedLength: number };

/** What the text before a piece of a document has left. `depth` collections enclose the piece. */
export type NodeScope = {
  aliasBudget: AliasBudget;
  nodesByAnchor: Map<string, ConvertedNode>;
  depth: number;
};

const MAX_ALIAS_EXPANSION = 2 * MAX_DOCUMENT_BYTES;

/** The offset of an anchor, a tag or a value that is not written. */
const ABSENT = -1;

const COLLECTION_TAGS = ['', '!', '!!map', '!!seq'];

export function createMappingNode(members: Map<string, string>): ConvertedNode {
  const parts: string[] = [];
  members.forEach((text, name) => parts.push(`${JSON.stringify(name)}:${text}`));
  return { text: `{${parts.join()}}`, members };
}

/**
 * Converts each document of `fileSection` that has content to compact JSON, keeping number text and
 * member order. Throws FormatError.
 */
export function convertYamlNodes(
  fileSection: YamlSection,
  { aliasBudget, nodesByAnchor, depth }: NodeScope,
): ConvertedNode[] {
  const { section, events } = parseYamlEvents(fileSection, MAX_NESTING_DEPTH - depth);
  const { text: source } = section;
  let eventIndex = 0;

  function createError(offset: number, message: string): FormatError {
    return createYamlError(section, { offset, message });
  }

  function readEvent(): ContentEvent | AliasEvent {
    return events[eventIndex++] as ContentEvent | AliasEvent;
  }

  /** Consumes the event that ends a collection, if it is the next one. */
  function readCollectionEnd(): boolean {
    const isEnd = events[eventIndex].type === EVENT_ID.POP;
    eventIndex += isEnd ? 1 : 0;
    return isEnd;
  }

  function getTag({ tagStart, tagEnd }: ContentEvent): string {
    return tagStart === ABSENT
      ? ''
      : source.slice(tagStart, tagEnd).replace(/^!<tag:yaml\.org,2002:(.*)>$/, '!!$1');
  }

  function createTagError(event: ContentEvent): FormatError {
    const message = `A value with the tag ${getTag(event)} has no meaning in JSON`;
    return createError(event.tagStart, message);
  }

  function readScalarValue(scalar: ScalarEvent): string {
    const value = getScalarValue(source, scalar);
    const problem = findMisreadSpace(source, scalar, value);
    if (problem !== null) {
      throw createYamlError(section, problem);
    }
    if (scalar.tagStart !== ABSENT && !isScalarTagSupported(getTag(scalar), value)) {
      throw createTagError(scalar);
    }
    return value;
  }

  function convertAlias({ anchorStart, anchorEnd }: AliasEvent): ConvertedNode {
    const name = source.slice(anchorStart, anchorEnd);
    const target = nodesByAnchor.get(name);
    if (target === undefined) {
      throw createError(anchorStart - 1, `*${name} has no anchor before it, or contains itself`);
    }
    aliasBudget.usedLength += target.text.length;
    if (aliasBudget.usedLength > MAX_ALIAS_EXPANSION) {
      const megabytes = MAX_ALIAS_EXPANSION / BYTES_PER_MEGABYTE;
      throw createError(anchorStart - 1, `Aliases repeat more than ${megabytes} MB`);
    }
    return target;
  }

  function convertScalar(scalar: ScalarEvent): ConvertedNode {
    const value = readScalarValue(scalar);
    const text = convertYamlScalar(scalar, value, getTag(scalar));
    if (text === null) {
      throw createError(scalar.valueStart, `JSON has no number ${value}`);
    }
    return { text };
  }

  function readKey(): ScalarEvent {
    const key = readEvent();
    if (key.type !== EVENT_ID.SCALAR) {
      const offset = key.type === EVENT_ID.ALIAS ? key.anchorStart - 1 : key.start;
      const isTemplate = source.startsWith('{{', offset - 1);
      throw createError(offset, isTemplate ? TEMPLATE_MESSAGE : 'A key must be text or a number');
    }
    if (key.anchorStart !== ABSENT) {
      convertNode(key);
    }
    return key;
  }

  function convertMapping(): ConvertedNode {
    const members = new Map<string, string>();
    const ownNames = new Set<string>();
    while (!readCollectionEnd()) {
      const key = readKey();
      const name = readScalarValue(key);
      const child = convertNode(readEvent());
      if (name === '<<' && key.style === SCALAR_STYLE.PLAIN) {
        for (const merged of child.items ?? [child]) {
          if (merged.members === undefined) {
            throw createError(key.valueStart, 'Only mappings can be merged with <<');
          }
          merged.members.forEach((text, member) =>
            members.set(member, members.get(member) ?? text),
          );
        }
      } else if (ownNames.has(name)) {
        const quoteLength = key.style === SCALAR_STYLE.PLAIN ? 0 : 1;
        throw createError(key.valueStart - quoteLength, `Duplicate key ${JSON.stringify(name)}`);
      } else {
        ownNames.add(name);
        members.set(name, child.text);
      }
    }
    return createMappingNode(members);
  }

  function convertSequence(): ConvertedNode {
    const items: ConvertedNode[] = [];
    while (!readCollectionEnd()) {
      items.push(convertNode(readEvent()));
    }
    return { text: `[${items.map(item => item.text).join()}]`, items };
  }

  function convertContent(event: ContentEvent): ConvertedNode {
    if (event.type === EVENT_ID.SCALAR) {
      return convertScalar(event);
    }
    if (!COLLECTION_TAGS.includes(getTag(event))) {
      throw createTagError(event);
    }
    return event.type === EVENT_ID.SEQUENCE ? convertSequence() : convertMapping();
  }

  function convertNode(event: ContentEvent | AliasEvent): ConvertedNode {
    if (event.type === EVENT_ID.ALIAS) {
      return convertAlias(event);
    }
    if (event.anchorStart === ABSENT) {
      return convertContent(event);
    }
    const anchor = source.slice(event.anchorStart, event.anchorEnd);
    nodesByAnchor.delete(anchor);
    const converted = convertContent(event);
    nodesByAnchor.set(anchor, converted);
    return converted;
  }

  const roots: ConvertedNode[] = [];
  while (eventIndex < events.length) {
    if (eventIndex > 0) {
      nodesByAnchor.clear();
    }
    // A document is its start event, one node and its end event.
    eventIndex++;
    const root = readEvent();
    const isEmpty =
      root.type === EVENT_ID.SCALAR && root.valueStart === ABSENT && root.tagStart === ABSENT;
    if (!isEmpty) {
      roots.push(convertNode(root));
    }
    eventIndex++;
  }
  return roots;
}
