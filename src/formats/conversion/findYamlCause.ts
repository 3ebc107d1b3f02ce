import { SCALAR_STYLE, type ScalarEvent } from 'js-yaml';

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
  [/[\u00a0\u2007\u202f](?:(?<=(?:^[ \t]*-?|:).)|#)/m, NO_BREAK_SPACE_MESSAGE],
  [/[\u2000-\u200b\u2060\u3000\ufeff](?<=(?:^[ \t]*-?|:).)/m, INVISIBLE_CHARACTER_MESSAGE],
];

/** After one word, such as a number or a type name, this changes its meaning. Prose may end in one. */
const TRAILING_SPACE: [RegExp, string] = [/[\u00a0\u2007\u202f]$/m, NO_BREAK_SPACE_MESSAGE];

const SEVERAL_WORDS = /\S\s+\S/;

/** Text that is not YAML. The library reports only its effect, such as an implicit key. */
const FOREIGN_TEXTS: [RegExp, string][] = [
  [/^[ \t]*(?:```|~~~)/m, 'A Markdown code fence is not YAML; remove the fence lines'],
  [/^(?:<{7}|>{7}) /m, 'A merge conflict marker is not YAML; resolve the conflict'],
  [/^[ \t]*\{(?:\{|%)/m, TEMPLATE_MESSAGE],
  [/^[ \t]*\/[/*]/m, 'A YAML comment starts with #'],
  [/^\t/m, 'Tabs are not allowed as indentation'],
  ...MISREAD_SPACES,
  TRAILING_SPACE,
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

/** `value` is the text of `scalar`. */
export function findMisreadSpace(
  yamlText: string,
  { style, valueStart, valueEnd }: ScalarEvent,
  value: string,
): YamlProblem | null {
  if (style !== SCALAR_STYLE.PLAIN || !/[^ -~]/.test(value)) {
    return null;
  }
  const causes = SEVERAL_WORDS.test(value) ? MISREAD_SPACES : [...MISREAD_SPACES, TRAILING_SPACE];
  return findFirstProblem(causes, yamlText.slice(valueStart, valueEnd), valueStart);
}

/** Looks for the cause of a syntax error in its line and the one before, which it can continue. */
export function findYamlCause(yamlText: string, errorOffset: number): YamlProblem | null {
  const findLineStart = (offset: number): number => yamlText.lastIndexOf('\n', offset - 1) + 1;
  const startOffset = findLineStart(findLineStart(errorOffset) - 1);
  const endOffset = yamlText.indexOf('\n', errorOffset);
  const lines = yamlText.slice(startOffset, endOffset === -1 ? undefined : endOffset);
  return findFirstProblem(FOREIGN_TEXTS, lines, startOffset);
}
