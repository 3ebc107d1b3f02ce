import { isPlainWord } from '../../engine/text/isPlainWord';

const ID_PLACEHOLDER = '{id}';
const VERSION = /^v\d[\d.]*$/;
const ADDRESS = /@|%40/;
/** An ID with so few digits that it passes as a word, such as `order_7`. */
const PREFIXED_ID = /^[a-z]+[_-]\d+$/;

function replaceId(part: string): string {
  return isPlainWord(part) && !PREFIXED_ID.test(part) ? part : ID_PLACEHOLDER;
}

function getSegmentTemplate(segment: string): string {
  if (VERSION.test(segment)) {
    return segment;
  }
  // The parts of `17.json`, `17:cancel` and `chat.postMessage` are judged separately.
  return ADDRESS.test(segment) ? ID_PLACEHOLDER : segment.replace(/[^.:$]+/g, replaceId);
}

/** For example `/orders/{id}/items` for `/orders/17/items`. */
export function getPathTemplate(path: string): string {
  return path.split('/').map(getSegmentTemplate).join('/');
}
