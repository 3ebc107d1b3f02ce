import { createContext, type ReactNode } from 'react';
import type { MenuItem } from '../../../Components/dialogs/ActionMenu';

/** What the workspace passes to the frame of its current section. */
type SectionChrome = {
  /** Fixed below the header. */
  banner: ReactNode;
  toolbarItems: MenuItem[];
  /** Null unless the window is split and has a detail to show. */
  detailPane: ReactNode;
};

export const SectionContext = createContext<SectionChrome | null>(null);
