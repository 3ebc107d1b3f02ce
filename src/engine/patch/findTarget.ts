import { parseArrayIndex } from '../pointer/parsePointer';
import { quoteText } from '../text/clipText';
import { describeLocation, OperationError } from './OperationError';
import {
  findConflictingMember,
  findMember,
  openContainer,
  scanChildren,
  type Child,
  type Container,
  type SourceDocument,
  type SourceNode,
} from './sourceTree';

/** The container that the last token of a pointer refers into. */
export type Parent = {
  container: Container;
  /** The gap that precedes the container in its own parent. Null for the root. */
  outerGap: string | null;
  token: string;
};

export type Target = Parent & { child: Child };

export function findChild(container: Container, token: string): Child | undefined {
  if (container.childrenByKey) {
    return findMember(container, token);
  }
  const index = parseArrayIndex(token);
  return index !== null && index < scanChildren(container, index + 1)
    ? container.children.getItem(index)
    : undefined;
}

export function findChildNode(node: SourceNode | undefined, token: string): SourceNode | undefined {
  const container = node && openContainer(node);
  return container ? findChild(container, token)?.value : undefined;
}

function describeMissingChild(container: Container, token: string, location: string): string {
  if (container.childrenByKey) {
    return `No member ${quoteText(token)} at ${location}`;
  }
  if (token === '-') {
    return `"-" can only be the end of a destination, in the array at ${location}`;
  }
  if (/^0\d+$/.test(token)) {
    return `Index ${quoteText(token)} has a leading zero, in the array at ${location}`;
  }
  if (parseArrayIndex(token) === null) {
    return `${quoteText(token)} is not an index of the array at ${location}`;
  }
  const itemCount = container.children.length;
  const items = itemCount === 1 ? '1 item' : `${itemCount} items`;
  return `Index ${quoteText(token)} is out of range: the array at ${location} has ${items}`;
}

function throwMissingChild(container: Container, tokens: string[], depth: number): never {
  const location = describeLocation(tokens.slice(0, depth));
  throw new OperationError(describeMissingChild(container, tokens[depth], location));
}

/** `tokens` is not empty. */
export function findParent(document: SourceDocument, tokens: string[]): Parent {
  let node = document.root;
  let outerGap: string | null = null;
  for (let depth = 0; ; depth++) {
    const container = openContainer(node);
    if (container === null) {
      const location = describeLocation(tokens.slice(0, depth));
      throw new OperationError(`The value at ${location} is not an object or an array`);
    }
    if (depth === tokens.length - 1) {
      return { container, outerGap, token: tokens[depth] };
    }
    const child =
      findChild(container, tokens[depth]) ?? throwMissingChild(container, tokens, depth);
    node = child.value;
    outerGap = child.gap;
  }
}

/** Finds the existing child that `tokens`, which is not empty, refers to. */
export function findTarget(document: SourceDocument, tokens: string[]): Target {
  const { container, outerGap, token } = findParent(document, tokens);
  const child =
    findChild(container, token) ?? throwMissingChild(container, tokens, tokens.length - 1);
  return { container, outerGap, token, child };
}

export function findNode(document: SourceDocument, tokens: string[]): SourceNode {
  return tokens.length === 0 ? document.root : findTarget(document, tokens).child.value;
}

/** Returns the member that an addition to `parent` overwrites. An array item is never overwritten. */
export function findOverwrittenMember({ container, token }: Parent): Child | undefined {
  return container.childrenByKey ? findConflictingMember(container, token) : undefined;
}

/** Returns the index at which the last of `tokens` inserts an item into the array `container`. */
export function findInsertionIndex(container: Container, tokens: string[]): number {
  const token = tokens[tokens.length - 1];
  const index = token === '-' ? scanChildren(container, Infinity) : parseArrayIndex(token);
  return index !== null && index <= scanChildren(container, index + 1)
    ? index
    : throwMissingChild(container, tokens, tokens.length - 1);
}
