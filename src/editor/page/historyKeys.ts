import type { Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import type { HistoryCommand } from '../messages';

/** The system sends these for a shake, a three-finger swipe or its edit menu. */
const COMMANDS_BY_INPUT_TYPE: Record<string, HistoryCommand | undefined> = {
  historyUndo: 'undo',
  historyRedo: 'redo',
};

/** Forwards Undo and Redo to the app, whose history also has the edits made outside this page. */
export function createHistoryKeys(onCommand: (command: HistoryCommand) => void): Extension {
  function forwardCommand(command: HistoryCommand | undefined): boolean {
    if (command !== undefined) {
      onCommand(command);
    }
    return command !== undefined;
  }

  return [
    keymap.of([
      { key: 'Mod-z', run: () => forwardCommand('undo') },
      { key: 'Mod-Shift-z', run: () => forwardCommand('redo') },
      { key: 'Mod-y', run: () => forwardCommand('redo') },
    ]),
    EditorView.domEventHandlers({
      beforeinput: event => forwardCommand(COMMANDS_BY_INPUT_TYPE[event.inputType]),
    }),
  ];
}
