import { createContext } from 'react';

type DetailPlacement = {
  pageKey: string;
  /** The first detail beside its list is closed; any other is left with Back. */
  isFirstInPane: boolean;
};

export const DetailContext = createContext<DetailPlacement | null>(null);
