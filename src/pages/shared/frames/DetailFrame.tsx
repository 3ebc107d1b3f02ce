import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../Components/controls/IconButton';
import { Header } from '../../../Components/layout/Header';
import { useAppSelector } from '../../../store/hooks';
import { selectHasOpenDetail } from '../../../store/state/navigationSlice';
import { DetailContext } from './DetailContext';
import { useGoBack } from './useGoBack';

type DetailFrameProps = {
  title: string;
  subtitle?: string;
  /** Small Buttons. */
  buttons?: ReactNode;
  /** IconButtons or a MenuButton. */
  iconButtons?: ReactNode;
  children?: ReactNode;
};

/** The header and body of a detail, whether it is pushed or beside its list. */
export function DetailFrame({
  title,
  subtitle,
  buttons,
  iconButtons,
  children,
}: DetailFrameProps): ReactElement {
  const closePage = useGoBack();
  const isOpened = useAppSelector(selectHasOpenDetail);
  const placement = useContext(DetailContext);
  if (placement === null) {
    throw new Error('DetailFrame must be rendered inside DetailPage.');
  }
  const { isFirstInPane } = placement;

  return (
    <View style={styles.frame}>
      <Header
        title={title}
        subtitle={subtitle}
        onBack={isFirstInPane ? undefined : closePage}
        buttons={buttons}
        iconButtons={
          // The default detail is what Close leads to.
          isFirstInPane && isOpened ? (
            <>
              {iconButtons}
              <IconButton icon="close" label="Close" onPress={closePage} />
            </>
          ) : (
            iconButtons
          )
        }
      />
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
