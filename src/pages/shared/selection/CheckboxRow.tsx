import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from '../../../Components/layout/Row';
import { Icon } from '../../../Components/primitives/Icon';
import { Touchable } from '../../../Components/primitives/Touchable';

type CheckboxRowProps = {
  accessibilityLabel: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A row of a list during a selection. */
export function CheckboxRow(props: CheckboxRowProps): ReactElement {
  const { isChecked } = props;
  return (
    <Touchable
      role="checkbox"
      feedback="highlight"
      aria-label={props.accessibilityLabel}
      aria-checked={isChecked}
      isDisabled={props.isDisabled}
      onPress={props.onPress}
    >
      <Row isSelected={isChecked} style={props.style}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={22}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
        {props.children}
      </Row>
    </Touchable>
  );
}
