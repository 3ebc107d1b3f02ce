import type { ReactElement } from 'react';
import type { DetailParams } from '../../store/navigation/types';
import { DetailFrame } from '../frames/DetailFrame';

export function SchemaImportPage({ side }: DetailParams['schemaImport']): ReactElement {
  return <DetailFrame title="Import schema" subtitle={side} />;
}
