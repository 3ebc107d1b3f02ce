import type { ReactNode } from 'react';

/** An action that several pages offer. The caller renders `dialog`. */
export type PageAction = { start(): void; dialog: ReactNode };
