import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../../../Components/controls/LinkButton';
import { ConfirmDialog } from '../../../../Components/dialogs/ConfirmDialog';
import { quoteName } from '../../../../Components/formatters/quoteName';
import { Icon } from '../../../../Components/primitives/Icon';
import { Text } from '../../../../Components/primitives/Text';
import { Touchable } from '../../../../Components/primitives/Touchable';
import { formatQuantity } from '../../../../models/formatCount';
import type { StoredRecipe } from '../../../../models/recipe';
import { spacing } from '../../../../theme/metrics';
import { useDraftRecipe } from '../useDraftRecipe';
import { useRecipeMenu } from './useRecipeMenu';

type RecipeHeadingProps = { recipe: StoredRecipe; recipes: StoredRecipe[] };

/** The recipe's name, which opens its menu, and Redraft. */
export function RecipeHeading({ recipe, recipes }: RecipeHeadingProps): ReactElement {
  const startDraft = useDraftRecipe();
  const { openMenu, dialog } = useRecipeMenu(recipe, recipes);
  const [isConfirmingRedraft, setIsConfirmingRedraft] = useState(false);
  const stepQuantity = formatQuantity(recipe.steps.length, 'step');
  return (
    <View style={styles.heading}>
      <Touchable
        aria-label={`Recipe: ${recipe.name}, ${stepQuantity}`}
        accessibilityHint="Opens the recipe’s menu"
        onPress={openMenu}
        style={styles.menuButton}
      >
        <Text variant="captionStrong" color="textSecondary" truncate="tail">
          {recipe.name}
        </Text>
        <Text variant="captionStrong" color="textSecondary" style={styles.stepCount}>
          {`· ${stepQuantity}`}
        </Text>
        <Icon name="chevron-down" size={18} color="accent" />
      </Touchable>
      {recipe.steps.length > 0 && (
        <LinkButton label="Redraft" onPress={() => setIsConfirmingRedraft(true)} />
      )}
      {dialog}
      {isConfirmingRedraft && (
        <ConfirmDialog
          isDestructive
          title={`Replace ${stepQuantity}?`}
          message={`A new draft replaces the steps of ${quoteName(recipe.name)}, with your edits and decisions.`}
          confirmLabel="Replace"
          onConfirm={() => startDraft('replace')}
          onClose={() => setIsConfirmingRedraft(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  menuButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stepCount: { flexShrink: 0 },
});
