import type { ReactElement } from 'react';
import { Button } from '../../../../Components/controls/Button';
import { Dialog } from '../../../../Components/dialogs/Dialog';
import { useCloseThenRun } from '../../../../Components/dialogs/useCloseThenRun';
import { ChoiceRow } from '../../../../Components/layout/ChoiceRow';
import { formatQuantity } from '../../../../models/formatCount';
import type { StoredRecipe } from '../../../../models/recipe';

type RecipeSwitcherProps = {
  recipes: StoredRecipe[];
  currentId: string;
  onSelect(recipeId: string): void;
  onClose(): void;
};

export function RecipeSwitcher(props: RecipeSwitcherProps): ReactElement {
  const { recipes, currentId, onSelect, onClose } = props;
  const closeThenRun = useCloseThenRun(onClose);
  return (
    <Dialog
      title="Switch recipe"
      contentLayout="rows"
      onClose={onClose}
      footer={<Button variant="secondary" label="Cancel" onPress={onClose} />}
    >
      {recipes.map(({ id, name, steps }) => (
        <ChoiceRow
          key={id}
          role="radio"
          title={name}
          subtitle={formatQuantity(steps.length, 'step')}
          isChecked={id === currentId}
          onPress={() => closeThenRun(() => onSelect(id))}
        />
      ))}
    </Dialog>
  );
}
