import type { ReactElement } from 'react';
import { ScreenFrame } from '../frames/ScreenFrame';

export function LicencesPage(): ReactElement {
  return <ScreenFrame title="Licences" />;
}
