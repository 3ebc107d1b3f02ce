import * as v from 'valibot';
import { LIMITS } from '../../models/limits';
import type { NamedBytes } from '../zip/types';
import { IndexSchema } from './fieldSchemas';
import { parseRecord } from './parseRecord';

/** A patch run has its patch, and a patch, an inverse and operation records for each target. */
const MAX_TEXT_COUNT = 1 + 3 * LIMITS.payloadCount;

export function createTextSizesSchema(maxTextBytes: number): v.GenericSchema<number[]> {
  return v.pipe(
    v.array(v.pipe(IndexSchema, v.maxValue(maxTextBytes))),
    v.maxLength(MAX_TEXT_COUNT),
  );
}

/** Returns the entry names of the stream's parts, in order. */
export function parseStreamIndex(file: NamedBytes): string[] {
  return parseRecord(v.object({ parts: v.array(v.string()) }), file).parts;
}
