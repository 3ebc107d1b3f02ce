import { isPlainWord } from '../../models/isPlainWord';

const ID_PLACEHOLDER = '{id}';
const VERSION = /^v\d[\d.]*$/;
const ADDRESS = /@|%40/;
/** IDs with so few digits that they pass as words, such as `order_7` and `cus_NffrFeUfNV2Hib`. */
const PREFIXED_ID = /^[a-z]+[_-](?:\d+|(?=.*[A-Z])\w{10,})$/;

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
