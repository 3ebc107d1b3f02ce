import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/controls/Button';
import { SegmentedControl } from '../../Components/controls/SegmentedControl';
import { Dialog } from '../../Components/dialogs/Dialog';
import { Card } from '../../Components/layout/Card';
import { Row } from '../../Components/layout/Row';
import { Text } from '../../Components/primitives/Text';
import { useAppDispatch } from '../../store/hooks';
import { setReportFormat } from '../../store/state/reportsSlice';
import { PAGE_PADDING, spacing } from '../../theme/metrics';
import { getScopeLabel } from './listScopeOptions';
import { REPORT_FORMATS } from './reportFormats';
import { ScopeChoices } from './ScopeChoices';
import { useReportRequest } from './useReportRequest';

/** The format and the scope in two rows, above the preview. */
export function ReportOptionsBar(): ReactElement {
  const dispatch = useAppDispatch();
  const { format, filter } = useReportRequest();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const closeDialog = (): void => setIsChoosingScope(false);
  const scopeLabel = getScopeLabel(filter);
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Format"
        segments={REPORT_FORMATS}
        selectedValue={format}
        onSelect={value => dispatch(setReportFormat(value))}
      />
      <Card>
        <Row
          hasChevron
          accessibilityLabel={`Scope: ${scopeLabel}`}
          onPress={() => setIsChoosingScope(true)}
        >
          <Text color="textSecondary" style={styles.label}>
            Scope
          </Text>
          <Text variant="bodyMedium" truncate="middle">
            {scopeLabel}
          </Text>
        </Row>
      </Card>
      {isChoosingScope && (
        <Dialog
          title="Scope"
          message="Choose the payloads whose evidence the report lists."
          onClose={closeDialog}
          footer={<Button variant="secondary" label="Cancel" onPress={closeDialog} />}
        >
          <ScopeChoices onChosen={closeDialog} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingHorizontal: PAGE_PADDING, paddingBottom: spacing.md },
  label: { flexGrow: 1, flexShrink: 0 },
});
