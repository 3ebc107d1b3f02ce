import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { Card } from '../../../Components/layout/Card';
import { Row } from '../../../Components/layout/Row';
import { Text } from '../../../Components/primitives/Text';
import { getScopeLabel } from './listScopeOptions';
import { ScopeChoices } from './ScopeChoices';
import { useReportRequest } from '../useReportRequest';

export function ScopeRow(): ReactElement {
  const { filter } = useReportRequest();
  const [isChoosingScope, setIsChoosingScope] = useState(false);
  const closeDialog = (): void => setIsChoosingScope(false);
  const scopeLabel = getScopeLabel(filter);
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 0 },
});
