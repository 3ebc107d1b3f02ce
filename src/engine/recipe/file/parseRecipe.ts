import * as v from 'valibot';
import { COMPACT_LAYOUT, layOutJson } from '../../json/display/layOutJson';
import { parseJsonToDepth } from '../../json/parsing/parseJson';
import { removeBom } from '../../json/repair/repairs';
import type { JsonValue } from '../../json/types';
import { isJsonObject } from '../../json/values/isJsonObject';
import { MAX_NESTING_DEPTH } from '../../limits';
import { findChildNode } from '../../patch/findTarget';
import { createDocument, getNodeText, type SourceNode } from '../../patch/sourceTree';
import { quoteText } from '../../text/clipText';
import { findStepProblem } from '../findStepProblem';
import type { Recipe, RecipeStep, StepAction, ValueText } from '../types';
import {
  fileStepSchema,
  RECIPE_FORMAT,
  RECIPE_VERSION,
  recipeFileSchema,
  type FileStep,
} from './recipeFile';

/** `message` is text for users, and names the step. `stepIndex` is null if no step is at fault. */
export type RecipeParseResult =
  { ok: true; recipe: Recipe } | { ok: false; stepIndex: number | null; message: string };

/** The file, its steps, a step, its mappings and a mapping enclose a value. */
const MAX_RECIPE_DEPTH = MAX_NESTING_DEPTH + 5;

/** `parseRecipe` returns it as a failure. */
class RecipeError extends Error {}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue);
  if (path === null) {
    return 'It must be an object.';
  }
  const member = quoteText(path);
  if (issue.input === undefined) {
    return `${member} is missing.`;
  }
  if (issue.type === 'strict_object') {
    return issue.expected === 'never' ? `${member} is not known.` : `${member} must be an object.`;
  }
  return `${member} ${issue.message}.`;
}

function checkShape<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) {
    throw new RecipeError(describeIssue(result.issues[0]));
  }
  return result.output;
}

/** Reads the source text, because a parsed number has lost its spelling. */
function readValueText(node: SourceNode | undefined, ...tokens: string[]): ValueText {
  const valueNode = tokens.reduce(findChildNode, node);
  const valueText = valueNode && layOutJson(getNodeText(valueNode), COMPACT_LAYOUT);
  if (!valueText) {
    throw new RecipeError(`${quoteText(tokens.join('.'))} is too large.`);
  }
  return valueText;
}

function isDecided<Name extends string>(
  object: { undecided?: true } & Partial<Record<Name, unknown>>,
  name: Name,
): boolean {
  const hasMember = object[name] !== undefined;
  if (hasMember === (object.undecided === true)) {
    const fault = hasMember ? 'but has both' : 'but has neither';
    throw new RecipeError(`It needs "${name}" or "undecided": true, ${fault}.`);
  }
  return hasMember;
}

function readAction(step: FileStep, node: SourceNode | undefined): StepAction {
  const { kind, field } = step;
  switch (kind) {
    case 'move':
      return { kind, field, to: isDecided(step, 'to') ? (step.to ?? null) : null };
    case 'convert':
      return { kind, field, to: step.to };
    case 'map': {
      const mappings = step.mappings.map((mapping, index) => ({
        from: readValueText(node, 'mappings', String(index), 'from'),
        to: isDecided(mapping, 'to') ? readValueText(node, 'mappings', String(index), 'to') : null,
      }));
      return { kind, field, mappings };
    }
    case 'split':
      return { kind, field, separator: step.separator, into: step.into };
    case 'join':
      return { kind, field, separator: step.separator, from: step.from };
    case 'date':
      return {
        kind,
        field,
        from: isDecided(step, 'from') ? (step.from ?? null) : null,
        to: step.to,
      };
    case 'set':
      return { kind, field, value: isDecided(step, 'value') ? readValueText(node, 'value') : null };
    case 'remove':
      return { kind, field };
  }
}

function readStep(value: unknown, node: SourceNode | undefined): RecipeStep {
  const fileStep = checkShape(fileStepSchema, value);
  const step: RecipeStep = readAction(fileStep, node);
  if (fileStep.where !== undefined) {
    step.where = { field: fileStep.where.field, equals: readValueText(node, 'where', 'equals') };
  }
  if (fileStep.route !== undefined) {
    step.route = fileStep.route;
  }
  const problem = findStepProblem(step);
  if (problem !== null) {
    throw new RecipeError(`${problem.message} Check "${problem.member}".`);
  }
  return step;
}

function readFile(text: string): JsonValue {
  const parsed = parseJsonToDepth(text, MAX_RECIPE_DEPTH);
  if (!parsed.ok) {
    const { message, line, column } = parsed.error;
    throw new RecipeError(`The file is not JSON: ${message} (line ${line}, column ${column}).`);
  }
  const file = parsed.value;
  if (!isJsonObject(file) || file.format !== RECIPE_FORMAT) {
    throw new RecipeError(`The file is not a recipe: it has no "format": "${RECIPE_FORMAT}".`);
  }
  if (typeof file.version === 'number' && file.version > RECIPE_VERSION) {
    throw new RecipeError(`The recipe has version ${file.version}. Update Schemaproof to open it.`);
  }
  return file;
}

/** Reads a recipe file, as docs/recipes.md describes it. */
export function parseRecipe(fileText: string): RecipeParseResult {
  const text = removeBom(fileText);
  let stepIndex: number | null = null;
  try {
    const file = checkShape(recipeFileSchema, readFile(text));
    const stepsNode = findChildNode(createDocument(text).root, 'steps');
    const steps: RecipeStep[] = [];
    for (stepIndex = 0; stepIndex < file.steps.length; stepIndex++) {
      steps.push(readStep(file.steps[stepIndex], findChildNode(stepsNode, String(stepIndex))));
    }
    return { ok: true, recipe: { name: file.name, steps } };
  } catch (error) {
    if (error instanceof RecipeError) {
      const prefix = stepIndex === null ? '' : `Step ${stepIndex + 1}: `;
      return { ok: false, stepIndex, message: prefix + error.message };
    }
    throw error;
  }
}
