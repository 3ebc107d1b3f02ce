import { MAX_NESTING_DEPTH } from '../../src/engine/limits';
import { createList } from '../../bench/corpora/createRandom';
import { assignTo, getReference, prepareDiff } from '../engine/diff/prepared/prepareDiff';

const COMPONENT_COUNT = 5000;

/** Each component holds the next, and the last one has `maxLength`. */
function createChainedApiText(maxLength: number) {
  const components = createList(COMPONENT_COUNT, index => ({
    properties: { next: getReference(String(index + 1)) },
  }));
  const content = { 'application/json': { schema: getReference('0') } };
  return JSON.stringify({
    openapi: '3.1.0',
    paths: { '/chain': { post: { requestBody: { content } } } },
    components: { schemas: { ...components, [COMPONENT_COUNT]: { maxLength } } },
  });
}

/** Uses every part of the diff of an API whose one change is far below its body. */
export function describeChainedApiDiff() {
  const diff = prepareDiff(createChainedApiText(9), createChainedApiText(3));
  const depth = MAX_NESTING_DEPTH - 1;
  const instance = JSON.parse('{"next":'.repeat(depth) + '{}' + '}'.repeat(depth));
  return [
    diff.formatted.rows[0].severity,
    diff.listChangeUses(0)[0].field.split('.').length,
    diff.analyzeImpact(instance, assignTo('POST /chain', null)).carriedIndexes.length,
    String(diff.findExample(0, [])),
  ].join(' ');
}
