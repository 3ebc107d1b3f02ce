import type { Severity } from '../engine/diff/types';

/** The most severe comes first. */
export const SEVERITIES: readonly Severity[] = ['breaking', 'review', 'safe'];
