import type { ReactElement } from 'react';
import { ScreenFrame } from '../frames/ScreenFrame';

export function SettingsPage(): ReactElement {
  return <ScreenFrame title="Settings" />;
}
