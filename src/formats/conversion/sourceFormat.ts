/** A format that is converted to JSON at import. The values are also the names that users see. */
export type SourceFormat = 'YAML' | 'JSONC';

/** Only the extension decides, so a `.json` file is never converted. Null for any other file. */
export function getSourceFormat(fileName: string): SourceFormat | null {
  // Some browsers and mail programs append `.txt` to an extension that they do not know.
  if (/\.ya?ml(\.txt)?$/i.test(fileName)) {
    return 'YAML';
  }
  return /\.jsonc(\.txt)?$/i.test(fileName) ? 'JSONC' : null;
}
