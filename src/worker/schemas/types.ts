import type { SchemaFile } from '../../engine/bundle/types';
import type { OpenApiVersion } from '../../engine/schema/types';
import type { DescriptionFile } from '../../formats/description/readDescriptionFile';
import type { FormatResult } from '../../formats/FormatError';
import type { ApiSummary, ImportedApi } from './ImportedApi';

/** `sizeBytes` is the larger size, before or after conversion. `description` is null for any other file. */
export type ImportFile = SchemaFile & {
  sizeBytes: number;
  description: FormatResult<DescriptionFile> | null;
};

/** Finds a description that the worker holds. */
export type DescriptionReference = { importId: string; fileName: string };

/** What the worker keeps of an import while the user chooses. */
export type ImportContent = {
  files: ImportFile[];
  /** Each description that has been chosen as a whole API. */
  apisByFileName: Map<string, ImportedApi>;
};

/**
 * `files` lists the possible roots, the likeliest first. Those in `apiNames` describe an API,
 * and `componentNames` are those of the only such API. `openApi` is one description, and lists its components.
 */
export type ImportChoices =
  | { kind: 'files'; names: string[]; apiNames: string[]; componentNames: string[] }
  | { kind: 'openApi'; names: string[]; fileName: string; version: OpenApiVersion };

export type ImportInspection =
  | ImportChoices
  | { kind: 'document'; fileName: string; text: string }
  | { kind: 'invalid'; fileName: string; reason: string };

export type BuildFailure = {
  ok: false;
  /** Text for users. */
  problems: string[];
  omittedProblemCount: number;
  /** The root file as it is, when it can be imported without its references. */
  rootText: string | null;
};

export type ImportedDescription = { reference: DescriptionReference; summary: ApiSummary };

/** What becomes a side. The text of a description stays in the worker, since it can have 50 MB. */
export type SideSource = { text: string } | { description: ImportedDescription };

/** `unusedNames` are the files that no root schema reaches. */
export type BuiltSchema = ({ ok: true; unusedNames: string[] } & SideSource) | BuildFailure;
