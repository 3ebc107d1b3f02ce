import type { Scalar } from 'yaml';

export type YamlProblem = { offset: number; message: string };

export const TEMPLATE_MESSAGE = 'A template expression is not YAML; import the rendered file';
const NO_BREAK_SPACE_MESSAGE =
  'A no-break space is not a space in YAML; use an ordinary space, or quote the text';
const INVISIBLE_CHARACTER_MESSAGE =
  'An invisible character is not a space in YAML; use an ordinary space, or delete it';

/**
 * Where an unquoted scalar has taken in a character that looks like indentation or a separator.
 * YAML reads it as text, without an error, so the structure would silently differ.
 */
const MISREAD_SPACES: [RegExp, string][] = [
  [/[\u00a0\u2007\u202f](?:(?<=(?:^[ \t]*-?|:).)|#|$)/m, NO_BREAK_SPACE_MESSAGE],
  [/[\u2000-\u200b\u2060\u3000\ufeff](?<=(?:^[ \t]*-?|:).)/m, INVISIBLE_CHARACTER_MESSAGE],
];

/** Text that is not YAML. The library reports only its effect, such as an implicit key. */
const FOREIGN_TEXTS: [RegExp, string][] = [
  [/^[ \t]*(?:```|~~~)/m, 'A Markdown code fence is not YAML; remove the fence lines'],
  [/^(?:<{7}|>{7}) /m, 'A merge conflict marker is not YAML; resolve the conflict'],
  [/^[ \t]*\{(?:\{|%)/m, TEMPLATE_MESSAGE],
  [/^[ \t]*\/[/*]/m, 'A YAML comment starts with #'],
  ...MISREAD_SPACES,
  [/[“„‘](?<=(?:^|[:,[{-])[ \t]*.)/m, 'Curly quotes do not quote in YAML; use straight quotes'],
];

function findFirstProblem(
  causes: [RegExp, string][],
  text: string,
  textOffset: number,
): YamlProblem | null {
  for (const [pattern, message] of causes) {
    const index = text.search(pattern);
    if (index !== -1) {
      return { offset: textOffset + index, message };
    }
  }
  return null;
}

export function findMisreadSpace(yamlText: string, scalar: Scalar.Parsed): YamlProblem | null {
  const [startOffset, endOffset] = scalar.range;
  return scalar.type === 'PLAIN' && /[^ -~]/.test(scalar.source)
    ? findFirstProblem(MISREAD_SPACES, yamlText.slice(startOffset, endOffset), startOffset)
    : null;
}

/** Looks for the cause of a syntax error in the lines that the two offsets span. */
export function findYamlCause(
  yamlText: string,
  [startOffset, endOffset]: [number, number],
): YamlProblem | null {
  const lineOffset = yamlText.lastIndexOf('\n', startOffset - 1) + 1;
  const lineEndOffset = yamlText.indexOf('\n', endOffset);
  const lines = yamlText.slice(lineOffset, lineEndOffset === -1 ? undefined : lineEndOffset);
  return findFirstProblem(FOREIGN_TEXTS, lines, lineOffset);
}
