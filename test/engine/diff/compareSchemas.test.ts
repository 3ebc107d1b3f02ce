import fc from 'fast-check';
import { compareSchemas } from '../../../src/engine/diff/compareSchemas';
import * as unchangedNodes from '../../../src/engine/diff/graph/findUnchangedNodes';
import { preparePlainDiff } from '../../../src/engine/diff/prepared/preparePlainDiff';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createSchemaPairArbitrary } from './schemaPairs';

test('skipping the unchanged subschemas of a plain schema changes no row or identity', () => {
  fc.assert(
    fc.property(createSchemaPairArbitrary('2020-12'), pair => {
      const formatDiff = () => preparePlainDiff(compareSchemas(pair), 'both').formatted;
      const findUnchangedNodes = jest.spyOn(unchangedNodes, 'findUnchangedNodes');
      findUnchangedNodes.mockReturnValue(new Map());
      const expected = formatDiff();
      findUnchangedNodes.mockRestore();

      expect(formatDiff()).toEqual(expected);
    }),
    getPropertyParameters(100),
  );
});
