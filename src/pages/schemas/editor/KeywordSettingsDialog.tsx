import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { KeywordSettings } from './KeywordSettings';

type KeywordSettingsDialogProps = { isDescription: boolean; onClose(): void };

export function KeywordSettingsDialog({
  isDescription,
  onClose,
}: KeywordSettingsDialogProps): ReactElement {
  return (
    <Dialog
      title="Keyword profile"
      message={
        isDescription
          ? 'A description is read with every keyword of its version. An unknown keyword makes the operations that reach it fail closed.'
          : 'It applies to both schemas. A keyword outside the profile makes its schema fail closed.'
      }
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      <View>
        <KeywordSettings isDescription={isDescription} />
      </View>
    </Dialog>
  );
}
