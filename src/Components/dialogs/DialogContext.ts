import { createContext, type ReactNode } from 'react';

export type DialogContent = {
  title: string;
  message?: string;
  /** Called for the backdrop and Android's back button, unless `isDismissible` is false. */
  onClose(): void;
  isDismissible?: boolean;
  children?: ReactNode;
  /** `rows` removes the side padding, for ListRow and ChoiceRow. `list` is for a VirtualList. */
  contentLayout?: 'padded' | 'rows' | 'list';
  /** The buttons, which stay visible while the content scrolls. */
  footer?: ReactNode;
};

export type DialogRegistry = {
  showDialog(dialogId: string, content: DialogContent): void;
  closeDialog(dialogId: string): void;
};

export const DialogContext = createContext<DialogRegistry | null>(null);

/** True while any dialog is open. */
export const IsDialogOpenContext = createContext(false);
