import type { FileParseError, MissingReference } from './types';

const CAUSE_DESCRIPTIONS: Record<MissingReference['cause'], string> = {
  missingFile: 'which is not among the files. Add that file.',
  ambiguousFile: 'which cannot be told apart from a file of the same name. Import a zip instead.',
  missingTarget: 'but there is no schema at that location.',
  missingValue: 'but there is nothing at that location.',
};

export function describeMissingReference({ fileName, reference, cause }: MissingReference): string {
  return `${fileName} refers to ${reference}, ${CAUSE_DESCRIPTIONS[cause]}`;
}

export function describeParseError({ fileName, line, column, message }: FileParseError): string {
  return `${fileName} is not valid JSON at line ${line}, column ${column}: ${message}`;
}
