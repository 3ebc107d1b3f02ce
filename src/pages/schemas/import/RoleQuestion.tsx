import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../Components/controls/SegmentedControl';
import { Text } from '../../../Components/primitives/Text';
import type { Role } from '../../../engine/schema/types';
import { ROLE_DESCRIPTIONS, ROLE_LABELS, ROLES } from '../../../models/roles';
import { PAGE_PADDING, spacing } from '../../../theme/metrics';

type RoleQuestionProps = { componentName: string; role: Role; onSelect(role: Role): void };

const SEGMENTS = ROLES.map(role => ({ value: role, label: ROLE_LABELS[role] }));

/** Outside its API, nothing says whether a component is sent or received. It fits below a list. */
export function RoleQuestion({ componentName, role, onSelect }: RoleQuestionProps): ReactElement {
  return (
    <View style={styles.panel}>
      <Text role="heading" variant="captionStrong" truncate="middle">
        {`What is the role of ${componentName}?`}
      </Text>
      <SegmentedControl<Role>
        label="Role"
        segments={SEGMENTS}
        selectedValue={role}
        onSelect={onSelect}
      />
      <Text variant="caption" color="textSecondary">
        {ROLE_DESCRIPTIONS[role]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xxs, paddingHorizontal: PAGE_PADDING, paddingTop: spacing.md },
});
