import fc from 'fast-check';
import {
  canRedo,
  canUndo,
  createEditHistory,
  recordText,
  redoStep,
  undoStep,
} from '../../src/models/editHistory';
import { getPropertyParameters } from '../support/getPropertyParameters';

function createHistory([firstText, ...texts]: string[]) {
  return texts.reduce((history, text) => recordText(history, text), createEditHistory(firstText));
}

function listUndoneTexts(history) {
  const texts = [];
  for (let current = history; canUndo(current); current = undoStep(current)) {
    texts.push(undoStep(current).text);
  }
  return texts;
}

test('keystrokes that continue a step are undone together', () => {
  const history = recordText(createHistory(['', 'a', 'ab']), 'abc', true);

  expect(listUndoneTexts(history)).toEqual(['a', '']);
});

test('a step that ends at its own start leaves nothing to undo', () => {
  expect(canUndo(recordText(createHistory(['', 'a']), '', true))).toBe(false);
});

test('an edit after Undo drops the steps to redo', () => {
  expect(canRedo(recordText(undoStep(createHistory(['', 'a'])), 'b'))).toBe(false);
});

test('only the latest 200 steps are kept', () => {
  const history = createHistory(Array.from({ length: 300 }, (_, index) => `${index}`));

  expect(listUndoneTexts(history).at(-1)).toBe('99');
});

test('only the latest replacements of a whole 5 MB text are kept', () => {
  const history = createHistory([...'abcdef'].map(letter => letter.repeat(5_000_000)));

  expect(listUndoneTexts(history).map(text => text[0])).toEqual(['e', 'd', 'c']);
});

test('any sequence of edits, Undo and Redo agrees with a list of whole texts', () => {
  const commandArbitrary = fc.oneof(
    fc.constantFrom('undo', 'redo'),
    fc.string({ unit: fc.constantFrom('a', 'b', '🚚'), maxLength: 5 }),
  );
  fc.assert(
    fc.property(fc.array(commandArbitrary, { maxLength: 30, size: 'max' }), commands => {
      let history = createEditHistory('');
      let texts = [''];
      let index = 0;
      for (const command of commands) {
        if (command === 'undo') {
          history = undoStep(history);
          index = Math.max(index - 1, 0);
        } else if (command === 'redo') {
          history = redoStep(history);
          index = Math.min(index + 1, texts.length - 1);
        } else if (command !== texts[index]) {
          history = recordText(history, command);
          index += 1;
          texts = [...texts.slice(0, index), command];
        }
        expect(history.text).toBe(texts[index]);
      }
    }),
    getPropertyParameters(300),
  );
});
