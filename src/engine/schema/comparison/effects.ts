import type { SchemaSide } from '../types';

/** A set of the flags below: what a change can do to the set of valid instances. */
export type Effect = number;

export const NO_EFFECT = 0;
export const TIGHTENS = 1;
export const LOOSENS = 2;
export const CHANGES = TIGHTENS | LOOSENS;
/** A change that is listed although it asserts nothing, such as one of `format`. */
export const INFORMS = 4;

/** A set of the flags below: how a subschema's result can influence its parent's result. */
export type Polarity = number;

export const POSITIVE = 1;
export const NEGATIVE = 2;
export const MIXED = POSITIVE | NEGATIVE;

/** Returns the effect on the parent. It also composes two polarities, which use the same bits. */
export function applyPolarity(effect: Effect, polarity: Polarity): Effect {
  const invertedEffect = ((effect & TIGHTENS) << 1) | ((effect & LOOSENS) >> 1);
  return (
    (polarity & POSITIVE ? effect : NO_EFFECT) |
    (polarity & NEGATIVE ? invertedEffect : NO_EFFECT) |
    (effect & INFORMS)
  );
}

export function createEffect(canTighten: boolean, canLoosen: boolean): Effect {
  return (canTighten ? TIGHTENS : NO_EFFECT) | (canLoosen ? LOOSENS : NO_EFFECT);
}

/** The flag of a change that can make `side` reject what the other side accepts. */
export function getRejectionEffect(side: SchemaSide): Effect {
  return side === 'candidate' ? TIGHTENS : LOOSENS;
}
