import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { KeywordSettings } from './KeywordSettings';

export function KeywordSettingsDialog({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Dialog
      title="Keyword profile"
      message="It applies to both schemas. A keyword outside the profile makes its schema fail closed."
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      <View>
        <KeywordSettings />
      </View>
    </Dialog>
  );
}
