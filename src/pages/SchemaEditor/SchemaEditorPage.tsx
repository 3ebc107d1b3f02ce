import type { ReactElement } from 'react';
import { SectionFrame } from '../frames/SectionFrame';

export function SchemaEditorPage(): ReactElement {
  return <SectionFrame title="Schema Bay" draftKeys={['schema:baseline', 'schema:candidate']} />;
}
