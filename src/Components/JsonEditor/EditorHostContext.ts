import { createContext } from 'react';
import type { EditorHost } from '../../services/EditorHost';

/** The platform's host for the editor page. `App` provides it from its services. */
export const EditorHostContext = createContext<EditorHost | null>(null);
