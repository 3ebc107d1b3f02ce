import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../../Components/accessibility/useAnnouncement';
import { DialogButtons } from '../../../../Components/dialogs/DialogButtons';
import { Banner } from '../../../../Components/feedback/Banner';
import { spacing } from '../../../../theme/metrics';

type EditFooterProps = {
  submitLabel: string;
  refusal: string | null;
  isBusy: boolean;
  onSubmit(): void;
  onCancel(): void;
};

/** A refusal stands above the buttons, so that it is seen wherever the form is scrolled to. */
export function EditFooter({
  submitLabel,
  refusal,
  isBusy,
  onSubmit,
  onCancel,
}: EditFooterProps): ReactElement {
  useAnnouncement(refusal);
  return (
    <View style={styles.footer}>
      {refusal !== null && (
        <Banner tone="danger" icon="alert-circle-outline" title="Not changed." message={refusal} />
      )}
      <DialogButtons
        onCancel={onCancel}
        confirm={{ label: submitLabel, isDisabled: isBusy, onPress: onSubmit }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md } });
