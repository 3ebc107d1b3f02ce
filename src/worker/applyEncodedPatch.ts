import { applyParsedPatch } from '../engine/patch/applyParsedPatch';
import { createPayloadParseFailure, describeParseError } from '../engine/patch/applyPatch';
import { parsePatch } from '../engine/patch/parsePatch';
import type { PatchResult } from '../engine/patch/types';
import { applyRecipe } from '../engine/recipe/applyRecipe';
import { parseRecipe } from '../engine/recipe/file/parseRecipe';
import type { RecipeResult } from '../engine/recipe/types';
import type { Replayer } from '../engine/replay/createReplayer';
import { applyWildcardPatch } from '../engine/wildcards/expandWildcards';
import type { Content } from '../models/content';
import type { EncodedPayload } from '../models/payload';
import { decodeUtf8 } from '../models/utf8';
import { createBoundedCache } from './createBoundedCache';
import { findRouteLabel } from './findRouteLabel';

/** A JSON Patch, with or without wildcards, or the file of a recipe. `sha256` finds it in the cache. */
export type EncodedPatch = Content & { kind: 'plain' | 'wildcards' | 'recipe' };

/** `reason` is text for users. */
type LoadedPatch =
  | { ok: true; apply(text: string, routeLabel: string | null): PatchResult | RecipeResult }
  | { ok: false; reason: string };

const patchCache = createBoundedCache<LoadedPatch>(2);

function loadRecipe(recipeText: string): LoadedPatch {
  const result = parseRecipe(recipeText);
  return result.ok
    ? { ok: true, apply: (text, routeLabel) => applyRecipe(text, result.recipe, routeLabel) }
    : { ok: false, reason: result.message };
}

function loadJsonPatch(patchText: string, expandsWildcards: boolean): LoadedPatch {
  const result = parsePatch(patchText, { refusesConditions: true });
  if (!result.ok) {
    return { ok: false, reason: `${describeParseError('patch', result.error)}.` };
  }
  const applyOperations = expandsWildcards ? applyWildcardPatch : applyParsedPatch;
  return { ok: true, apply: text => applyOperations(text, result.patch) };
}

export function loadPatch({ kind, sha256, bytes }: EncodedPatch): LoadedPatch {
  return patchCache.prepareValue(`${kind} ${sha256}`, () =>
    kind === 'recipe'
      ? loadRecipe(decodeUtf8(bytes))
      : loadJsonPatch(decodeUtf8(bytes), kind === 'wildcards'),
  );
}

/** For a patch that `loadPatch` has accepted. `text` is that of `payload`. */
export function applyEncodedPatch(
  replayer: Replayer,
  patch: EncodedPatch,
  text: string,
  payload: Omit<EncodedPayload, 'bytes'>,
): PatchResult | RecipeResult {
  const { parseError } = payload.inspection;
  if (parseError !== null) {
    return createPayloadParseFailure(parseError);
  }
  const loaded = loadPatch(patch);
  if (!loaded.ok) {
    throw new Error(`The patch with sha256 ${patch.sha256} does not parse`);
  }
  return loaded.apply(text, patch.kind === 'recipe' ? findRouteLabel(replayer, payload) : null);
}
