import type { SourcePosition } from '../json/types';

/** `name` is a relative path, possibly only a base name, or an absolute URI. */
export type SchemaFile = { name: string; text: string };

export type BundleInput = { rootName: string; files: SchemaFile[] };

export type MissingReference = {
  /** The file that contains the reference. */
  fileName: string;
  /** The value of `$ref` or `$dynamicRef`. */
  reference: string;
  cause: 'missingFile' | 'ambiguousFile' | 'missingTarget' | 'missingValue';
};

export type FileParseError = SourcePosition & { fileName: string; message: string };

export type BundleFailure = {
  ok: false;
  /** Text for users, with one line for each problem. */
  reason: string;
  missingReferences: MissingReference[];
  parseErrors: FileParseError[];
};

/** `fileNames` are the root and the files that it reaches. */
export type BundleResult = { ok: true; text: string; fileNames: string[] } | BundleFailure;
