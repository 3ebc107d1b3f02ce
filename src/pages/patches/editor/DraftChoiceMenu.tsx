import type { ReactElement } from 'react';
import { ActionMenu, type MenuItem } from '../../../Components/dialogs/ActionMenu';
import type { Fix, PatchDraft } from '../../../engine/draftPatch/types';
import { quoteMember, quoteValue } from './describeFix';

type DraftChoiceMenuProps = {
  choices: PatchDraft[];
  onChoose(draft: PatchDraft): void;
  onClose(): void;
};

function describeChoice(fix: Fix): Omit<MenuItem, 'onPress'> {
  const member = quoteMember(fix.path);
  switch (fix.op) {
    case 'move':
      return {
        label: `Rename ${quoteMember(fix.from)} to ${member}`,
        description: 'Keeps its values',
        icon: 'rename-outline',
      };
    case 'remove':
      return {
        label: `Remove ${member}`,
        description: 'Discards its values',
        icon: 'trash-can-outline',
        isDestructive: true,
      };
    case 'add':
    case 'replace':
      return {
        label: `Add ${member}`,
        description:
          fix.valueText === null
            ? 'With a value that you enter'
            : `With ${quoteValue(fix.valueText)}, from the schema`,
        icon: 'plus',
      };
  }
}

/** Asks what becomes of a missing or forbidden member. The last choice is the one without a rename. */
export function DraftChoiceMenu({
  choices,
  onChoose,
  onClose,
}: DraftChoiceMenuProps): ReactElement {
  const { op, path } = choices[choices.length - 1].fix;
  const question = op === 'remove' ? 'what becomes of its values' : 'where its value comes from';
  return (
    <ActionMenu
      title={`${quoteMember(path)} is ${op === 'remove' ? 'not allowed' : 'missing'}`}
      message={`The schemas do not say ${question}, so you decide. A dry run comes before any change.`}
      items={choices.map(draft => ({
        ...describeChoice(draft.fix),
        onPress: () => onChoose(draft),
      }))}
      onClose={onClose}
    />
  );
}
