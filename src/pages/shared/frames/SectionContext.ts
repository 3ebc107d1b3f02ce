import { createContext, type ReactNode } from 'react';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';

/** A phone has every item in the header's menu. A tablet has a button, unless `isMenuOnly`. */
export type ToolbarItem = MenuItem & { isMenuOnly?: boolean };

/** What the workspace passes to the frame of its current section. */
type SectionChrome = {
  /** Fixed below the header. */
  banner: ReactNode;
  toolbarItems: ToolbarItem[];
  /** Null unless the window is split and has a detail to show. */
  detailPane: ReactNode;
};

export const SectionContext = createContext<SectionChrome | null>(null);
