import type { ReactElement } from 'react';
import type { IconName } from '../primitives/Icon';
import { IconButton } from './IconButton';

type StepButtonsProps<Item> = {
  /** Completes the labels "Previous …" and "Next …". */
  noun: string;
  items: Item[];
  /** With -1, Next leads to the first item. */
  index: number;
  onStep(item: Item): void;
};

/** Previous and Next, for a header. */
export function StepButtons<Item>({
  noun,
  items,
  index,
  onStep,
}: StepButtonsProps<Item>): ReactElement {
  function renderButton(icon: IconName, label: string, item: Item | undefined): ReactElement {
    return (
      <IconButton
        icon={icon}
        size={26}
        color={item ? 'accent' : 'textSecondary'}
        label={label}
        isDisabled={item === undefined}
        onPress={() => item && onStep(item)}
      />
    );
  }

  return (
    <>
      {renderButton('chevron-up', `Previous ${noun}`, items[index - 1])}
      {renderButton('chevron-down', `Next ${noun}`, items[index + 1])}
    </>
  );
}
