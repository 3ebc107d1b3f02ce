import type { SchemaFile } from '../../engine/bundle/types';
import type { OpenApiDescription } from '../../formats/openapi/readOpenApiDescription';

/** What the worker keeps of an import while the user chooses. */
export type ImportContent = { files: SchemaFile[]; description: OpenApiDescription | null };

/** The possible roots, the likeliest first, or the components of an OpenAPI description. */
export type ImportChoices =
  | { kind: 'files'; names: string[] }
  | { kind: 'openApi'; names: string[]; fileName: string; version: string };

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

/** `unusedNames` are the files that no root reaches. */
export type BuiltSchema = { ok: true; text: string; unusedNames: string[] } | BuildFailure;
