import { DEFAULT_SCHEMA_OPTIONS } from '../../models/schemaOptions';
import { createActionThunk } from '../core/createAppThunk';
import { SAMPLE_PAYLOADS } from './samplePayloads';
import { SAMPLE_BASELINE_TEXT, SAMPLE_CANDIDATE_TEXT } from './sampleSchemas';
import { formatShopBaseline, formatShopCandidate } from './shopDescriptions';
import { listShopPayloads } from './shopTraffic';
import { storeSample } from './storeSample';

export const createSampleProject = createActionThunk(
  'sample/createSampleProject',
  (_argument: void, api) =>
    storeSample(api, {
      name: 'Orders',
      schemaOptions: DEFAULT_SCHEMA_OPTIONS,
      schemaTexts: { baseline: SAMPLE_BASELINE_TEXT, candidate: SAMPLE_CANDIDATE_TEXT },
      payloads: SAMPLE_PAYLOADS,
    }),
);

export const createSampleApiProject = createActionThunk(
  'sample/createSampleApiProject',
  (_argument: void, api) =>
    storeSample(api, {
      name: 'Shop API',
      schemaOptions: { ...DEFAULT_SCHEMA_OPTIONS, profile: 'full' },
      schemaTexts: { baseline: formatShopBaseline(), candidate: formatShopCandidate() },
      payloads: listShopPayloads(),
    }),
);
