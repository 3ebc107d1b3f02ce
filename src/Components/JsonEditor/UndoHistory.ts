/** The owner of a text keeps its history, so that every view of the text undoes the same steps. */
export type UndoHistory = {
  canUndo: boolean;
  canRedo: boolean;
  undo(): Promise<unknown>;
  redo(): Promise<unknown>;
};
