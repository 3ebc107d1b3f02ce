import type { ReactElement, ReactNode } from 'react';
import { Header } from '../../../Components/layout/Header';
import { Screen } from '../../../Components/layout/Screen';
import { useGoBack } from './useGoBack';

const MAX_CONTENT_WIDTH = 720;

type ScreenFrameProps = { title: string; subtitle?: string; children?: ReactNode };

/** The header and body of a pushed page outside a project. */
export function ScreenFrame({ title, subtitle, children }: ScreenFrameProps): ReactElement {
  const closePage = useGoBack();
  return (
    <Screen maxWidth={MAX_CONTENT_WIDTH}>
      <Header title={title} subtitle={subtitle} onBack={closePage} />
      {children}
    </Screen>
  );
}
