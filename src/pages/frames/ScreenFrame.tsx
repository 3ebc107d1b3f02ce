import type { ReactElement, ReactNode } from 'react';
import { Header } from '../../Components/Header';
import { Screen } from '../../Components/Screen';
import { useAppDispatch } from '../../store/hooks';
import { goBack } from '../../store/navigation/navigationSlice';

const MAX_CONTENT_WIDTH = 720;

type ScreenFrameProps = { title: string; subtitle?: string; children?: ReactNode };

/** The header and body of a pushed page outside a project. */
export function ScreenFrame({ title, subtitle, children }: ScreenFrameProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen maxWidth={MAX_CONTENT_WIDTH}>
      <Header title={title} subtitle={subtitle} onBack={() => dispatch(goBack())} />
      {children}
    </Screen>
  );
}
