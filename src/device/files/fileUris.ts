const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Takes the last path segment, for a `file:` or `content:` URI whose provider gave no name. */
export function inferFileName(uri: string): string {
  const [uriWithoutQuery] = uri.split('?');
  // An Android document ID is one encoded segment, such as `primary:Download/orders.json`.
  const segment = decodeUriText(getBaseName(uriWithoutQuery));
  return getBaseName(segment.slice(segment.indexOf(':') + 1)) || 'Untitled';
}

/** Another app wrote the URI, so its percent-encoding can be malformed. */
function decodeUriText(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
