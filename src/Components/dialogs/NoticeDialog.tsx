import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

type NoticeDialogProps = { title: string; message: string; onClose(): void };

/** A message that the user only acknowledges. */
export function NoticeDialog(props: NoticeDialogProps): ReactElement {
  return <Dialog {...props} footer={<Button label="OK" onPress={props.onClose} />} />;
}
