import { findKeywordHazard } from '../../src/worker/schemas/findKeywordHazard';

test.each([
  ['minlength', 'minLength'],
  ['min_length', 'minLength'],
  ['maxLenght', 'maxLength'],
  ['require', 'required'],
  ['additionalproperties', 'additionalProperties'],
  ['ref', '$ref'],
  ['nulable', 'nullable'],
  ['min', 'minimum'],
  ['enums', 'enum'],
  ['regex', 'pattern'],
  ['maximumLength', 'maxLength'],
  ['additionalProperty', 'additionalProperties'],
])('%s is nearly %s', (name, suggestion) => {
  expect(findKeywordHazard(name)).toEqual({ kind: 'misspelled', suggestion });
});

test.each(['nullable', 'formatMinimum', 'divisibleBy'])('%s is enforced elsewhere', name => {
  expect(findKeywordHazard(name)).toEqual({ kind: 'enforcedElsewhere' });
});

test.each(['prefixItems', 'dependencies', 'const'])('%s is a rule of another draft', name => {
  expect(findKeywordHazard(name)).toEqual({ kind: 'otherDraft' });
});

test.each(['tsType', 'id', 'version', 'constructor'])('%s is safe to ignore', name => {
  expect(findKeywordHazard(name)).toBeNull();
});

test.each(['mapping', 'names', 'path', 'response'])('%s is no keyword outside OpenAPI', name => {
  expect(findKeywordHazard(name)).toBeNull();
});

test.each(['descripton', 'Title', 'exmaple'])('the misspelled annotation %s is no rule', name => {
  expect(findKeywordHazard(name)).toBeNull();
});
