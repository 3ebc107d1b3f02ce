// The engine's entry points. All are synchronous and pure, and need neither React nor React Native.

export { findCounterexamples } from './counterexamples/findCounterexamples';
export { diffSchemas } from './diff/diffSchemas';
export { inspectPayload } from './json/parsing/inspectPayload';
export { applyPatch } from './patch/applyPatch';
export { createReplayer } from './replay/createReplayer';
export { compileSchema } from './schema/compileSchema';

export type { DiffEntry } from './diff/types';
export type { PayloadInspection } from './json/types';
export type { OperationRecord } from './patch/types';
export type { EvidenceError, Verdict } from './replay/types';
export type { KeywordProfile, SchemaOptions, SchemaPair } from './schema/types';
