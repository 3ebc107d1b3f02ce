import fc from 'fast-check';
import { createReplayer } from '../../../../src/engine/replay/createReplayer';
import { getPropertyParameters } from '../../../support/getPropertyParameters';
import { reorderDocument } from '../../../support/reorderDocument';
import { createInstanceArbitrary } from '../../../support/schemaArbitraries';
import { prepareDiff } from '../prepared/prepareDiff';
import {
  applyEdit,
  createEditArbitrary,
  createPair,
  createSchemaPairArbitrary,
} from '../schemaPairs';
import { listRows, matchRows } from './matchRows';

function isSupported(pair) {
  return Object.values(createReplayer(pair).unsupported).flat().length === 0;
}

const pairs = createSchemaPairArbitrary('2020-12').filter(isSupported);
const instances = fc.array(createInstanceArbitrary(), { minLength: 30, maxLength: 30 });

function formatRow({ keyword, message, beforeText, afterText }) {
  return [keyword, message, beforeText, afterText].join();
}

/** Puts `text` under the property `name`, with its references. */
function nestSchema(text: string, name: string) {
  return JSON.parse(text.replaceAll('"$ref":"#', `"$ref":"#/properties/${name}`));
}

function joinSchemas(leftText: string, rightText: string) {
  return {
    type: 'object',
    properties: { left: nestSchema(leftText, 'left'), right: nestSchema(rightText, 'right') },
  };
}

test('no two rows share an identity', () => {
  fc.assert(
    fc.property(pairs, ({ baselineText, candidateText }) => {
      const rows = listRows(baselineText, candidateText, { role: 'both' });

      expect(new Set(rows.map(row => row.identity)).size).toBe(rows.length);
    }),
    getPropertyParameters(300),
  );
});

test('acceptances survive reformatting, and the reordering of members and branches', () => {
  fc.assert(
    fc.property(pairs, ({ baselineText, candidateText }) => {
      const rows = listRows(baselineText, candidateText);
      const nextRows = listRows(reorderDocument(baselineText), reorderDocument(candidateText));
      // Branches that are equally similar can pair differently, which gives other changes.
      fc.pre(String(rows.map(formatRow).sort()) === String(nextRows.map(formatRow).sort()));

      expect(matchRows(rows, nextRows)).toEqual(rows.map(() => 'accepted'));
    }),
    getPropertyParameters(300),
  );
});

test('acceptances survive an edit elsewhere, and cover none of its changes', () => {
  fc.assert(
    fc.property(pairs, pairs, (left, right) => {
      const baseline = joinSchemas(left.baselineText, right.baselineText);
      const rows = listRows(baseline, joinSchemas(left.candidateText, right.baselineText));
      const nextRows = listRows(baseline, joinSchemas(left.candidateText, right.candidateText));

      expect(matchRows(rows, nextRows)).toEqual(
        nextRows.map(row => (row.pointer.startsWith('/properties/left') ? 'accepted' : 'open')),
      );
    }),
    getPropertyParameters(150),
  );
});

test('two candidates that break different payloads never have the same acceptances', () => {
  // With unions or references, an edit that is no change can alter which values a change reaches.
  const treePairs = pairs.filter(pair => !/anyOf|oneOf|\$ref/.test(pair.baselineText));
  fc.assert(
    fc.property(treePairs, createEditArbitrary('2020-12'), instances, (pair, edit, payloads) => {
      const nextCandidate = applyEdit(JSON.parse(pair.candidateText), edit);
      const listRegressions = candidate => {
        const replayer = createReplayer(createPair(pair.baselineText, candidate));
        return payloads.map(value => replayer.replayInstance(value, {}).verdict === 'regression');
      };
      fc.pre(
        String(listRegressions(nextCandidate)) !== String(listRegressions(pair.candidateText)),
      );
      const listFingerprints = candidate =>
        listRows(pair.baselineText, candidate)
          .map(row => `${row.identity} ${row.fingerprint}`)
          .sort();

      expect(listFingerprints(nextCandidate)).not.toEqual(listFingerprints(pair.candidateText));
    }),
    getPropertyParameters(40),
  );
});

test('a payload that two edits break has a row of each, so accepting one does not cover it', () => {
  const regressions = fc
    .tuple(pairs, instances)
    .map(([pair, payloads]) => {
      const replayer = createReplayer(pair);
      const isRegression = value => replayer.replayInstance(value, {}).verdict === 'regression';
      return { ...pair, payload: payloads.find(isRegression) };
    })
    .filter(({ payload }) => payload !== undefined);
  fc.assert(
    fc.property(regressions, regressions, (left, right) => {
      const diff = prepareDiff(
        JSON.stringify(joinSchemas(left.baselineText, right.baselineText)),
        JSON.stringify(joinSchemas(left.candidateText, right.candidateText)),
      );

      const { entryIndexes } = diff.analyzeImpact({ left: left.payload, right: right.payload }, {});

      const names = entryIndexes.map(index => diff.formatted.rows[index].pointer.split('/')[2]);
      expect(new Set(names)).toEqual(new Set(['left', 'right']));
    }),
    getPropertyParameters(30),
  );
});
