import fc from 'fast-check';
import { applyPatch as applyReferencePatch } from 'fast-json-patch';
import { applyInversePatch } from '../../../src/engine/patch/applyPatch';
import { appendToken } from '../../../src/engine/pointer/formatPointer';
import { getValueAtPointer } from '../../../src/engine/pointer/getValueAtPointer';
import { formatRecipe } from '../../../src/engine/recipe/file/formatRecipe';
import { parseRecipe } from '../../../src/engine/recipe/file/parseRecipe';
import type { RecipeStep } from '../../../src/engine/recipe/types';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { PAYLOAD_TEXTS, STEPS } from './recipeArbitraries';
import { runValidRecipe } from './runValidRecipe';

/** A payload, and those of many steps that change it in turn. */
const CASES = fc
  .tuple(PAYLOAD_TEXTS, fc.array(STEPS, { minLength: 12, maxLength: 12 }))
  .map(([payloadText, candidateSteps]) => {
    const steps: RecipeStep[] = [];
    let text = payloadText;
    for (const step of candidateSteps) {
      const { resultText } = runValidRecipe(text, step);
      if (resultText !== text) {
        steps.push(step);
        text = resultText;
      }
    }
    return { payloadText, steps };
  })
  .filter(({ steps }) => steps.length > 0);

function listScalars(value, pointer = '') {
  return typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap(key => listScalars(value[key], appendToken(pointer, key)))
    : [{ pointer, value }];
}

function isNamedByStep(pointer: string, step) {
  const fields = step.kind === 'join' ? step.from : [step.field];
  return fields.some(field => new RegExp(`^${field.replace(/\*/g, '\\d+')}(/|$)`).test(pointer));
}

test('the plain patch gives the same value under fast-json-patch', () => {
  const property = fc.property(CASES, ({ payloadText, steps }) => {
    const { resultText, plainPatchText } = runValidRecipe(payloadText, ...steps);

    const reference = applyReferencePatch(
      JSON.parse(payloadText),
      JSON.parse(plainPatchText),
      true,
    );

    expect(reference.newDocument).toEqual(JSON.parse(resultText));
  });
  fc.assert(property, getPropertyParameters(300));
});

test('the inverse restores the exact text', () => {
  const property = fc.property(CASES, ({ payloadText, steps }) => {
    const { resultText, inversePatchText } = runValidRecipe(payloadText, ...steps);

    expect(applyInversePatch(resultText, inversePatchText)).toEqual({
      ok: true,
      resultText: payloadText,
    });
  });
  fc.assert(property, getPropertyParameters(300));
});

test('no value changes that no step names', () => {
  const property = fc.property(CASES, ({ payloadText, steps }) => {
    // Removing an item shifts the indices of the others.
    fc.pre(!steps.some(({ kind, field }) => kind === 'remove' && field.endsWith('*')));
    const unnamedScalars = listScalars(JSON.parse(payloadText)).filter(
      ({ pointer }) => !steps.some(step => isNamedByStep(pointer, step)),
    );

    const result = JSON.parse(runValidRecipe(payloadText, ...steps).resultText);

    expect(unnamedScalars.map(({ pointer }) => getValueAtPointer(result, pointer))).toEqual(
      unnamedScalars.map(({ value }) => value),
    );
  });
  fc.assert(property, getPropertyParameters(300));
});

test('running a step again changes nothing more', () => {
  const property = fc.property(CASES, ({ payloadText, steps: [step] }) => {
    // A move from /a/a to /a finds another value to move in {"a":{"a":{"a":1}}}.
    fc.pre(step.kind !== 'move' || !step.field.startsWith(`${step.to}/`));
    const { resultText } = runValidRecipe(payloadText, step);

    expect(runValidRecipe(resultText, step).resultText).toBe(resultText);
  });
  fc.assert(property, getPropertyParameters(300));
});

test('a recipe is the same after it is written to a file and read', () => {
  const property = fc.property(fc.string(), fc.array(STEPS), (name, steps) => {
    expect(parseRecipe(formatRecipe({ name, steps }))).toEqual({
      ok: true,
      recipe: { name, steps },
    });
  });
  fc.assert(property, getPropertyParameters(100));
});
