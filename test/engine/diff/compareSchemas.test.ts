import fc from 'fast-check';
import { compareSchemas } from '../../../src/engine/diff/compareSchemas';
import { findUnchangedNodes } from '../../../src/engine/diff/graph/findUnchangedNodes';
import { preparePlainDiff } from '../../../src/engine/diff/prepared/preparePlainDiff';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { createSchemaPairArbitrary } from './schemaPairs';

jest.mock('../../../src/engine/diff/graph/findUnchangedNodes', () => {
  const original = jest.requireActual('../../../src/engine/diff/graph/findUnchangedNodes');
  return { ...original, findUnchangedNodes: jest.fn(original.findUnchangedNodes) };
});

test('skipping the unchanged subschemas of a plain schema changes no row or identity', () => {
  fc.assert(
    fc.property(createSchemaPairArbitrary('2020-12'), pair => {
      const formatDiff = () => preparePlainDiff(compareSchemas(pair), 'both').formatted;
      const diff = formatDiff();

      jest.mocked(findUnchangedNodes).withImplementation(
        () => new Map(),
        () => expect(formatDiff()).toEqual(diff),
      );
    }),
    getPropertyParameters(100),
  );
});
