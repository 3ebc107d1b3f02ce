import { INDENTED_LAYOUT, layOutJson } from '../json/display/layOutJson';
import { visitChildren } from '../json/parsing/listChildren';
import { skipValue, skipWhitespace } from '../json/parsing/scanner';
import type { SourceRange } from '../json/types';
import { formatPointer } from '../pointer/formatPointer';
import { parsePointer } from '../pointer/parsePointer';
import { decodeFragment } from '../schema/document/resolveUri';

/** An operation, a path item, a component or another member of a description. */
export type DescriptionPart = {
  /** Text for users, such as `GET /orders` or `Customer`. */
  label: string;
  pointer: string;
  /** Indented. Null when that would exceed the limit of a document. */
  text: string | null;
  /** The requested location, relative to `text`. */
  innerPointer: string;
  /** The distinct targets of its local references. */
  referencePointers: string[];
};

/** Returns null for a location that holds many parts, such as `/paths`. */
export type PartReader = (pointer: string) => DescriptionPart | null;

const PATH_ITEM_KEYS = ['paths', 'webhooks', 'x-webhooks'];
const SWAGGER_COMPONENT_KEYS = ['definitions', 'parameters', 'responses'];

const LOCAL_REFERENCE = /"\$ref": ("#\/(?:[^"\\]|\\.)*")/g;

/** Returns the fewest and the most reference tokens that a part below the root's `key` has. */
function getPartDepths(key: string | undefined): [min: number, max: number] {
  if (key === 'components') {
    return [3, 3];
  }
  if (key !== undefined && PATH_ITEM_KEYS.includes(key)) {
    return [2, 3];
  }
  return key !== undefined && SWAGGER_COMPONENT_KEYS.includes(key) ? [2, 2] : [1, 1];
}

function indexParts(text: string): Map<string, SourceRange> {
  const rangesByPointer = new Map<string, SourceRange>();
  function visitValue(startOffset: number, tokens: string[]): number {
    const [minDepth, maxDepth] = getPartDepths(tokens[0]);
    const endOffset =
      tokens.length < maxDepth && text[startOffset] === '{'
        ? visitChildren(text, startOffset, (offset, key) =>
            visitValue(offset, [...tokens, key ?? '']),
          )
        : skipValue(text, startOffset);
    if (tokens.length >= minDepth) {
      rangesByPointer.set(formatPointer(tokens), { startOffset, endOffset });
    }
    return endOffset;
  }
  visitValue(skipWhitespace(text, 0), []);
  return rangesByPointer;
}

function formatPartLabel(tokens: string[]): string {
  const [key, path, member] = tokens;
  return PATH_ITEM_KEYS.includes(key) && member !== undefined
    ? `${member.toUpperCase()} ${path}`
    : tokens[tokens.length - 1];
}

function listReferencePointers(indentedText: string): string[] {
  const pointers = Array.from(indentedText.matchAll(LOCAL_REFERENCE), ([, literal]) =>
    decodeFragment((JSON.parse(literal) as string).slice(1)),
  );
  return Array.from(new Set(pointers)).filter(pointer => pointer !== null);
}

/** Scans the valid `text` of a description once. The reader returns the part around a pointer. */
export function createPartReader(text: string): PartReader {
  const rangesByPointer = indexParts(text);
  return requestedPointer => {
    const tokens = parsePointer(requestedPointer) ?? [];
    for (let depth = tokens.length; depth > 0; depth--) {
      const pointer = formatPointer(tokens.slice(0, depth));
      const range = rangesByPointer.get(pointer);
      if (range !== undefined) {
        const partText = layOutJson(
          text.slice(range.startOffset, range.endOffset),
          INDENTED_LAYOUT,
        );
        return {
          label: formatPartLabel(tokens.slice(0, depth)),
          pointer,
          text: partText,
          innerPointer: formatPointer(tokens.slice(depth)),
          referencePointers: listReferencePointers(partText ?? ''),
        };
      }
    }
    return null;
  };
}
