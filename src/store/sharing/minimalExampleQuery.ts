import type { ExampleSource } from '../../models/sharing';
import { defineTrackedQuery } from '../core/defineTrackedQuery';
import { reducePayload } from './reducePayload';

export const minimalExampleQuery = defineTrackedQuery(
  'minimalExample',
  (source: ExampleSource, { extra, signal }, reportProgress) =>
    reducePayload(extra, source, signal, reportProgress),
);
