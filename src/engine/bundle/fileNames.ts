import { countCommonPrefix } from '../collections';
import { decodeFragment, resolveUri } from '../schema/document/resolveUri';

const SCHEME = /^[a-z][a-z\d+.-]+:/i;
const SCHEME_AND_AUTHORITY = /^[a-z][a-z\d+.-]+:(?:\/\/[^/]*)?/i;

/** The unknown parent directories keep `../a.json` from resolving to the file `a.json`. */
const BASE_DIRECTORY_URI = `file:///${'-/'.repeat(16)}`;

export function isAbsoluteUri(name: string): boolean {
  return SCHEME.test(name);
}

/** Returns the retrieval URI of the file named `name`. */
export function getFileUri(name: string): string {
  const reference = isAbsoluteUri(name)
    ? name
    : `./${name.replace(/\\/g, '/').replace(/[%#?]/g, encodeURIComponent)}`;
  return resolveUri(BASE_DIRECTORY_URI, reference)?.uri ?? name;
}

/** Equal for URIs that differ only in percent-encoding or in Unicode normalization. */
export function getUriKey(uri: string): string {
  return (decodeFragment(uri) ?? uri).normalize();
}

/** Returns the path segments of a name or a reference, from the base name to the top directory. */
export function listSegmentsFromEnd(location: string): string[] {
  return getUriKey(location.replace(SCHEME_AND_AUTHORITY, ''))
    .split(/[/\\]/)
    .filter(segment => segment !== '' && segment !== '.' && segment !== '..')
    .reverse();
}

/** True when one path is a suffix of the other, so that both can name the same file. */
export function arePathsCompatible(left: string[], right: string[]): boolean {
  return countCommonPrefix(left, right) === Math.min(left.length, right.length);
}
