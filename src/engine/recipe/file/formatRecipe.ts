import type { Recipe, RecipeStep, StepAction } from '../types';
import { RECIPE_FORMAT, RECIPE_VERSION } from './recipeFile';

/** The JSON text of each member. Null is undecided, and undefined is left out. */
type MemberTexts = Record<string, string | null | undefined>;

function formatObject(members: MemberTexts): string {
  const memberTexts = Object.entries(members)
    .filter(([, text]) => text !== undefined)
    .map(([name, text]) => (text === null ? '"undecided": true' : `"${name}": ${text}`));
  return `{ ${memberTexts.join(', ')} }`;
}

function formatString(text: string | null): string | null {
  return text === null ? null : JSON.stringify(text);
}

function formatFields(fields: string[]): string {
  return `[${fields.map(formatString).join(', ')}]`;
}

function formatLines(itemTexts: string[], indentation: string): string {
  const lines = itemTexts.map(text => `${indentation}  ${text}`);
  return lines.length === 0 ? '[]' : `[\n${lines.join(',\n')}\n${indentation}]`;
}

function listActionMembers(step: StepAction): MemberTexts {
  switch (step.kind) {
    case 'move':
    case 'convert':
      return { to: formatString(step.to) };
    case 'map': {
      const mappingTexts = step.mappings.map(({ from, to }) => formatObject({ from, to }));
      return { mappings: formatLines(mappingTexts, '    ') };
    }
    case 'split':
      return { separator: formatString(step.separator), into: formatFields(step.into) };
    case 'join':
      return { separator: formatString(step.separator), from: formatFields(step.from) };
    case 'date':
      return { from: formatString(step.from), to: formatString(step.to) };
    case 'set':
      return { value: step.value };
    case 'remove':
      return {};
  }
}

function formatStep(step: RecipeStep): string {
  const { kind, field, where, route } = step;
  return formatObject({
    kind: formatString(kind),
    field: formatString(field),
    ...listActionMembers(step),
    where: where && formatObject({ field: formatString(where.field), equals: where.equals }),
    route: route === undefined ? undefined : formatString(route),
  });
}

/** Writes the file that `parseRecipe` reads, with one step or mapping to a line. */
export function formatRecipe({ name, steps }: Recipe): string {
  return `{
  "format": "${RECIPE_FORMAT}",
  "version": ${RECIPE_VERSION},
  "name": ${JSON.stringify(name)},
  "steps": ${formatLines(steps.map(formatStep), '  ')}
}
`;
}
