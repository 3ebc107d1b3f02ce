import fc from 'fast-check';
import { createReplayer } from '../../../src/engine';
import { findCauses } from '../../../src/engine/causes/findCauses';
import { getValueAtPointer } from '../../../src/engine/pointer/getValueAtPointer';
import { findMinimalExample } from '../../support/findMinimalExample';
import { getPropertyParameters } from '../../support/getPropertyParameters';
import { listPointers } from '../../support/listPointers';
import { createInstanceArbitrary } from '../../support/schemaArbitraries';
import { createPair, createSchemaPairArbitrary, DIALECTS } from '../diff/schemaPairs';

const FAILING_VERDICTS = ['regression', 'still_failing', 'recovered'];

/** No schema and no placeholder has these digits, and each planted string, number and name does. */
const SECRET = '7319';

/** Replaces the strings, numbers and names that `choices` select with ones that hold `digits`. */
function plantSecrets(instance: unknown, choices: boolean[], digits = SECRET) {
  let index = 0;
  const isChosen = () => choices[index++ % choices.length];
  function visit(value) {
    if (Array.isArray(value)) {
      return value.map(visit);
    }
    if (typeof value === 'object' && value !== null) {
      return Object.fromEntries(
        Object.entries(value).map(([name, member]) => [
          isChosen() ? name + digits : name,
          visit(member),
        ]),
      );
    }
    if (typeof value === 'string' && isChosen()) {
      return value + digits;
    }
    return typeof value === 'number' && isChosen() ? Number(digits) * 100 + value : value;
  }
  // The planted form of 3 becomes a number that a double would round.
  return JSON.stringify(visit(instance)).replaceAll(`${digits}03`, `${digits}00000000000000003`);
}

/** Calls `check` for the failing payloads of generated schema pairs, and returns their number. */
function checkExamples(check) {
  let exampleCount = 0;
  const property = fc.property(
    fc.constantFrom(...DIALECTS).chain(createSchemaPairArbitrary),
    fc.array(createInstanceArbitrary(), { minLength: 10, maxLength: 10 }),
    fc.array(fc.boolean(), { minLength: 1, maxLength: 7 }),
    fc.constantFrom(undefined, undefined, 0, 60, 200),
    (schemas, instances, choices, stepsPerPhase) => {
      const replayer = createReplayer(schemas);
      for (const instance of instances) {
        const text = plantSecrets(instance, choices);
        const result = findMinimalExample(replayer, text, {}, stepsPerPhase);
        if (result.ok) {
          exampleCount++;
          check({ replayer, text, instance, choices, stepsPerPhase, example: result.example });
        } else if (result.refusal !== 'failsClosed') {
          expect(FAILING_VERDICTS).not.toContain(replayer.replayPayload(text).verdict);
        }
      }
    },
  );
  fc.assert(property, getPropertyParameters(150));
  return exampleCount;
}

/** Lists the causes without their names, since a placeholder replaces an undeclared one. */
function listCauses(replayer, text: string, isCause) {
  const causes = findCauses(text, replayer.replayPayload(text).errors.filter(isCause)).map(
    ({ instancePattern, message }) => `${instancePattern.replace(/[^/]/g, '')} ${message}`,
  );
  return new Set(causes);
}

function isMarked({ marks }, pointer: string, part: string) {
  return marks.some(mark => mark.pointer === pointer && mark.part === part);
}

test('an example has the verdict and the causes of its payload', () => {
  const exampleCount = checkExamples(({ replayer, text, example }) => {
    const { verdict, newErrorCount } = replayer.replayPayload(text);
    const side = verdict === 'recovered' ? 'baseline' : 'candidate';
    const isCause = error => (newErrorCount > 0 ? error.isNew : error.side === side);

    expect(replayer.replayPayload(example.text).verdict).toBe(verdict);
    expect(listCauses(replayer, example.text, isCause)).toEqual(
      listCauses(replayer, text, isCause),
    );
  });

  expect(exampleCount).toBeGreaterThan(400);
});

test('an example holds no planted value or name that is not marked', () => {
  let markedCount = 0;
  checkExamples(({ example }) => {
    const root = JSON.parse(example.text);
    for (const pointer of listPointers(root)) {
      const value = getValueAtPointer(root, pointer);
      const parts = {
        name: pointer.split('/').pop(),
        value: typeof value === 'object' ? '' : String(value),
      };
      for (const [part, text] of Object.entries(parts)) {
        if (/731[89]/.test(text)) {
          markedCount++;
          expect(isMarked(example, pointer, part)).toBe(true);
        }
      }
    }
  });

  expect(markedCount).toBeGreaterThan(100);
});

test('an example holds no planted key of a constrained map that is not marked', () => {
  let markedCount = 0;
  const property = fc.property(
    fc.subarray(['^u', SECRET, '@', 'io$', '^[a-z0-9@.]+$']),
    fc.uniqueArray(fc.nat(99), { minLength: 1, maxLength: 4 }),
    (patterns, ids) => {
      const propertyNames = { allOf: [{}, ...patterns.map(pattern => ({ pattern }))] };
      const baseline = { propertyNames, minProperties: ids.length };
      const replayer = createReplayer(createPair(baseline, { additionalProperties: false }));
      const payload = Object.fromEntries(ids.map(id => [`u${id}.${SECRET}@acme.io`, null]));

      const { example } = findMinimalExample(replayer, JSON.stringify(payload));

      const keptNames = Object.keys(JSON.parse(example.text)).filter(name => name in payload);
      markedCount += keptNames.length;
      expect(keptNames.filter(name => !isMarked(example, `/${name}`, 'name'))).toEqual([]);
    },
  );

  fc.assert(property, getPropertyParameters(40));

  expect(markedCount).toBeGreaterThan(10);
});

test('a string or a number that equals the original at its pointer is marked', () => {
  checkExamples(({ text, example }) => {
    const [original, root] = [text, example.text].map(item => JSON.parse(item));
    // An item can have another index than in the original.
    for (const pointer of listPointers(root).filter(item => !/\/\d+(\/|$)/.test(item))) {
      const value = getValueAtPointer(root, pointer);
      const isText = typeof value === 'string' || typeof value === 'number';
      if (isText && value === getValueAtPointer(original, pointer)) {
        expect(isMarked(example, pointer, 'value')).toBe(true);
      }
    }
  });
});

test('payloads that differ only in their planted digits have one example, apart from marks', () => {
  checkExamples(({ replayer, instance, choices, stepsPerPhase, example }) => {
    // Both numbers are multiples of the same generated divisors.
    const otherText = plantSecrets(instance, choices, '5285');
    const other = findMinimalExample(replayer, otherText, {}, stepsPerPhase);

    expect(other.example.text.replace(/528[45]/g, '')).toBe(example.text.replace(/731[89]/g, ''));
  });
});
