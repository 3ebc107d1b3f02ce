import { mapSides, type Sides } from '../../schema/comparison/sides';
import type { MessageRole } from '../../schema/types';
import { matchesRange } from '../mediaTypes';
import type { Content } from '../types';
import { createMissTest, type Finding, type Rule } from './changes';
import { getDeclaredMediaType, includesMediaType } from './pairContents';
import { isOnBothSides } from './pairItems';

const KEEPS_WORKING = 'Existing clients keep working.';

function getPresenceRule(isAdded: boolean, role: MessageRole, noun: string): Rule {
  if (isAdded) {
    const message = `New media type for ${noun}`;
    return { severity: 'safe', direction: 'loosen', message, consequence: KEEPS_WORKING };
  }
  return {
    severity: 'breaking',
    direction: 'tighten',
    message: `Media type removed from ${noun}`,
    consequence:
      role === 'incoming'
        ? 'Clients that send it will be rejected.'
        : 'Clients that expect it will receive another media type, or no body.',
  };
}

function getParameterRule({ baseline, candidate }: Sides<string>, role: MessageRole): Rule {
  const isExtended = candidate.startsWith(`${baseline};`);
  const isReduced = baseline.startsWith(`${candidate};`);
  const isSafe = role === 'incoming' ? isReduced : isExtended;
  return {
    severity: isSafe ? 'safe' : 'review',
    direction: null,
    message: 'The media type has other parameters',
    consequence: isSafe
      ? KEEPS_WORKING
      : 'Clients that depend on the exact Content-Type header must be updated.',
  };
}

function getRenameRule({ baseline, candidate }: Sides<string>, role: MessageRole): Rule {
  const isGeneralized = includesMediaType(candidate, baseline);
  // A server that accepts plain JSON need not accept a type with the suffix `+json`.
  const isSafe = role === 'incoming' ? matchesRange(candidate, baseline) : !isGeneralized;
  const breakingConsequence =
    role === 'incoming'
      ? `Clients that send ${baseline} may be rejected.`
      : `Clients that expect ${baseline} may receive another media type.`;
  return {
    severity: isSafe ? 'safe' : 'breaking',
    direction: isGeneralized ? 'loosen' : 'tighten',
    message: `The media type is more ${isGeneralized ? 'general' : 'specific'}`,
    consequence: isSafe ? KEEPS_WORKING : breakingConsequence,
  };
}

function getRule(pair: Sides<Content | null>, role: MessageRole, noun: string): Rule {
  if (!isOnBothSides(pair)) {
    return getPresenceRule(pair.baseline === null, role, noun);
  }
  const mediaTypes = mapSides(pair, ({ mediaType }) => mediaType);
  return mediaTypes.baseline === mediaTypes.candidate
    ? getParameterRule(mapSides(pair, getDeclaredMediaType), role)
    : getRenameRule(mediaTypes, role);
}

/** Compares the names of a result of `pairContents`. `noun` is "requests" or "responses". */
export function compareMediaTypes(
  pair: Sides<Content | null>,
  role: MessageRole,
  noun: string,
): Finding | null {
  const names = mapSides(pair, content => content && getDeclaredMediaType(content));
  if (names.baseline === names.candidate) {
    return null;
  }
  return {
    ...getRule(pair, role, noun),
    keyword: 'content',
    beforeText: names.baseline,
    afterText: names.candidate,
    affects: createMissTest('body', 'mediaType'),
  };
}
