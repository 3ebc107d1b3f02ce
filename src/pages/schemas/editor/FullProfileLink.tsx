import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { LinkButton } from '../../../Components/controls/LinkButton';
import type { ColorName } from '../../../theme/colors';
import type { SideState } from '../sides/useSideState';
import { useSchemaOptions } from './useSchemaOptions';

type FullProfileLinkProps = {
  sideState: SideState;
  color?: ColorName;
  style: StyleProp<ViewStyle>;
};

/** Renders nothing unless the full profile would help this side. */
export function FullProfileLink({
  sideState: { compilation },
  ...linkProps
}: FullProfileLinkProps): ReactElement | null {
  const { setProfile } = useSchemaOptions();
  if (compilation.status !== 'ready' || !compilation.value.canFullProfileHelp) {
    return null;
  }
  return (
    <LinkButton
      {...linkProps}
      label="Use Full JSON Schema for this project"
      onPress={() => setProfile('full')}
    />
  );
}
