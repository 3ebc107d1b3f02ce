import type { ReactElement, ReactNode } from 'react';
import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';
import { useCloseThenRun } from './useCloseThenRun';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called once, after `onClose`. */
  onConfirm(): void;
  onClose(): void;
  children?: ReactNode;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...content
}: ConfirmDialogProps): ReactElement {
  const closeThenRun = useCloseThenRun(content.onClose);
  return (
    <Dialog
      {...content}
      footer={
        <DialogButtons
          cancelLabel={cancelLabel}
          onCancel={content.onClose}
          confirm={{
            label: confirmLabel,
            variant: isDestructive ? 'destructive' : 'primary',
            onPress: () => closeThenRun(onConfirm),
          }}
        />
      }
    />
  );
}
