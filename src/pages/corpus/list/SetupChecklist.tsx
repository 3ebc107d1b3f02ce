import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../Components/layout/Card';
import { ListRow } from '../../../Components/layout/ListRow';
import { SectionHeading } from '../../../Components/layout/SectionHeading';
import type { IconName } from '../../../Components/primitives/Icon';
import { createStylesHook } from '../../../theme/createStylesHook';
import type { SetupStep } from './useSetupSteps';

const STEP_ICONS: IconName[] = [
  'numeric-1-circle-outline',
  'numeric-2-circle-outline',
  'numeric-3-circle-outline',
];

type SetupChecklistProps = {
  steps: SetupStep[];
  /** Above a list, where there is room for only the next step. */
  isCollapsed?: boolean;
};

export function SetupChecklist({ steps, isCollapsed }: SetupChecklistProps): ReactElement {
  const styles = useStyles();
  const nextIndex = steps.findIndex(step => !step.isDone);
  const rows = steps.map(({ title, description, isDone, start }, index) => {
    const pendingColor = index === nextIndex ? 'accent' : 'textSecondary';
    return (
      <ListRow
        key={title}
        accessibilityLabel={`Step ${index + 1}: ${title}${isDone ? ', done' : ''}. ${description}`}
        title={isCollapsed ? `Next: ${title}` : title}
        subtitle={description}
        icon={isDone ? 'check-circle' : STEP_ICONS[index]}
        iconColor={isDone ? 'stable' : pendingColor}
        hasChevron={start !== undefined}
        onPress={start}
      />
    );
  });
  if (isCollapsed) {
    return <Card style={styles.nextStep}>{rows[nextIndex]}</Card>;
  }
  return (
    <View>
      <SectionHeading isFirst title="Get started" />
      <Card>{rows}</Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  nextStep: { backgroundColor: colors.accentSurface, borderColor: colors.accentSurface },
}));
