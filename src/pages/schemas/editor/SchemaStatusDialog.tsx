import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../Components/controls/Button';
import { Dialog } from '../../../Components/dialogs/Dialog';
import { SIDE_LABELS } from '../../../models/labels';
import type { SideState } from '../sides/useSideState';
import { CompilationCard } from './CompilationCard';
import { listUnsupportedKeywords, ProjectSettings, SchemaStatusList } from './SchemaStatusList';

type SchemaStatusDialogProps = { sideState: SideState; onClose(): void };

/** Fits its content until it has keywords to list. It then stays tall, so that no control moves. */
export function SchemaStatusDialog({ sideState, onClose }: SchemaStatusDialogProps): ReactElement {
  const hasKeywords = listUnsupportedKeywords(sideState).length > 0;
  const [isList, setIsList] = useState(hasKeywords);
  if (hasKeywords && !isList) {
    setIsList(true);
  }
  return (
    <Dialog
      title={`${SIDE_LABELS[sideState.side]} status`}
      contentLayout={isList ? 'list' : 'padded'}
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      {isList ? (
        <SchemaStatusList sideState={sideState} onReveal={onClose} />
      ) : (
        <View>
          <CompilationCard sideState={sideState} />
          <ProjectSettings isDescription={sideState.isDescription} />
        </View>
      )}
    </Dialog>
  );
}
